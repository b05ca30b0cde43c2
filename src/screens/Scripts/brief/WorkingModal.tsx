import { useTranslation } from 'react-i18next';
import { AppText, Button, Dialog } from '@/components';
import type { Stage } from '@/services/scripts';
import { WritingLines } from '../WritingLines';

export function WorkingModal({ stage, topic, onStop }: { stage: Stage; topic: string; onStop: () => void }) {
  const { t } = useTranslation();
  const stopLabel = t(stage === 'writing' ? 'common.cancel' : 'scripts.working.keepDraft');
  return (
    <Dialog
      title={t(`scripts.working.${stage}`)}
      onClose={onStop}
      footer={<Button variant="secondary" label={stopLabel} onPress={onStop} />}
    >
      {topic.trim() ? (
        <AppText variant="small" color="textSoft" numberOfLines={2}>
          {topic}
        </AppText>
      ) : null}
      <WritingLines />
    </Dialog>
  );
}
