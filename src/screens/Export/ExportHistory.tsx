import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row, SectionTitle } from '@/components';
import type { Deliverable, Delivery } from '@/components/useDelivery';
import { colors, space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useConfirm } from '@/hooks/useConfirm';
import { formatMoment } from '@/i18n/dates';
import { exportsOf } from '@/services/exports/exports';
import type { ExportRecord } from '@/services/exports/history';
import { canShare } from '@/services/sharing/sharing';
import { formatBytes } from '@/utils/format';

interface ExportHistoryProps {
  records: ExportRecord[];
  delivery: Delivery;
  deliverable: (record: ExportRecord) => Deliverable;
}

export function ExportHistory({ records, delivery, deliverable }: ExportHistoryProps) {
  const { t } = useTranslation();
  const { history } = exportsOf(useWorkspace());
  const confirm = useConfirm();
  const remove = useAction(async (record: ExportRecord) => {
    const question = { title: t('exports.history.confirmTitle'), text: t('exports.history.confirmText') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) {
      await history.remove(record);
    }
  });
  if (!records.length) return null;

  return (
    <View testID="export-history">
      <View style={styles.heading}>
        <SectionTitle>{t('exports.history.title')}</SectionTitle>
      </View>
      {records.map((record) => {
        const { video, createdAt } = record;
        const name = record.kind.toUpperCase() + (video ? ` · ${video.width} × ${video.height}` : '');

        return (
          <Row key={record.id} gap={0} style={styles.row}>
            <View style={styles.words}>
              <AppText variant="smallStrong">{name}</AppText>
              <AppText variant="caption" color="textMuted">
                {`${formatBytes(record.sizeBytes)} · ${formatMoment(createdAt)}`}
              </AppText>
            </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: space.sm },
  row: { paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  words: { flex: 1 },
});
