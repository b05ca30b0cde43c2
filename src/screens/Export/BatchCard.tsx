import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, IconButton, Row, Tappable } from '@/components';
import { sizes, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { describeError } from '@/i18n/i18n';
import { isUnderWay } from '@/services/exports/burnQueue';
import { exportsOf } from '@/services/exports/exports';
import type { Project } from '@/types/project';
import { formatBytes, formatDuration } from '@/utils/format';
import { BurnProgress } from './BurnProgress';

export function BatchCard(props: { project: Project; selected: boolean; onToggle: () => void }) {
  const { project, selected, onToggle } = props;
  const { id, name, video } = project;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { burns } = exportsOf(useWorkspace());
  const burn = useStore(burns, (all) => all.get(id));
  const underWay = isUnderWay(burn);

  const words = (
    <View style={styles.words}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {`${formatDuration(video.durationMs)} · ${video.width} × ${video.height}`}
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
          <IconButton
            icon="close"
            label={t('exports.cancelNamed', { name })}
            onPress={() => burns.cancel(id)}
          />
        ) : (
          burn && (
            <IconButton
              filled
              icon={burn.state === 'done' ? 'download-outline' : 'chevron-forward'}
              color="accentBright"
              label={t('exports.batch.open', { name })}
              onPress={() => navigation.navigate('Export', { projectId: id })}
            />
          )
        )}
      </Row>
      {underWay && <BurnProgress projectId={id} />}
      {burn?.state === 'done' && (
        <AppText variant="smallStrong" color="success">
          {t('exports.batch.done', { size: formatBytes(burn.record.sizeBytes) })}
        </AppText>
      )}
      {burn?.state === 'failed' && (
        <AppText role="alert" variant="small" color="dangerText">
          {describeError(burn.error)}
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
