import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LONGEST_TITLE } from '@/captions/branding';
import { totalLength } from '@/captions/spans';
import { AppText, Button, Notice, ProgressBar, Sheet, ToggleRow } from '@/components';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useTask } from '@/hooks/useTask';
import { type Captioned, lengthLabel, placesLabel, tightenTake } from '@/services/scripts';

interface TakeSheetProps {
  take: Captioned;
  /** `withOffers` asks for the list of cuts, to choose from. */
  onDone: (withOffers: boolean) => void;
}

/** Says what was found in a take, and offers to tighten it and to put its hook on screen. */
export function TakeSheet({ take, onDone }: TakeSheetProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const task = useTask();
  const [tighten, setTighten] = useState(true);
  const [titled, setTitled] = useState(false);
  const cuts = take.offers.filter(({ sure }) => sure);
  const retakes = cuts.filter(({ reason }) => reason === 'retake').length;
  const doubtful = take.offers.length - cuts.length;
  const time = lengthLabel(Math.round(totalLength(cuts) / 1000));

  const finish = useAction(async (withOffers: boolean) => {
    const wanted = { cuts: tighten && !withOffers ? cuts : [], title: titled ? take.hook : '' };
    await task.run((controls) => tightenTake(workspace, take.project, wanted, controls));
    onDone(withOffers);
  });

  const footer = (
    <>
      {task.status && <ProgressBar share={task.status.share} label={t('cuts.cut')} />}
      <Button label={t('common.continue')} busy={finish.busy} onPress={() => finish.run(false)} />
      {take.offers.length > 0 && (
        <Button
          compact
          variant="plain"
          icon="cut"
          label={t('scripts.take.choose')}
          onPress={() => finish.run(true)}
        />
      )}
    </>
  );

  return (
    <Sheet title={t('scripts.take.title')} onClose={() => onDone(false)} footer={footer}>
      {cuts.length > 0 && (
        <ToggleRow
          label={t(retakes ? 'scripts.take.cutRetakes' : 'scripts.take.cutEnds', { n: retakes })}
          description={t('scripts.take.saves', { time })}
          value={tighten}
          onChange={setTighten}
        />
      )}
      {take.hook !== '' && take.hook.length <= LONGEST_TITLE && (
        <ToggleRow
          label={t('scripts.take.hookTitle')}
          description={take.hook}
          value={titled}
          onChange={setTitled}
        />
      )}
      {doubtful > 0 && (
        <AppText variant="small" color="textSoft">
          {t('scripts.take.doubtful', { n: doubtful })}
        </AppText>
      )}
      {take.unread > 0 && <Notice text={t('scripts.take.unread', { n: take.unread })} />}
      {take.unclear && <Notice tone="warning" text={t('scripts.take.unclear')} />}
      {take.strays.length > 0 && <Notice tone="warning" text={placesLabel(take.strays)} />}
    </Sheet>
  );
}
