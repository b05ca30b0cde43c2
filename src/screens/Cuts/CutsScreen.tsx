import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CutOffer } from '@/captions/cuts';
import { Screen } from '@/components';
import { SaveNotice, UndoButtons } from '@/components/projects/SessionControls';
import { UnopenedProject } from '@/components/projects/UnopenedProject';
import { type OpenProject, useCaptionSession } from '@/hooks/useCaptionSession';
import { useCutter } from '@/hooks/useCutter';
import { usePlayback } from '@/hooks/usePlayback';
import { useWide } from '@/hooks/useWide';
import type { ScreenProps } from '@/navigation/routes';
import { createStore } from '@/utils/store';
import { ChosenActions } from './ChosenActions';
import { CutListSheet } from './CutListSheet';
import type { Chosen, Cutting, Panel } from './cutting';
import { CutTools } from './CutTools';
import { OffersSheet } from './OffersSheet';
import { PausesSheet } from './PausesSheet';
import { SuggestSheet } from './SuggestSheet';
import { WordList } from './WordList';

function Sheets({ cutting, panel }: { cutting: Cutting; panel: Panel }) {
  switch (panel.kind) {
    case 'pauses':
      return <PausesSheet cutting={cutting} />;
    case 'suggest':
      return <SuggestSheet cutting={cutting} />;
    case 'list':
      return <CutListSheet cutting={cutting} />;
    case 'offered':
      return <OffersSheet cutting={cutting} kind="takes" given={panel.offers} />;
    default:
      return <OffersSheet cutting={cutting} kind={panel.kind} />;
  }
}

function OpenCuts({ project, video, session, offers }: OpenProject & { offers?: CutOffer[] }) {
  const { t } = useTranslation();
  const wide = useWide();
  const playback = usePlayback(video, project.video, session);
  const cutter = useCutter({ project, session });
  const [panel, open] = useState<Panel | null>(offers?.length ? { kind: 'offered', offers } : null);
  const cutting = useMemo<Cutting>(
    () => ({ project, session, playback, cutter, open, chosen: createStore<Chosen | null>(null) }),
    [project, session, playback, cutter],
  );

  return (
    <Screen
      title={t('cuts.title')}
      layout="fill"
      wide
      actions={<UndoButtons session={session} />}
      footer={
        <>
          <SaveNotice session={session} />
          <ChosenActions cutting={cutting} />
        </>
      }
    >
      <View style={[styles.body, wide && styles.sideBySide]}>
        <CutTools cutting={cutting} />
        <WordList cutting={cutting} />
      </View>
      {panel && <Sheets key={panel.kind} cutting={cutting} panel={panel} />}
    </Screen>
  );
}

export function CutsScreen({ route: { params } }: ScreenProps<'Cuts'>) {
  const { t } = useTranslation();
  const { value, error } = useCaptionSession(params.projectId);
  if (value) return <OpenCuts key={value.project.id} {...value} offers={params.offers} />;
  return <UnopenedProject title={t('cuts.title')} projectId={params.projectId} error={error} />;
}

const styles = StyleSheet.create({ body: { flex: 1 }, sideBySide: { flexDirection: 'row' } });
