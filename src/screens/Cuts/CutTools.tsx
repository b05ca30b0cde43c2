import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { outputLength } from '@/captions/cuts';
import { AppText, Chip, Tappable } from '@/components';
import { SidePreview } from '@/components/preview/SidePreview';
import { sizes, space } from '@/constants/theme';
import { useKeptRanges } from '@/hooks/useKeptRanges';
import { usePlan } from '@/hooks/usePlan';
import { useWide } from '@/hooks/useWide';
import { formatDuration } from '@/utils/format';
import type { Cutting } from './cutting';

const FINDERS = [
  { kind: 'pauses', icon: 'timer-outline' },
  { kind: 'fillers', icon: 'chatbox-ellipses-outline' },
  { kind: 'takes', icon: 'repeat' },
] as const;

function Length({ cutting }: { cutting: Cutting }) {
  const { t } = useTranslation();
  const { durationMs } = cutting.project.video;
  const lengthMs = outputLength(useKeptRanges(cutting));
  if (lengthMs === durationMs) {
    return (
      <AppText variant="caption" color="textMuted" style={styles.uncut}>
        {t('cuts.nothingCut')}
      </AppText>
    );
  }
  const lengths = t('cuts.length', { length: formatDuration(lengthMs), whole: formatDuration(durationMs) });
  return (
    <Tappable
      label={`${lengths}. ${t('cuts.list.open')}`}
      onPress={() => cutting.open({ kind: 'list' })}
      style={styles.length}
    >
      <AppText variant="smallStrong">{lengths}</AppText>
      <AppText variant="caption" color="accentBright">
        {t('cuts.list.open')}
      </AppText>
    </Tappable>
  );
}

/** The cut version, its length, and the tools that find cuts. */
export function CutTools({ cutting }: { cutting: Cutting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const { isPro } = usePlan();
  const { open, playback } = cutting;

  const chips = (
    <>
      {FINDERS.map(({ kind, icon }) => (
        <Chip
          key={kind}
          icon={icon}
          label={t(`cuts.${kind}.title`)}
          onPress={() => {
            playback.pause();
            open({ kind });
          }}
        />
      ))}
      <Chip
        icon="sparkles"
        tone="ai"
        locked={!isPro}
        label={t('cuts.suggest.title')}
        onPress={() =>
          isPro
            ? open({ kind: 'suggest' })
            : navigation.navigate('Paywall', { reason: 'cuts.suggest.needsPro' })
        }
      />
    </>
  );

  return (
    <>
      <SidePreview {...cutting}>
        <Length cutting={cutting} />
        {wide && <View style={styles.wrapped}>{chips}</View>}
      </SidePreview>
      {!wide && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {chips}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  uncut: { minHeight: sizes.touch, paddingTop: space.sm },
  length: { minHeight: sizes.touch, justifyContent: 'center' },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.md },
});
