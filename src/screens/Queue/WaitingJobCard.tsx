import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { Icon, IconButton } from '@/components';
import { sizes } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { haptic } from '@/services/haptics';
import { projectsOf } from '@/services/projects';
import type { Job } from '@/services/queue';
import { JobCard } from './JobCard';

/** A job that can be dragged by its handle, or moved with a button where dragging is not possible. */
export function WaitingJobCard({ job, onMoveUp }: { job: Job; onMoveUp?: () => void }) {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const lifted = useIsActive();
  const name = projectsOf(useWorkspace()).records.get().items.get(job.projectId)?.name;
  const lift = () => {
    haptic('light');
    drag();
  };

  const reordering = (
    <>
      {onMoveUp && (
        <IconButton
          repeats
          icon="arrow-up"
          color="textSoft"
          label={t('queue.moveUp', { name })}
          onPress={onMoveUp}
        />
      )}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={lifted ? 'lifted' : 'drag-handle'}
        onPressIn={lift}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={26} color={lifted ? 'accentBright' : 'textSoft'} />
      </Pressable>
    </>
  );
  return <JobCard job={job} reordering={reordering} />;
}

const styles = StyleSheet.create({
  handle: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
