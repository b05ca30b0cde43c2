import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconButton, Row } from '@/components';
import { colors, sizes, space, tint } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import { changePart, type Part, type ScriptSession } from '@/services/scripts';
import type { OpenSheet } from './openSheet';
import { PageText } from './PageText';

interface PartCardProps {
  session: ScriptSession;
  part: Part;
  name: string;
  /** When it is said, such as `0:04–0:16`. */
  span: string;
  /** From the script's language, not its text: a font change would end a keyboard's composition. */
  sinhala: boolean;
  isBeat: boolean;
  /** Whether a rewrite under way is of this part or of another. */
  rewriting?: 'this' | 'other';
  onOpen: (sheet: OpenSheet) => void;
}

export const PartCard = memo(function PartCard(props: PartCardProps) {
  const { session, part, name, span, sinhala, isBeat, rewriting, onOpen } = props;
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const field = { session, onFocus: () => setFocused(true), onBlur: () => setFocused(false) };
  const rewriteLabel = t('scripts.rewrite.part', { part: name });

  return (
    <Card
      testID="script-part"
      style={[styles.card, focused && styles.focused, rewriting === 'this' && styles.rewriting]}
    >
      <Row gap={0} style={styles.header}>
        <Row wrap style={styles.names}>
          <AppText variant="label" color="accentBright">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.span}>
            {span}
          </AppText>
        </Row>
        {rewriting === 'this' ? (
          <ActivityIndicator
            color={colors.violetText}
            aria-label={t('scripts.rewrite.working')}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon="sparkles-outline"
            color="violetText"
            label={rewriteLabel}
            disabled={rewriting === 'other'}
            onPress={() => onOpen({ name: 'rewrite', partId: part.id, title: rewriteLabel })}
          />
        )}
        {isBeat && (
          <IconButton
            icon="ellipsis-vertical"
            color="textMuted"
            label={t('scripts.editor.optionsOf', { part: name })}
            onPress={() => onOpen({ name: 'beat', partId: part.id, title: name })}
          />
        )}
      </Row>
      <PageText
        {...field}
        label={t('scripts.editor.spokenOf', { part: name })}
        placeholder={t('scripts.editor.spokenPlaceholder')}
        value={part.spoken}
        put={(draft, spoken) => changePart(draft, part.id, { spoken })}
        style={[textStyle('body', sinhala), styles.spoken]}
      />
      <View style={styles.shot}>
        <View style={styles.shotIcon}>
          <Icon name="videocam-outline" size={16} color="textMuted" />
        </View>
        <PageText
          {...field}
          label={t('scripts.editor.shotOf', { part: name })}
          placeholder={t('scripts.editor.shotPlaceholder')}
          value={part.shot}
          put={(draft, shot) => changePart(draft, part.id, { shot })}
          style={[textStyle('small', sinhala), styles.shotText]}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  focused: { borderColor: colors.accent },
  rewriting: { borderColor: colors.violet, backgroundColor: tint(colors.violet, 0.1) },
  header: { marginRight: -space.md },
  names: { flex: 1, rowGap: 0 },
  span: { fontVariant: ['tabular-nums'] },
  spinner: { width: sizes.touch, height: sizes.touch },
  spoken: { fontSize: 17, lineHeight: 28, paddingTop: 0, paddingBottom: space.md },
  shot: { flexDirection: 'row', gap: space.sm, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  shotIcon: { height: sizes.touch, justifyContent: 'center' },
  shotText: { flex: 1, minWidth: 0, color: colors.textSoft, paddingVertical: space.md },
});
