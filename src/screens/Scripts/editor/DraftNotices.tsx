import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Pace } from '@/captions/speaking/pace';
import { AppText, Button, Chip, Dialog, Field, Notice, Row } from '@/components';
import { colors, radii, space, tint } from '@/constants/theme';
import { useHasKey } from '@/hooks/useHasKey';
import { describeError } from '@/i18n/i18n';
import {
  blanksIn,
  type Draft,
  fillBlank,
  fitOf,
  languageFault,
  lengthLabel,
  lengthProblem,
  lineWith,
  postText,
  SCRIPT_LIMITS,
  type ScriptSession,
  spokenText,
} from '@/services/scripts';
import type { RewritingControls } from './useRewriting';
import { useRested } from './useRested';

export function RewritingNotice({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.rewriting}>
      <ActivityIndicator color={colors.violetText} aria-hidden />
      <AppText variant="smallStrong" role="status" style={styles.grow}>
        {t('scripts.rewrite.working')}
      </AppText>
      <Button compact variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

function FillBlankModal({
  blank,
  line,
  onFill,
  onClose,
}: {
  blank: string;
  line?: string;
  onFill: (value: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [value, setValue] = useState('');
  function fill() {
    if (!value.trim()) return;
    onFill(value.trim());
    onClose();
  }
  return (
    <Dialog
      title={t('scripts.editor.fill', { blank })}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!value.trim()} onPress={fill} />}
    >
      {line && <AppText color="textSoft">{line}</AppText>}
      <Field
        autoFocus
        label={blank.slice(1, -1)}
        hint={t('scripts.editor.fillHint', { blank })}
        onChangeText={setValue}
        onSubmitEditing={fill}
      />
    </Dialog>
  );
}

interface DraftNoticesProps {
  session: ScriptSession;
  draft: Draft;
  pace: Pace;
  rewriting: RewritingControls;
}

/** What still needs the user's attention: the language, the length and the blanks. */
export function DraftNotices({ session, pace, rewriting, ...props }: DraftNoticesProps) {
  const { t } = useTranslation();
  const canRewrite = useHasKey() && !rewriting.work;
  const [filling, setFilling] = useState<string | null>(null);
  const draft = useRested(props.draft);
  const { spoken, fault, blanks } = useMemo(() => {
    const text = spokenText(draft);
    return {
      spoken: text,
      fault: languageFault(text, draft.language),
      blanks: blanksIn(`${text}\n${postText(draft)}`),
    };
  }, [draft]);
  const tooLong = lengthProblem(spoken, SCRIPT_LIMITS.spoken);
  const { fits, offMs } = fitOf(draft, pace);
  const time = lengthLabel(Math.round(Math.abs(offMs) / 1000));
  const offer = (label: string, change: Parameters<typeof rewriting.start>[1]) =>
    canRewrite ? { label, onPress: () => rewriting.start(null, change) } : undefined;

  return (
    <>
      {tooLong && <Notice tone="danger" text={describeError(tooLong)} />}
      {fault && (
        <Notice
          tone="warning"
          text={t('scripts.editor.wrongLanguage', { language: t(`scripts.languages.${draft.language}`) })}
          action={offer(t('scripts.editor.fixLanguage'), { kind: 'language', language: draft.language })}
        />
      )}
      {!fits && !fault && !tooLong && spoken !== '' && (
        <Notice
          tone="warning"
          icon="time"
          text={t(offMs > 0 ? 'scripts.fit.runsOver' : 'scripts.fit.runsShort', { time })}
          action={offer(t('scripts.fit.action'), { kind: 'fit' })}
        />
      )}
      {blanks.length > 0 && (
        <View style={styles.blanks}>
          <AppText variant="label" color="textSoft">
            {t('scripts.editor.blanks')}
          </AppText>
          <Row wrap>
            {blanks.map((blank) => (
              <Chip
                key={blank}
                tone="warning"
                icon="pencil"
                label={blank}
                onPress={() => setFilling(blank)}
              />
            ))}
          </Row>
        </View>
      )}
      {filling && (
        <FillBlankModal
          blank={filling}
          line={lineWith(draft, filling)}
          onFill={(value) => session.edit((now) => fillBlank(now, filling, value))}
          onClose={() => setFilling(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rewriting: {
    paddingLeft: space.md,
    borderRadius: radii.control,
    backgroundColor: tint(colors.violet, 0.15),
  },
  grow: { flex: 1 },
  blanks: { gap: space.sm },
});
