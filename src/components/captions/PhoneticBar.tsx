import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { textOf } from '@/captions/model';
import { createSuggester } from '@/captions/phonetic/suggest';
import { sizes, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { CaptionSession } from '@/services/projects';
import { settingsOf } from '@/services/settings';
import { AppText } from '../display/AppText';
import { Chip } from '../controls/Chip';

interface PhoneticBarProps {
  session: CaptionSession;
  /** The Latin word at the caret. */
  typed: string;
  onPick: (word: string) => void;
}

/** Sinhala spellings to tap. It keeps its height when empty, so that the field above never jumps. */
export function PhoneticBar({ session, typed, onPick }: PhoneticBarProps) {
  const { t } = useTranslation();
  const settings = settingsOf(useWorkspace());
  const suggest = useMemo(
    () => createSuggester([...settings.get().glossary, ...session.get().captions.segments.map(textOf)]),
    [settings, session],
  );
  const words = suggest(typed);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.words}
    >
      {words.map((word) => (
        <Chip key={word} label={word} onPress={() => onPick(word)} />
      ))}
      {words.length === 0 && (
        <AppText variant="caption" color="textMuted">
          {t('transcript.phonetic.hint')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0 },
  words: { minHeight: sizes.touch, alignItems: 'center', gap: space.sm },
});
