import { fromByteArray } from 'base64-js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton, Notice, Pending, Row, Sheet } from '@/components';
import { useDelivery } from '@/components/delivery/useDelivery';
import { radii } from '@/constants/theme';
import { useLoaded } from '@/hooks/useLoaded';
import { FILE_TYPES, type FileKind, type Invoice, PAGE, type Paper, paperOf } from '@/services/invoices';
import { canShare, type Deliver, textFile } from '@/services/sharing';

const LACKING_SHOWN = 8;

function Pages({ paper }: { paper: Paper }) {
  const { t } = useTranslation();
  const [page, setPage] = useState(0);
  const { value: uri, error } = useLoaded(
    useCallback(
      async () => `data:${FILE_TYPES.png};base64,${fromByteArray(await paper.preview(page))}`,
      [paper, page],
    ),
  );
  const place = t('invoices.page', { n: page + 1, of: paper.pageCount });
  const characters = paper.lacking.slice(0, LACKING_SHOWN).join(' ');
  return (
    <>
      {characters ? <Notice tone="warning" text={t('invoices.lacking', { characters })} /> : null}
      {paper.pageCount > 1 && (
        <Row style={styles.pager}>
          <IconButton
            repeats
            icon="chevron-back"
            label={t('invoices.previousPage')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
          <AppText variant="small">{place}</AppText>
          <IconButton
            repeats
            icon="chevron-forward"
            label={t('invoices.nextPage')}
            disabled={page === paper.pageCount - 1}
            onPress={() => setPage(page + 1)}
          />
        </Row>
      )}
      <View style={styles.page}>
        {uri ? (
          <Image accessible role="img" aria-label={place} source={{ uri }} style={styles.fill} />
        ) : (
          <Pending error={error} />
        )}
      </View>
    </>
  );
}

function FileButtons({ paper, kind, number }: { paper: Paper; kind: FileKind; number: string }) {
  const { t } = useTranslation();
  const delivery = useDelivery();
  const name = `${number}.${kind}`;
  const format = kind.toUpperCase();
  const send = async (deliver: Deliver) =>
    deliver(await textFile(await paper.file(kind), name), name, FILE_TYPES[kind]);
  const file = { kind, name, send };
  return (
    <Row>
      <Button
        compact
        variant={kind === 'pdf' ? 'primary' : 'secondary'}
        icon="download-outline"
        label={t('invoices.saveAs', { format })}
        busy={delivery.busy}
        onPress={() => delivery.save(file)}
        style={styles.fill}
      />
      {canShare && (
        <IconButton
          filled
          icon="share-social"
          label={t('invoices.shareAs', { format })}
          disabled={delivery.busy}
          onPress={() => delivery.share(file)}
        />
      )}
      {delivery.sheet}
    </Row>
  );
}

export function PreviewSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { value: paper, error } = useLoaded(useCallback(() => paperOf(invoice), [invoice]));
  const footer = paper && (
    <>
      <FileButtons paper={paper} kind="pdf" number={invoice.number} />
      <FileButtons paper={paper} kind="png" number={invoice.number} />
    </>
  );
  return (
    <Sheet title={invoice.number} onClose={onClose} footer={footer}>
      {paper ? <Pages paper={paper} /> : <Pending error={error} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pager: { justifyContent: 'center' },
  page: {
    width: '100%',
    aspectRatio: PAGE.width / PAGE.height,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
});
