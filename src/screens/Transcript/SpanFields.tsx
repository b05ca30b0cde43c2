import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { formatClock, parseClock } from '@/captions/clock';
import type { Span } from '@/captions/model';
import { AppText, Field, Row } from '@/components';
import { space } from '@/constants/theme';
import { describeError } from '@/i18n/i18n';
import { AppError } from '@/utils/errors';

/** A span as it is typed. */
export interface SpanText {
  start: string;
  end: string;
}

export const textOfSpan = (span: Span): SpanText => ({
  start: formatClock(span.startMs),
  end: formatClock(span.endMs),
});

export function readSpan({ start, end }: SpanText): Span {
  const startMs = parseClock(start);
  const endMs = parseClock(end);
  if (startMs === null || endMs === null) throw new AppError('transcript.errors.notATime');
  if (endMs <= startMs) throw new AppError('transcript.errors.endBeforeStart');
  return { startMs, endMs };
}

/** The number pads have no colon. These two have digits and punctuation. */
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

interface SpanFieldsProps {
  value: SpanText;
  onChange: (value: SpanText) => void;
  /** A field was left or submitted. */
  onDone?: () => void;
  error?: unknown;
  hideLabels?: boolean;
  /** A control that goes before the fields. */
  leading?: ReactNode;
}

export function SpanFields({ value, onChange, onDone, error, hideLabels, leading }: SpanFieldsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.stack}>
      <Row style={styles.row}>
        {leading}
        {(['start', 'end'] as const).map((edge) => (
          <Field
            key={edge}
            compact
            label={t(`transcript.${edge}`)}
            hideLabel={hideLabels}
            value={value[edge]}
            onChangeText={(text) => onChange({ ...value, [edge]: text })}
            onBlur={onDone}
            keyboardType={KEYBOARD}
            returnKeyType="done"
            autoCorrect={false}
            maxLength={12}
            maxFontSizeMultiplier={1.15}
            containerStyle={styles.field}
          />
        ))}
      </Row>
      {error ? (
        <AppText variant="small" color="dangerText" role="alert">
          {describeError(error)}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
});
