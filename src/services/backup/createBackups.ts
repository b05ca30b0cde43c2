import { z } from 'zod';
import type { LocalFile } from '@/types/files';
import type { Project } from '@/types/project';
import type { WorkOptions } from '@/utils/pacer';
import type { Deliver } from '../sharing/types';
import { createSingleRecord } from '../storage/singleRecord';
import type { Workspace } from '../workspace/workspace';
import { backupContents, projectContents } from './contents';
import { checkRoom, restore } from './restore';
import type { ZipDevice } from './zip/types';
import { bytesOf, writeZip, type ZipEntry } from './zip/write';

const historySchema = z.object({
  lastBackupMs: z.number().optional(),
  /** When the user last put off the reminder to make one. */
  remindedMs: z.number().optional(),
});
export type BackupHistory = z.infer<typeof historySchema>;

export interface SendOptions extends WorkOptions {
  name: string;
  withVideos: boolean;
  deliver: Deliver;
  /** Another app goes on reading the file after it has been handed over. */
  isShared?: boolean;
}

/** Project files and backups: ZIP files that the user holds. Sending gives false when the user backs out. */
export function createBackups(workspace: Workspace, device: ZipDevice) {
  const history = createSingleRecord<BackupHistory>(workspace, 'backup', { schema: historySchema }, {});

  async function send(entries: ZipEntry[], { name, deliver, isShared, ...options }: SendOptions) {
    const output = await device.writer(name);
    let isSent = false;
    try {
      if (!output.link) await checkRoom(workspace, bytesOf(entries));
      return (isSent = await deliver(
        await writeZip(device, output, entries, options),
        name,
        'application/zip',
      ));
    } finally {
      if (!(isSent && isShared)) output.discard();
    }
  }

  return {
    history,

    sendProject: async ({ id }: Pick<Project, 'id'>, options: SendOptions) =>
      send(await projectContents(workspace, id, options.withVideos), options),

    async sendBackup(this: void, options: SendOptions): Promise<boolean> {
      const lastBackupMs = Date.now();
      const isSent = await send(await backupContents(workspace, options.withVideos), options);
      if (isSent) await history.update((was) => ({ ...was, lastBackupMs }));
      return isSent;
    },

    restore: (file: LocalFile, options: WorkOptions = {}) => restore(workspace, device, file, options),
  };
}
