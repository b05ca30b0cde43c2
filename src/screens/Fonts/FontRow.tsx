import { loadAsync } from 'expo-font';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONT_ASSETS } from '@/assets/fonts';
import { bundledFont, isBundledFontId } from '@/captions/styles/fonts';
import { FONT_SAMPLES } from '@/captions/styles/samples';
import { AppText, Row } from '@/components';
import { colors } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLoaded } from '@/hooks/useLoaded';
import { fontsOf, type ListedFont } from '@/services/fonts';

const SAMPLE_SIZE = 21;

/** A font's name under a line set in it, with one control at the end. */
export function FontRow({ font: { id, name, script }, children }: { font: ListedFont; children: ReactNode }) {
  const library = fontsOf(useWorkspace());
  const { value: fontFamily } = useLoaded(
    useCallback(async () => {
      const source = isBundledFontId(id) ? FONT_ASSETS[id] : (await library.fileOf(id))?.uri;
      if (source === undefined) return undefined;
      const family = `caption-${library.editionOf(id)}`;
      await loadAsync(family, source);
      return family;
    }, [library, id]),
  );
  const fontSize = SAMPLE_SIZE * (bundledFont(id)?.scale ?? 1);
  return (
    <Row>
      <View style={styles.words}>
        <Text
          aria-hidden
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.sample, { fontFamily, fontSize }]}
        >
          {fontFamily ? FONT_SAMPLES[script].long : ' '}
        </Text>
        <AppText variant="small" color="textMuted">
          {name}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  sample: { color: colors.text, lineHeight: 38 },
});
