import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconButton, Row, Tappable } from '@/components';
import { sizes, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { messageFor } from '@/i18n/i18n';
import { burnsOfProject, type ExportRecord, exportsOf, isUnderWay } from '@/services/exports';
import { lengthOfProject, type Project } from '@/types/project';
import { formatBytes, formatDuration } from '@/utils/format';
import { BurnProgress } from './BurnProgress';

interface BatchCardProps {
  project: Project;
  /** Its video, if one is there and up to date. */
  finished?: ExportRecord;
  selected: boolean;
  onToggle: () => void;
}

export function BatchCard({ project, finished, selected, onToggle }: BatchCardProps) {
  const { id, name } = project;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = exportsOf(useWorkspace()).burns;
  const burns = burnsOfProject(useStore(queue).items, id);
  const burning = burns.filter(isUnderWay);
  const underWay = burning.length > 0;
  const failure = underWay ? undefined : burns[0]?.failure;
  const cancel = useAction(() => queue.cancel(id));

  const words = (
    <View style={styles.words}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatDuration(lengthOfProject(project))}
      </AppText>
    </View>
  );

  return (
    <Card selected={selected} style={styles.card} testID="batch-project">
      <Row>
        {underWay ? (
          words
        ) : (
          <Tappable
            role="checkbox"
            aria-checked={selected}
            label={name}
            onPress={onToggle}
            style={styles.choice}
          >
            <Icon name={selected ? 'checkbox' : 'square-outline'} color={selected ? 'accent' : 'textMuted'} />
            {words}
          </Tappable>
        )}
        {underWay ? (
          <IconButton icon="close" label={t('exports.cancelNamed', { name })} onPress={() => cancel.run()} />
        ) : (
          (finished ?? failure) && (
            <IconButton
              filled
              icon={finished ? 'download-outline' : 'chevron-forward'}
              color="accentBright"
              label={t('exports.batch.open', { name })}
              onPress={() => navigation.navigate('Export', { projectId: id })}
            />
          )
        )}
      </Row>
      {underWay && <BurnProgress burns={burning} />}
      {finished && !underWay && (
        <AppText variant="smallStrong" color="success">
          {t('exports.batch.done', { size: formatBytes(finished.sizeBytes) })}
        </AppText>
      )}
      {failure && (
        <AppText role="alert" variant="small" color="dangerText">
          {messageFor(failure.code, failure.params)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  choice: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
