import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components';
import { useAttempt } from '@/hooks/useAttempt';
import { describeError } from '@/i18n/i18n';
import { graphics } from '@/rendering/graphics';
import { type Photo, preparePhoto } from '@/services/images';
import { pickPhoto } from '@/services/sharing';
import { PicturePreview } from './PicturePreview';

interface PhotoFieldProps {
  photo?: Photo;
  /** May throw, to refuse the photo. */
  onChange: (photo: Photo) => void;
}

/** Picks a photo, and shows the copy that would be sent. */
export function PhotoField({ photo, onChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { run, busy, error } = useAttempt(async () => {
    const picked = await pickPhoto();
    if (!picked) return;
    if (picked.blob) URL.revokeObjectURL(picked.uri);
    onChange(preparePhoto(graphics, picked));
  });
  return (
    <>
      {photo && (
        <PicturePreview uri={`data:image/jpeg;base64,${photo.jpeg}`} size={photo} label={photo.name} />
      )}
      <Button
        variant="secondary"
        icon="image"
        compact={photo !== undefined}
        label={t(photo ? 'tools.photo.change' : 'tools.photo.choose')}
        busy={busy}
        onPress={run}
      />
      {error !== undefined && (
        <AppText variant="small" color="dangerText" role="alert">
          {describeError(error)}
        </AppText>
      )}
    </>
  );
}
