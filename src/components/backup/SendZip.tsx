import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '@/hooks/useTask';
import { keepRunning } from '@/services/background';
import type { SendOptions } from '@/services/backup';
import { shareFile } from '@/services/sharing';
import { formatBytes } from '@/utils/format';
import { DeliveryButtons } from '../delivery/DeliveryButtons';
import { ToggleRow } from '../controls/ToggleRow';
import { type Deliverable, useDelivery } from '../delivery/useDelivery';
import { Working } from './Working';

interface SendZipProps {
  /** The file's name, without its extension. */
  name: string;
  /** The label of the switch that includes video. */
  videoLabel: string;
  videoBytes: number | undefined;
  send: (options: SendOptions) => Promise<boolean>;
}

/** Packs a project file or a backup, with or without video, and saves or shares it. */
export function SendZip({ name: stem, videoLabel, videoBytes, send }: SendZipProps) {
  const { t } = useTranslation();
  const task = useTask();
  const delivery = useDelivery();
  const [withVideos, setWithVideos] = useState(true);
  const name = `${stem}.zip`;
  const label = { title: t('backup.packing'), text: name };
  const file: Deliverable = {
    kind: 'zip',
    name,
    send: (deliver) =>
      task.run(({ signal, onProgress }) =>
        keepRunning(label, () =>
          send({ name, withVideos, deliver, isShared: deliver === shareFile, signal, onProgress }),
        ),
      ),
  };

  return (
    <>
      <ToggleRow
        label={videoLabel}
        description={
          withVideos ? (videoBytes ? formatBytes(videoBytes) : undefined) : t('backup.withoutVideo')
        }
        value={withVideos}
        onChange={setWithVideos}
      />
      {task.status ? (
        <Working label={t('backup.packing')} task={task} />
      ) : (
        <DeliveryButtons
          busy={delivery.busy}
          onSave={() => delivery.save(file)}
          onShare={() => delivery.share(file)}
        />
      )}
    </>
  );
}
