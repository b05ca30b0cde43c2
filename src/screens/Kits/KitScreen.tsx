import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TITLE_PRESET_IDS } from '@/captions/branding';
import {
  AppText,
  Button,
  Card,
  ChipGroup,
  EmptyState,
  IconButton,
  NameModal,
  Pending,
  Screen,
  SectionTitle,
} from '@/components';
import { VoiceFields } from '@/components/kits/VoiceFields';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useStore } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { type Kit, kitsOf } from '@/services/kits';
import { KitColours } from './KitColours';
import { KitLook } from './KitLook';

function KitVoice({ kitId }: { kitId: string }) {
  const kits = kitsOf(useWorkspace());
  const form = useKeptForm(useMemo(() => kits.voiceOf(kitId), [kits, kitId]));
  return form ? <VoiceFields form={form} /> : <Pending />;
}

function OpenKit({ kit, onDeleted }: { kit: Kit; onDeleted: () => void }) {
  const { t } = useTranslation();
  const kits = kitsOf(useWorkspace());
  const confirm = useConfirm();
  const [renaming, setRenaming] = useState(false);
  const change = useAction((fields: Partial<Kit>) => kits.change(kit.id, (held) => ({ ...held, ...fields })));

  const remove = useAction(async () => {
    const question = { title: t('kits.delete.title', { name: kit.name }), text: t('kits.delete.text') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await kits.records.remove(kit.id);
    onDeleted();
  });

  return (
    <Screen
      title={kit.name}
      actions={<IconButton icon="pencil" label={t('common.rename')} onPress={() => setRenaming(true)} />}
    >
      <KitLook kit={kit} onChange={change.run} />
      <Card>
        <KitColours colours={kit.colours} onChange={(colours) => change.run({ colours })} />
        <ChipGroup
          label={t('kits.titleLabel')}
          options={TITLE_PRESET_IDS.map((value) => ({ value, label: t(`kits.titles.${value}`) }))}
          value={kit.title?.preset ?? TITLE_PRESET_IDS[0]}
          onChange={(preset) => change.run({ title: { ...kit.title, preset } })}
        />
      </Card>
      <SectionTitle>{t('kits.words')}</SectionTitle>
      <AppText variant="small" color="textSoft">
        {t('kits.wordsHint')}
      </AppText>
      <KitVoice kitId={kit.id} />
      <Button variant="plain" icon="trash" label={t('kits.delete.action')} onPress={remove.run} />
      {renaming && (
        <NameModal
          title={t('common.rename')}
          initial={kit.name}
          onSave={(name) => kits.rename(kit.id, name)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}

export function KitScreen({ navigation, route: { params } }: ScreenProps<'Kit'>) {
  const { t } = useTranslation();
  const { loaded, items } = useStore(kitsOf(useWorkspace()).records);
  const kit = items.get(params.kitId);
  if (kit) return <OpenKit kit={kit} onDeleted={() => navigation.goBack()} />;
  return (
    <Screen title={t('kits.choose')}>
      {loaded ? <EmptyState icon="briefcase" title={t('kits.errors.missing')} /> : <Pending />}
    </Screen>
  );
}
