import { useTranslation } from 'react-i18next';
import { rebuildLines } from '@/captions/edits';
import { LINE_SPACING } from '@/captions/styles/schema';
import { Button, ChipGroup, ToggleRow } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../../editor';
import { LookSlider } from '../controls';
import { useStyling } from './useStyling';

/** For captions that are broken into a word or two each, which words at once cannot join. */
function RebuildLines() {
  const { t } = useTranslation();
  const { session, durationMs } = useEditor();
  const confirm = useConfirm();
  const rebuild = useAction(async () => {
    const question = { title: t('editor.rebuild.title'), text: t('editor.rebuild.text') };
    if (await confirm({ ...question, confirmLabel: t('editor.rebuild.confirm') }))
      session.edit((captions) => rebuildLines(captions, durationMs));
  });
  return (
    <Button
      compact
      variant="plain"
      icon="reorder-three"
      label={t('editor.rebuild.action')}
      onPress={rebuild.run}
    />
  );
}

export function SizeSection() {
  const { t } = useTranslation();
  const { session } = useEditor();
  const { style, patch } = useStyling();
  const wordsPerCaption = useStore(session, ({ captions }) => captions.wordsPerCaption);
  return (
    <>
      <LookSlider
        label={t('editor.style.textSize')}
        min={28}
        max={160}
        step={2}
        value={style.sizePt}
        onChange={(sizePt, group) => patch({ sizePt }, group)}
      />
      <ChipGroup
        label={t('editor.style.wordsPerCaption')}
        options={[null, 1, 2, 3, 4].map((value) => ({
          value,
          label: value ? String(value) : t('editor.style.fullLines'),
        }))}
        value={wordsPerCaption}
        onChange={(count) =>
          session.edit((captions) =>
            count === captions.wordsPerCaption ? captions : { ...captions, wordsPerCaption: count },
          )
        }
      />
      <LookSlider
        label={t('branding.lineSpacing')}
        unit="%"
        min={Math.round(LINE_SPACING.least * 100)}
        max={Math.round(LINE_SPACING.most * 100)}
        step={5}
        value={Math.round((style.lineSpacing ?? 1) * 100)}
        onChange={(percent, group) => patch({ lineSpacing: percent / 100 }, group)}
      />
      <ToggleRow
        label={t('editor.style.uppercase')}
        value={style.uppercase ?? false}
        onChange={(uppercase) => patch({ uppercase })}
      />
      <RebuildLines />
    </>
  );
}
