import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, EmptyState, ListRow, NameModal, Screen } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useKits } from '@/hooks/useKits';
import { usePlan } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import { type Kit, kitsOf, mayAddKit } from '@/services/kits';

function KitRow({ kit: { name, logo, title, voice }, onPress }: { kit: Kit; onPress: () => void }) {
  const { t } = useTranslation();
  const holds = [
    t('kits.parts.look'),
    logo && t('kits.parts.logo'),
    title && t('kits.parts.title'),
    voice.glossary.trim() && t('kits.parts.glossary'),
    voice.channel.trim() && t('kits.parts.voice'),
  ];
  return (
    <ListRow
      icon="briefcase"
      label={name}
      description={holds.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

export function KitsScreen({ navigation }: ScreenProps<'Kits'>) {
  const { t } = useTranslation();
  const kits = kitsOf(useWorkspace());
  const all = useKits();
  const mayAdd = mayAddKit(usePlan().isPro, all.length);
  const [naming, setNaming] = useState(false);
  const open = ({ id }: Kit) => navigation.navigate('Kit', { kitId: id });

  const footer = (
    <Button
      icon={mayAdd ? 'add' : 'lock-closed'}
      label={t('kits.new')}
      onPress={() => (mayAdd ? setNaming(true) : navigation.navigate('Paywall', { reason: 'kits.needsPro' }))}
    />
  );

  return (
    <Screen title={t('kits.title')} footer={footer}>
      {all.length === 0 ? (
        <EmptyState icon="briefcase" title={t('kits.empty')} text={t('kits.pitch')} />
      ) : (
        <>
          <AppText variant="small" color="textSoft">
            {t('kits.howToUse')}
          </AppText>
          <Card>
            {all.map((kit) => (
              <KitRow key={kit.id} kit={kit} onPress={() => open(kit)} />
            ))}
          </Card>
        </>
      )}
      {naming && (
        <NameModal
          title={t('kits.new')}
          initial=""
          onSave={(name) => kits.add(name).then(open)}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}
