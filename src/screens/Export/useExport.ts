import { useState } from 'react';
import type { SubtitleFormat } from '@/captions/subtitles';
import type { Deliverable } from '@/components/delivery/useDelivery';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import type { OpenProject } from '@/hooks/useCaptionSession';
import { useStore } from '@/hooks/useStore';
import {
  burnsOfProject,
  type ExportChoice,
  exportName,
  type ExportRecord,
  exportsOf,
  exportsOfProject,
  isSameChoice,
  isSameOutput,
  isUnderWay,
  outputOf,
  type PresetId,
  presetsFor,
} from '@/services/exports';
import { projectsOf } from '@/services/projects';

export type Format = 'mp4' | SubtitleFormat;

/** The Export screen's choices, and what has been made from them. */
export function useExport({ project: opened, session }: OpenProject) {
  const workspace = useWorkspace();
  const exporter = exportsOf(workspace);
  const { id } = opened;
  const project = useStore(projectsOf(workspace).records, ({ items }) => items.get(id)) ?? opened;
  const captions = useStore(session, (state) => state.captions);
  const records = exportsOfProject(useStore(exporter.history.records).items, id);
  const burns = burnsOfProject(useStore(exporter.burns).items, id);
  useStore(exporter.assets);

  // It opens on the video that is being made, or else on the last that was.
  const [last] = useState(
    () => burns[0] ?? records.find(({ kind, track, overlay }) => kind === 'mp4' && !track && !overlay),
  );
  const [format, setFormat] = useState<Format>('mp4');
  const [pages, setPages] = useState(false);
  const [overlay, setOverlay] = useState(last?.overlay);
  const [wanted, setPreset] = useState<PresetId>(last?.preset ?? 'source');
  const presets = presetsFor(outputOf(project.video, captions));
  const preset = !overlay && presets.some((each) => each.id === wanted) ? wanted : 'source';
  const video: ExportChoice = { kind: overlay === 'transparent' ? 'mov' : 'mp4', preset, overlay };

  const isCurrent = (record: ExportRecord) => exporter.isCurrent(record, project, captions);
  const finished = records.find((record) => isSameChoice(record, video) && isCurrent(record));

  async function burnEach(choices: ExportChoice[]) {
    await session.flush();
    if (!session.isSaved()) throw session.get().saveError;
    for (const choice of choices) await exporter.burns.start(id, choice);
  }
  const burn = useAction(() => burnEach([video]));
  const cancel = useAction(() => exporter.burns.cancel(id));

  const deliverable = (record: ExportRecord): Deliverable => ({
    kind: record.kind,
    name: exportName(project, record),
    send: (deliver) => exporter.deliver(record, deliver),
  });

  const subtitles = (kind: SubtitleFormat): Deliverable => ({
    kind,
    name: exportName(project, { kind }),
    send: (deliver) => exporter.deliverSubtitles(project, session.get().captions, { kind, pages }, deliver),
  });

  return {
    ...{ project, captions, records, format, setFormat, overlay, setOverlay, presets, preset, setPreset },
    ...{ finished, isCurrent, deliverable, pages, setPages, burnEach },
    choice: format === 'mp4' ? video : ({ kind: format, pages } as ExportChoice),
    isOutdated: !finished && records.some((record) => isSameChoice(record, video)),
    burning: burns.filter(isUnderWay),
    failure: burns.find((each) => each.failure && (each.track ?? isSameOutput(each, video)))?.failure,
    burn: burn.run,
    cancel: () => cancel.run(),
    /** What Save and Share hand over. A video has to be burned first. */
    output: format === 'mp4' ? finished && deliverable(finished) : subtitles(format),
  };
}
export type ExportState = ReturnType<typeof useExport>;
