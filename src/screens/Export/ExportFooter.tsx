import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice } from '@/components';
import { DeliveryButtons } from '@/components/delivery/DeliveryButtons';
import type { Delivery } from '@/components/delivery/useDelivery';
import { usePlan } from '@/hooks/usePlan';
import { messageFor } from '@/i18n/i18n';
import { lookNeedsPro } from '@/services/exports';
import { formatBytes } from '@/utils/format';
import { BurnProgress } from './BurnProgress';
import type { ExportState } from './useExport';

interface ExportFooterProps {
  state: ExportState;
  delivery: Delivery;
  onProLook: () => void;
}

/** The screen's main action: burn in, then cancel, then save or share. */
export function ExportFooter({ state, delivery, onProLook }: ExportFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = usePlan();
  const { captions, choice, output, burning } = state;
  const isVideo = state.format === 'mp4';
  const [finished, failure] = isVideo ? [state.finished, state.failure] : [];

  if (isVideo && burning.length) {
    return (
      <>
        <BurnProgress burns={burning} />
        <Button key="cancel" variant="secondary" label={t('exports.cancel')} onPress={state.cancel} />
      </>
    );
  }

  const paywall = () => navigation.navigate('Paywall', { reason: 'exports.alone.needsPro' });
  // A video that was made with Pro stays the user's.
  const lock =
    isPro || finished
      ? undefined
      : choice.overlay
        ? paywall
        : lookNeedsPro(captions, choice)
          ? onProLook
          : undefined;
  return (
    <>
      {failure && <Notice tone="danger" text={messageFor(failure.code, failure.params)} />}
      {isVideo && state.isOutdated && !failure && (
        <AppText variant="small" color="textSoft" center>
          {t('exports.changedSince')}
        </AppText>
      )}
      {finished && (
        <AppText role="status" variant="smallStrong" color="success" center>
          {`${t('exports.ready')} · ${formatBytes(finished.sizeBytes)}`}
        </AppText>
      )}
      {output ? (
        <DeliveryButtons
          busy={delivery.busy}
          onSave={lock ?? (() => delivery.save(output))}
          onShare={lock ?? (() => delivery.share(output))}
        />
      ) : (
        <Button
          icon={lock ? 'lock-closed' : 'flame'}
          label={t(choice.overlay ? 'exports.alone.make' : 'exports.burn')}
          onPress={lock ?? state.burn}
        />
      )}
    </>
  );
}
