import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ChipGroup, Field, Icon, ListRow, Tappable } from '@/components';
import type { FieldProps } from '@/components/controls/Field';
import { KitChoice } from '@/components/kits/KitChoice';
import { sizes, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { KeptForm } from '@/hooks/useKeptForm';
import { useKits } from '@/hooks/useKits';
import { useStore } from '@/hooks/useStore';
import { type Brief, type BriefField, FORMATS, PLATFORMS, voiceOf } from '@/services/scripts';

interface MoreOptionsProps {
  form: KeptForm<Brief>;
  field: (name: BriefField) => FieldProps;
}

export function MoreOptions({ form: { value: brief, change }, field }: MoreOptionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = useStore(voiceOf(useWorkspace()));
  const kit = useKits().find(({ id }) => id === brief.kitId);
  const voice = kit?.voice ?? own;
  const [asked, setAsked] = useState(false);
  const open = asked || (['audience', 'facts', 'callToAction'] as const).some((name) => field(name).error);
  // Remembered choices show while folded, so that none is sent unawares.
  const summary = [
    kit?.name,
    t(`scripts.platforms.${brief.platform}`),
    t(`scripts.formats.${brief.format}`),
    ...[brief.audience, brief.callToAction, brief.facts].map((text) => text.trim().split('\n')[0]),
  ];

  return (
    <Card style={styles.card}>
      <Tappable
        label={t('scripts.brief.more')}
        aria-expanded={open}
        onPress={() => setAsked(!open)}
        style={styles.toggle}
      >
        <View style={styles.words}>
          <AppText variant="bodyStrong">{t('scripts.brief.more')}</AppText>
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {summary.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Tappable>
      {/* Folded, the fields stay mounted: they hold their own text. */}
      <View style={open ? styles.options : styles.folded}>
        <ChipGroup
          label={t('scripts.brief.platform')}
          options={PLATFORMS.map((value) => ({ value, label: t(`scripts.platforms.${value}`) }))}
          value={brief.platform}
          onChange={(platform) => change({ platform })}
        />
        <ChipGroup
          label={t('scripts.brief.format')}
          options={FORMATS.map((value) => ({ value, label: t(`scripts.formats.${value}`) }))}
          value={brief.format}
          onChange={(format) => change({ format })}
        />
        <Field {...field('audience')} placeholder={voice.audience || t('scripts.brief.audienceExample')} />
        <Field {...field('facts')} hint={t('scripts.brief.factsHint')} />
        <Field {...field('callToAction')} placeholder={t('scripts.brief.callToActionExample')} />
        <KitChoice value={brief.kitId} onChange={(kitId) => change({ kitId })} />
        <ListRow
          icon="person-circle-outline"
          tone="ai"
          label={kit?.name ?? t('scripts.voice.title')}
          description={t('scripts.voice.summary')}
          onPress={() =>
            kit ? navigation.navigate('Kit', { kitId: kit.id }) : navigation.navigate('ScriptVoice')
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
  words: { flex: 1 },
  options: { gap: space.lg },
  folded: { display: 'none' },
});
