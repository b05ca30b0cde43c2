import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitWords } from '@/captions/units';
import { keyOf, passagesOf, type TrackLanguage, trackOf, wordPassage } from '@/captions/tracks';
import { AppText, Button, Field, Notice, Sheet } from '@/components';
import { CaptionInput } from '@/components/captions/CaptionInput';
import { textStyle } from '@/constants/typography';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useStore } from '@/hooks/useStore';
import { useTask } from '@/hooks/useTask';
import { useTranslate } from '@/hooks/useTranslate';
import { translationTask } from '@/services/translation';
import type { Review } from './review';

interface TranslationSheetProps {
  review: Review;
  language: TrackLanguage;
  passageKey: string;
}

/** One sentence's translation, under its source. Each key is saved as it is typed. */
export function TranslationSheet({ review, language, passageKey }: TranslationSheetProps) {
  const { t } = useTranslation();
  const { session } = review;
  const group = useId();
  const confirm = useConfirm();
  const translate = useTranslate(review);
  const busy = useTask(translationTask(session.id, language)).status !== undefined;
  const passage = useStore(session, ({ captions }) => {
    const track = trackOf(captions, language);
    return track && passagesOf(captions, track).find((each) => keyOf(each) === passageKey);
  });
  const [typed, setTyped] = useState<string>();
  const text = typed ?? passage?.entry?.text ?? '';
  const save = (wording: string) =>
    session.edit((captions) => wordPassage(captions, language, passageKey, wording), { group });

  function type(wording: string) {
    setTyped(wording);
    if (splitWords(wording).length > 0) save(wording);
  }
  function close() {
    if (typed !== undefined) save(typed);
    review.open(null);
  }
  const again = useAction(async () => {
    const question = { title: t('tracks.again.question'), confirmLabel: t('tracks.again.label') };
    if (passage?.entry?.edited && !(await confirm(question))) return;
    await translate.again(language, passageKey);
    setTyped(undefined);
  });

  if (!passage) return null;
  const field = { label: t('tracks.translation'), multiline: true, value: text, onChangeText: type };
  return (
    <Sheet
      title={t(`tracks.names.${language}`)}
      onClose={close}
      footer={<Button label={t('common.done')} onPress={close} />}
    >
      {passage.source !== '' && <AppText style={textStyle('body', true)}>{passage.source}</AppText>}
      {passage.state === 'stale' && (
        <Notice
          tone="warning"
          text={t('tracks.staleText')}
          action={{ label: t('tracks.stillRight'), onPress: () => save(text) }}
        />
      )}
      {language === 'si' ? (
        <CaptionInput session={session} {...field} />
      ) : (
        <Field {...field} style={textStyle('body', language === 'ta')} />
      )}
      {passage.source !== '' && (
        <Button
          compact
          variant="ai"
          icon="sparkles"
          label={t('tracks.again.label')}
          busy={busy}
          onPress={again.run}
        />
      )}
    </Sheet>
  );
}
