import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, Pending, Sheet } from '@/components';
import { DeliveryButtons } from '@/components/delivery/DeliveryButtons';
import { type Deliverable, useDelivery } from '@/components/delivery/useDelivery';
import { type Asset, fileNameOf, MIME_TYPES } from '@/services/assets';
import { AudioPreview } from './AudioPreview';
import { ClipPreview, PicturePreview } from './PicturePreview';
import { useAssetFile, useRemoval } from './useAsset';
import { voiceLabel } from './voiceLabel';

interface AssetSheetProps {
  asset: Asset;
  onClose: () => void;
  onEdit?: (asset: Asset) => void;
}

export function AssetSheet({ asset, onClose, onEdit }: AssetSheetProps) {
  const { t } = useTranslation();
  const { value: file, error } = useAssetFile(asset);
  const navigation = useNavigation();
  const delivery = useDelivery();
  const remove = useRemoval();
  const { kind, extension, size, durationMs = 0 } = asset;
  const voice = voiceLabel(asset);
  const name = fileNameOf(asset);
  const item: Deliverable | undefined = file && {
    kind: extension,
    name,
    send: (deliver) => deliver(file, name, MIME_TYPES[extension]),
  };

  function preview() {
    if (!file) return <Pending error={error} />;
    if (!size) return <AudioPreview file={file} durationMs={durationMs} />;
    if (kind === 'image') return <PicturePreview uri={file.uri} size={size} label={asset.input} />;
    return <ClipPreview file={file} size={size} durationMs={durationMs} />;
  }

  function makeVideo() {
    onClose();
    navigation.navigate('MakeVideo', { from: 'voiceover', id: asset.id });
  }

  const footer = (
    <>
      {item && (
        <DeliveryButtons
          busy={delivery.busy}
          onSave={() => delivery.save(item)}
          onShare={() => delivery.share(item)}
        />
      )}
      {file && kind === 'voiceover' && (
        <Button compact variant="secondary" icon="film" label={t('makeVideo.title')} onPress={makeVideo} />
      )}
      {file && onEdit && (
        <Button
          compact
          variant="secondary"
          icon="brush"
          label={t('tools.images.editThis')}
          onPress={() => onEdit(asset)}
        />
      )}
      <Button
        compact
        variant="plain"
        icon="trash"
        label={t('common.delete')}
        onPress={() => remove([asset.id])}
      />
    </>
  );

  return (
    <Sheet title={t(`tools.kinds.${kind}`)} onClose={onClose} footer={footer}>
      {preview()}
      {voice && <AppText variant="smallStrong">{t('tools.voiceover.readBy', { voice })}</AppText>}
      <AppText variant="small" color="textSoft" numberOfLines={3}>
        {asset.input}
      </AppText>
      {asset.notes.map((note) => (
        <Notice key={note} tone="ai" text={t(`tools.notes.${note}`)} />
      ))}
      {delivery.sheet}
    </Sheet>
  );
}
