import { useTranslation } from 'react-i18next';
import { useStore } from '@/hooks/useStore';
import { describeError } from '@/i18n/i18n';
import type { EditSession } from '@/services/storage';
import { IconButton } from '../controls/IconButton';
import { Notice } from '../display/Notice';

type AnySession = Omit<EditSession<never, unknown>, 'edit' | 'amend'>;

export function UndoButtons({ session }: { session: AnySession }) {
  const { t } = useTranslation();
  const canUndo = useStore(session, (state) => state.canUndo);
  const canRedo = useStore(session, (state) => state.canRedo);
  return (
    <>
      <IconButton
        repeats
        icon="arrow-undo"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={session.undo}
      />
      <IconButton
        repeats
        icon="arrow-redo"
        label={t('common.redo')}
        disabled={!canRedo}
        onPress={session.redo}
      />
    </>
  );
}

/** Shows only while autosave is failing, or after a damaged document has been recovered. */
export function SaveNotice({ session }: { session: AnySession }) {
  const { t } = useTranslation();
  const error = useStore(session, (state) => state.saveError);
  const recovered = useStore(session, (state) => state.recovered);
  if (!error) {
    const dismiss = { label: t('common.dismiss'), onPress: session.dismissRecovery };
    return recovered ? (
      <Notice tone="warning" text={t(`common.recovered.${recovered}`)} action={dismiss} />
    ) : null;
  }
  const retry = { label: t('common.retry'), onPress: () => void session.flush() };
  return <Notice tone="danger" text={describeError(error)} action={retry} />;
}
