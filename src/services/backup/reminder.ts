import type { Project } from '@/types/project';
import type { BackupHistory } from './createBackups';

const REMIND_EVERY_MS = 7 * 86_400_000;

/** Whether there are captions that no backup holds, and the user has heard nothing of it for a week. */
export function isBackupDue(history: BackupHistory, projects: Iterable<Project>, nowMs: number): boolean {
  const { lastBackupMs = 0, remindedMs = 0 } = history;
  if (nowMs - Math.max(lastBackupMs, remindedMs) < REMIND_EVERY_MS) return false;
  return [...projects].some(
    (each) => each.captioned && !each.sample && Date.parse(each.updatedAt) > lastBackupMs,
  );
}
