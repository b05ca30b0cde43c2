import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { latinWordBefore } from '@/captions/phonetic/suggest';
import { colors, radii, sizes, space } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import type { CaptionSession } from '@/services/projects';
import { settingsOf } from '@/services/settings';
import { AppText } from '../display/AppText';
import { Field, type FieldProps } from '../controls/Field';
import { Tappable } from '../controls/Tappable';
import { PhoneticBar } from './PhoneticBar';

interface CaptionInputProps extends FieldProps {
  session: CaptionSession;
  value: string;
  onChangeText: (text: string) => void;
}

/** Where the change from one text to the next ends. Selection events come too late, and in no fixed order. */
function caretAfter(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.length - tail;
}

/** A field for caption text, with a switch for typing Sinhala in Latin letters. */
export function CaptionInput({ session, value, onChangeText, style, ...field }: CaptionInputProps) {
  const { t } = useTranslation();
  const settings = settingsOf(useWorkspace());
  const phonetic = useStore(settings, (state) => state.phoneticTyping);
  const toggle = useAction(() => settings.update((state) => ({ ...state, phoneticTyping: !phonetic })));
  const input = useRef<TextInput>(null);
  const [lastKey, setLastKey] = useState({ text: '', caret: 0 });
  // Set only for the moment after a pick: a selection that is held would fight the keyboard.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const typed = lastKey.text === value ? latinWordBefore(value, lastKey.caret) : '';

  function change(text: string) {
    setSelection(undefined);
    setLastKey({ text, caret: caretAfter(value, text) });
    onChangeText(text);
  }

  function pick(word: string) {
    const head = `${value.slice(0, lastKey.caret - typed.length)}${word} `;
    onChangeText(head + value.slice(lastKey.caret).replace(/^ /, ''));
    setSelection({ start: head.length, end: head.length });
    input.current?.focus();
  }

  return (
    <View style={styles.stack}>
      <Field
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
        ref={input}
        value={value}
        selection={selection}
        onChangeText={change}
        onSelectionChange={({ nativeEvent }) => {
          if (nativeEvent.selection.start === selection?.start) setSelection(undefined);
        }}
        // One font whatever is typed: a change of font would end the keyboard's composition.
        style={[textStyle('body', true), style]}
        trailing={
          <Tappable
            role="switch"
            aria-checked={phonetic}
            label={t('transcript.phonetic.label')}
            onPress={toggle.run}
            style={styles.switch}
          >
            <View style={[styles.key, phonetic && styles.keyOn]}>
              <AppText
                variant="smallStrong"
                color={phonetic ? 'ground' : 'textSoft'}
                maxFontSizeMultiplier={1.2}
              >
                අ
              </AppText>
            </View>
          </Tappable>
        }
      />
      {phonetic && <PhoneticBar session={session} typed={typed} onPick={pick} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  switch: {
    width: sizes.touch,
    height: sizes.touch,
    marginHorizontal: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  key: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.cardBorder,
  },
  keyOn: { backgroundColor: colors.accent },
});
