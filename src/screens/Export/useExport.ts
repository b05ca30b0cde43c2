import { useEffect, useState } from 'react';
import type { Deliverable } from '@/components/useDelivery';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import type { OpenProject } from '@/hooks/useCaptionSession';
import { useStore } from '@/hooks/useStore';
import { isUnderWay } from '@/services/exports/burnQueue';
import { exportsOf } from '@/services/exports/exports';
import { type ExportKind, exportName, type ExportRecord, exportsOfProject } from '@/services/exports/history';
import { type PresetId, presetsFor } from '@/services/exports/presets';
import { projectsOf } from '@/services/projects/projects';

const DOUBLE_TAP_MS = 500;

/** The Export screen's choices, and what has been made from them. */
export function useExport({ project: opened, session }: OpenProject) {
  const workspace = useWorkspace();
  const exporter = exportsOf(workspace);
  const { burns } = exporter;
  const { id } = opened;
  const projects = projectsOf(workspace).records;
  const project = useStore(projects, ({ items }) => items.get(id)) ?? opened;
  const { captions, saveError } = useStore(session);
  const records = exportsOfProject(useStore(exporter.history.records).items, id);
  const burning = useStore(burns, (all) => isUnderWay(all.get(id)));
  const failed = useStore(burns, (all) => (all.get(id)?.state === 'failed' ? all.get(id) : undefined));

  const presets = presetsFor(project.video);
  const [kind, setKind] = useState<ExportKind>('mp4');
  const [chosen, setPreset] = useState<PresetId>(() => burns.get().get(id)?.preset ?? 'source');
  const preset = presets.some((each) => each.id === chosen) ? chosen : 'source';
  const finished = records.find(
    ({ revision, video }) => video?.preset === preset && revision === project.revision && session.isSaved(),
  );

  // Burn and Cancel take each other's place, so the second of two quick taps would undo the first.
  const [justTapped, setJustTapped] = useState(false);
  useEffect(() => {
    if (!justTapped) return;
    const timer = setTimeout(() => setJustTapped(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [justTapped]);

  const burn = useAction(async () => {
    await session.flush();
    if (!session.isSaved()) throw session.get().saveError;
    setJustTapped(true);
    burns.start(id, preset);
  });

  const deliverable = (record: ExportRecord): Deliverable => ({
    kind: record.kind,
    name: record.name,
    send: (deliver) => exporter.deliver(record, deliver),
  });

  const subtitles = (format: Exclude<ExportKind, 'mp4'>): Deliverable => ({
    kind: format,
    name: exportName(project, format),
    async send(deliver) {
      // Captions that could not be saved can still be exported.
      if (!saveError) await session.flush();
      const saved = projects.get().items.get(id) ?? project;
      return exporter.deliverSubtitles(saved, session.get().captions, format, deliver);
    },
  });

  return {
    ...{
      project,
      captions,
      records,
      kind,
      setKind,
      presets,
      preset,
      setPreset,
      burning,
      finished,
      deliverable,
    },
    failure: failed?.state === 'failed' && failed.preset === preset ? failed.error : undefined,
    burn: burn.run,
    justTapped,
    cancel: () => {
      setJustTapped(true);
      burns.cancel(id);
    },
    /** What Save and Share hand over. A video has to be burned first. */
    output: kind === 'mp4' ? finished && deliverable(finished) : subtitles(kind),
  };
}
