import { useEffect, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useStore } from '@/hooks/useStore';
import { type ExportRecord, exportsOf, exportsOfProject } from '@/services/exports';
import { projectsOf } from '@/services/projects';
import { logFailure } from '@/utils/log';

/** Each project's newest burned video that is still there and up to date, by project id. */
export function useCurrentVideos(): ReadonlyMap<string, ExportRecord> {
  const workspace = useWorkspace();
  const [exporter, projects] = [exportsOf(workspace), projectsOf(workspace)];
  const records = useStore(exporter.history.records).items;
  const listed = useStore(projects.records).items;
  const assets = useStore(exporter.assets);
  const [current, setCurrent] = useState<ReadonlyMap<string, ExportRecord>>(new Map());

  useEffect(() => {
    let isWanted = true;
    async function look() {
      const found = new Map<string, ExportRecord>();
      for (const id of listed.keys()) {
        const videos = exportsOfProject(records, id).filter(
          ({ kind, overlay, track }) => kind === 'mp4' && !overlay && !track,
        );
        if (!videos.length || !isWanted) continue;
        const read = await projects.read(id).catch((error) => logFailure('read for a batch', error));
        const video =
          read && videos.find((record) => exporter.isCurrent(record, read.project, read.captions));
        if (video) found.set(id, video);
      }
      if (isWanted) setCurrent(found);
    }
    void look();
    return () => void (isWanted = false);
  }, [exporter, projects, records, listed, assets]);

  return new Map([...current].filter(([, { id }]) => records.has(id)));
}
