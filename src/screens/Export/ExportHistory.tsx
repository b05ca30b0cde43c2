import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, IconButton, Row, SectionTitle } from '@/components';
import type { Delivery } from '@/components/delivery/useDelivery';
import { colors, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { formatMoment } from '@/i18n/dates';
import { i18n } from '@/i18n/i18n';
import { type ExportRecord, exportsOf } from '@/services/exports';
import { canShare } from '@/services/sharing';
import { formatBytes } from '@/utils/format';
import { ExportPlayer } from './ExportPlayer';
import type { ExportState } from './useExport';

const nameOf = ({ kind, video }: ExportRecord) =>
  kind.toUpperCase() + (video ? ` · ${video.width} × ${video.height}` : '');

/** The style, where the format carries one, and whatever else sets the export apart. */
const contentOf = ({ kind, style, overlay, track }: ExportRecord) => [
  ...(style && kind !== 'srt' && kind !== 'vtt' ? [style.name] : []),
  ...(overlay ? [i18n.t(`exports.alone.${overlay}`)] : []),
  ...(track ? [track.code] : []),
];

export function ExportHistory({ state, delivery }: { state: ExportState; delivery: Delivery }) {
  const { t } = useTranslation();
  const { records, deliverable, isCurrent, project } = state;
  const { history } = exportsOf(useWorkspace());
  const confirm = useConfirm();
  const [playing, setPlaying] = useState<ExportRecord>();
  const remove = useAction(async (record: ExportRecord) => {
    const question = { title: t('exports.history.confirmTitle'), text: t('exports.history.confirmText') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))
      await history.remove(record);
  });
  if (!records.length) return null;

  return (
    <View testID="export-history">
      <View style={styles.heading}>
        <SectionTitle>{t('exports.history.title')}</SectionTitle>
      </View>
      {records.map((record) => {
        const name = nameOf(record);
        return (
          <Row key={record.id} gap={0} style={styles.row}>
            <View style={styles.words}>
              <AppText variant="smallStrong">{name}</AppText>
              <AppText variant="caption" color="textMuted">
                {[...contentOf(record), formatBytes(record.sizeBytes), formatMoment(record.createdAt)].join(
                  ' · ',
                )}
              </AppText>
              {!isCurrent(record) && <Badge tone="warning" label={t('exports.history.outdated')} />}
            </View>
            {record.kind === 'mp4' && (
              <IconButton
                icon="play"
                color="accentBright"
                label={t('exports.history.play', { name })}
                onPress={() => setPlaying(record)}
              />
            )}
            <IconButton
              icon="download-outline"
              color="accentBright"
              label={t('exports.history.save', { name })}
              onPress={() => delivery.save(deliverable(record))}
            />
            {canShare && (
              <IconButton
                icon="share-social-outline"
                color="accentBright"
                label={t('exports.history.share', { name })}
                onPress={() => delivery.share(deliverable(record))}
              />
            )}
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t('exports.history.delete', { name })}
              onPress={() => remove.run(record)}
            />
          </Row>
        );
      })}
      {playing && (
        <ExportPlayer
          title={nameOf(playing)}
          record={playing}
          source={project.video}
          onClose={() => setPlaying(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.sm },
  row: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
