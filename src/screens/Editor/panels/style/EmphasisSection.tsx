import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { emphasise, isMarked, type WordEmphasis } from '@/captions/branding';
import { lookOf } from '@/captions/model';
import { shownText } from '@/captions/styles/emphasis';
import { showOf } from '@/captions/tracks';
import { splitUnits } from '@/captions/units';
import { AppText, Chip, Field, Row, Tappable, ToggleRow } from '@/components';
import { colors, sizes, space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../../editor';
import { Hint, Strip } from '../controls';
import { Swatches } from '../Swatches';

const EMOJI = ['🔥', '😍', '😂', '😱', '👍', '🙏', '❤️', '💯', '✅', '❌', '💰', '🎉', '👇', '⭐'];
const IS_EMOJI = /\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]/u;

function EmojiChoice({ value, onChange }: { value?: string; onChange: (emoji?: string) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Strip gap={2} label={t('branding.emphasis.emoji')}>
        <Chip label={t('branding.emphasis.noEmoji')} selected={!value} onPress={() => onChange(undefined)} />
        {EMOJI.map((emoji) => (
          <Tappable
            key={emoji}
            role="radio"
            aria-checked={emoji === value}
            label={emoji}
            onPress={() => onChange(emoji)}
            style={[styles.emoji, emoji === value && styles.chosen]}
          >
            <Text allowFontScaling={false} style={styles.glyph}>
              {emoji}
            </Text>
          </Tappable>
        ))}
      </Strip>
      <Field
        compact
        hideLabel
        icon="happy-outline"
        label={t('branding.emphasis.otherEmoji')}
        placeholder={t('branding.emphasis.otherEmoji')}
        value={value && !EMOJI.includes(value) ? value : ''}
        onChangeText={(text) =>
          onChange(
            splitUnits(text)
              .filter((unit) => IS_EMOJI.test(unit))
              .at(-1),
          )
        }
      />
    </>
  );
}

/** Sets one word of the caption on show apart. */
export function EmphasisSection() {
  const { t } = useTranslation();
  const { session, selection, editSelected } = useEditor();
  const selected = useStore(selection);
  const marked = useStore(session, ({ captions }) =>
    selected && lookOf(captions, selected.segment).style.smart ? isMarked(captions, selected.word) : null,
  );
  const translated = useStore(
    session,
    ({ captions }) => !['spoken', 'singlish'].includes(showOf(captions).main),
  );
  useEffect(() => void selection.settle(), [selection]);

  if (!selected) {
    return (
      <AppText variant="small" color="textSoft">
        {t('editor.noCaptionHere')}
      </AppText>
    );
  }
  const change = (fields: WordEmphasis, group?: string) =>
    editSelected((captions, { segment, word }) => emphasise(captions, segment.id, word.id, fields), group);
  const { words } = selected.segment;
  const { color, large = false, emoji } = selected.word.emphasis ?? {};
  return (
    <>
      {translated && <Hint>{t('branding.emphasis.spokenOnly')}</Hint>}
      <Strip
        label={t('branding.emphasis.word')}
        showShare={words.indexOf(selected.word) / Math.max(1, words.length - 1)}
      >
        {words.map((word) => (
          <Chip
            key={word.id}
            label={shownText(word)}
            icon={word.emphasis && 'sparkles'}
            selected={word === selected.word}
            onPress={() => selection.goTo(word)}
          />
        ))}
      </Strip>
      <Swatches
        value={color ?? null}
        none={t('editor.style.none')}
        onChange={(wanted, group) => change({ color: wanted ?? undefined }, group)}
      />
      <Row gap={space.xl}>
        <View style={styles.fill}>
          <ToggleRow
            label={t('branding.emphasis.large')}
            value={large}
            onChange={(wanted) => change({ large: wanted })}
          />
        </View>
        {marked !== null && (
          <View style={styles.fill}>
            <ToggleRow
              label={t('branding.emphasis.marked')}
              value={marked}
              onChange={(wanted) => change({ marked: wanted })}
            />
          </View>
        )}
      </Row>
      <EmojiChoice value={emoji} onChange={(wanted) => change({ emoji: wanted })} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emoji: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touch / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accentBright },
  glyph: { fontSize: 24, color: colors.text },
});
