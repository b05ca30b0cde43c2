import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { keptRanges, outputLength, type Pause, pauseCuts } from '@/captions/cuts';
import { AppText, Button, ChipGroup, Notice, ProgressBar, Sheet } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useAttempt } from '@/hooks/useAttempt';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { describeError } from '@/i18n/i18n';
import { formatDuration, formatSeconds } from '@/utils/format';
import type { Cutting } from './cutting';

const THRESHOLDS_MS = [500, 750, 1000, 2000, 3000];

/** Listens for pauses once, and then shows at once what each threshold would save. */
export function PausesSheet({ cutting: { project, session, cutter, open } }: { cutting: Cutting }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { status, run } = useTask();
  const [pauses, setPauses] = useState<Pause[]>();
  const [longerThanMs, setLongerThanMs] = useState(500);
  const { run: find, error } = useAttempt(async () => setPauses(await run(cutter.findPauses)));
  useEffect(() => find(), [find]);

  const { durationMs } = project.video;
  const held = session.get().captions.cuts ?? [];
  const others = held.filter(({ reason }) => reason !== 'pause');
  const cuts = pauseCuts(pauses ?? [], longerThanMs);
  const lengthMs = outputLength(keptRanges([...others, ...cuts], durationMs));
  const seconds = formatSeconds(outputLength(keptRanges(others, durationMs)) - lengthMs);

  const apply = useAction(() => {
    cutter.removePauses(pauses ?? [], longerThanMs);
    open(null);
    toast.success(t('cuts.saved', { seconds }));
  });

  return (
    <Sheet
      title={t('cuts.pauses.title')}
      onClose={() => open(null)}
      footer={
        <Button
          icon="cut"
          label={t('cuts.pauses.apply')}
          disabled={!pauses || (!cuts.length && held.length === others.length)}
          onPress={apply.run}
        />
      }
    >
      <ChipGroup
        label={t('cuts.pauses.longerThan')}
        options={THRESHOLDS_MS.map((value) => ({
          value,
          label: t('cuts.seconds', { seconds: value / 1000 }),
        }))}
        value={longerThanMs}
        onChange={setLongerThanMs}
      />
      {error ? (
        <Notice
          tone="danger"
          text={describeError(error)}
          action={{ label: t('common.retry'), onPress: find }}
        />
      ) : (
        <AppText role="status" variant="bodyStrong">
          {!pauses
            ? t('cuts.pauses.listening')
            : cuts.length
              ? t('cuts.pauses.saves', { n: cuts.length, seconds, length: formatDuration(lengthMs) })
              : t('cuts.pauses.none')}
        </AppText>
      )}
      {status && <ProgressBar share={status.share} label={t('cuts.pauses.listening')} />}
      <AppText variant="small" color="textMuted">
        {t('cuts.pauses.hint')}
      </AppText>
    </Sheet>
  );
}
