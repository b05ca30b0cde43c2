import { memo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { textStyle } from '@/constants/typography';
import type { Cue } from '@/services/scripts';

export const LINE_EM = 1.5;
const MEASURED_AT = 100;

interface CueLineProps {
  cue: Cue;
  index: number;
  size: number;
  /** Of a line. */
  width: number;
  sinhala: boolean;
  color: string;
  onHeight: (index: number, height: number) => void;
}

/** One sentence, set smaller where a word would otherwise break, or leave its full stop on the next line. */
export const CueLine = memo(function CueLine({
  cue,
  index,
  size,
  width,
  sinhala,
  color,
  onHeight,
}: CueLineProps) {
  const [measured, setMeasured] = useState({ words: '', widestEm: 0 });
  const font = textStyle('bodyStrong', sinhala);
  // No letter is much wider than an em, so shorter words need no measuring.
  const words = cue.text
    .split(' ')
    .filter((word) => width > 0 && word.length * size > width)
    .join('\n');
  const fontSize =
    words && words === measured.words ? Math.min(size, Math.floor((width - 1) / measured.widestEm)) : size;

  return (
    <View
      onLayout={(event) => onHeight(index, event.nativeEvent.layout.height)}
      style={{ paddingBottom: size * (cue.endsPart ? 0.9 : 0.3) }}
    >
      <Text allowFontScaling={false} style={[font, { fontSize, lineHeight: size * LINE_EM, color }]}>
        {cue.text}
      </Text>
      {words && words !== measured.words ? (
        <View key={words} aria-hidden style={styles.ruler}>
          <Text
            allowFontScaling={false}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.width > 0 && setMeasured({ words, widestEm: layout.width / MEASURED_AT })
            }
            style={[font, { fontSize: MEASURED_AT }]}
          >
            {words}
          </Text>
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  // A word that is longer still, such as a link, breaks after all.
  ruler: {
    position: 'absolute',
    width: 16 * MEASURED_AT,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
});
