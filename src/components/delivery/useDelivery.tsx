import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { type Deliver, hasGallery, saveToFiles, saveToGallery, shareFile } from '@/services/sharing';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

/** A file that can be saved or shared. `send` gives false when the user backs out. */
export interface Deliverable {
  /** The file's extension. */
  kind: string;
  name: string;
  send: (deliver: Deliver) => Promise<boolean>;
}

const GALLERY_KINDS = ['mp4', 'png', 'jpg'];
const PLACES = { gallery: saveToGallery, files: saveToFiles, share: shareFile };

/** Save and Share, with their toasts. Render `sheet`: on a phone it asks where a video or picture goes. */
export function useDelivery() {
  const { t } = useTranslation();
  const toast = useToast();
  const [asking, setAsking] = useState<Deliverable>();

  const { run, busy } = useAction(async (item: Deliverable, place: keyof typeof PLACES) => {
    // The sheet stays until the end: iOS cannot show a picker over a sheet that is closing.
    if (!(await item.send(PLACES[place]))) return;
    setAsking(undefined);
    if (place !== 'share') toast.success(t(`exports.saved.${place}`, { name: item.name }));
  });

  return {
    busy,
    save: (item: Deliverable) =>
      hasGallery && GALLERY_KINDS.includes(item.kind) ? setAsking(item) : run(item, 'files'),
    share: (item: Deliverable) => run(item, 'share'),
    sheet: asking && (
      <Sheet title={t('exports.saveTo.title')} onClose={() => setAsking(undefined)}>
        <Button
          icon="images"
          label={t('exports.saveTo.gallery')}
          disabled={busy}
          onPress={() => run(asking, 'gallery')}
        />
        <Button
          icon="folder"
          variant="secondary"
          label={t('exports.saveTo.files')}
          disabled={busy}
          onPress={() => run(asking, 'files')}
        />
      </Sheet>
    ),
  };
}
export type Delivery = ReturnType<typeof useDelivery>;
