import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space, type Tone } from '@/constants/theme';
import { describeError } from '@/i18n/i18n';
import { AppText } from '../display/AppText';
import { type IconName, IconTile } from '../display/Icon';

const TALL_WINDOW = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone, children }: EmptyStateProps) {
  // On a short screen the picture would push what to do next out of sight.
  const roomy = useWindowDimensions().height >= TALL_WINDOW;
  return (
    <View style={styles.state}>
      {(roomy || !children) && <IconTile name={icon} tone={tone} size={72} />}
      <AppText variant="subheading" center>
        {title}
      </AppText>
      {text ? (
        <AppText variant="small" color="textSoft" center style={styles.text}>
          {text}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

/** Stands in for content that is loading, or says why it could not load. */
export function Pending({ error }: { error?: unknown }) {
  const { t } = useTranslation();
  if (error) return <EmptyState icon="alert-circle" tone="danger" title={describeError(error)} />;
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
  },
  text: { maxWidth: 360 },
});
