import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Button, EmptyState, Pending, Row, Screen, screenContent } from '@/components';
import { space } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { exportsOf, outputOf, PRESET_IDS, presetFor, type PresetId } from '@/services/exports';
import { captionSessionsOf, projectsOf } from '@/services/projects';
import { saveToGallery } from '@/services/sharing';
import { lengthOfProject } from '@/types/project';
import { sum } from '@/utils/numbers';
import { BatchCard } from './BatchCard';
import { SizePicker } from './SizePicker';
import { useCurrentVideos } from './useCurrentVideos';

export function ExportBatchScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const exporter = exportsOf(workspace);
  const toast = useToast();
  const finished = useCurrentVideos();
  const { loaded, items } = useStore(projectsOf(workspace).records);
  const [selected, setSelected] = useState<readonly string[]>([]);
  const [preset, setPreset] = useState<PresetId>('source');

  const captioned = [...items.values()]
    .filter((project) => project.captioned)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const chosen = captioned.filter(({ id }) => selected.includes(id));
  const allChosen = chosen.length === captioned.length;
  const toggle = (id: string) =>
    setSelected((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  const start = useAction(async () => {
    await captionSessionsOf(workspace).flush();
    for (const { id, video } of chosen) {
      const { captions } = await projectsOf(workspace).read(id);
      await exporter.burns.start(id, {
        kind: 'mp4',
        preset: presetFor(outputOf(video, captions), preset).id,
      });
    }
    setSelected([]);
  });

  const saveAll = useAction(async () => {
    for (const record of finished.values()) await exporter.deliver(record, saveToGallery);
    toast.success(t('exports.batch.saved', { n: finished.size }));
  });

  const totals = PRESET_IDS.map((id) => ({
    id,
    bytes: sum(
      chosen.map(
        (project) => presetFor({ ...project.video, durationMs: lengthOfProject(project) }, id).bytes,
      ),
    ),
  }));
  const footer =
    chosen.length > 0 ? (
      <>
        <SizePicker presets={totals} value={preset} onChange={setPreset} />
        <Button icon="flame" label={t('exports.batch.start', { n: chosen.length })} onPress={start.run} />
      </>
    ) : (
      finished.size > 0 && (
        <Button
          icon="download"
          label={t('exports.batch.saveAll', { n: finished.size })}
          busy={saveAll.busy}
          onPress={saveAll.run}
        />
      )
    );
  const header = (
    <Row wrap>
      <AppText variant="small" color="textSoft" style={styles.hint}>
        {t('exports.batch.hint')}
      </AppText>
      <Button
        compact
        variant="secondary"
        label={t(allChosen ? 'exports.batch.selectNone' : 'exports.batch.selectAll')}
        onPress={() => setSelected(allChosen ? [] : captioned.map(({ id }) => id))}
      />
    </Row>
  );
  const empty = (
    <EmptyState icon="albums" title={t('exports.batch.empty')} text={t('exports.batch.emptyHint')} />
  );

  return (
    <Screen title={t('exports.batch.title')} layout="fill" footer={footer}>
      <FlatList
        data={captioned}
        extraData={[selected, finished]}
        contentContainerStyle={[screenContent, styles.list]}
        ListHeaderComponent={captioned.length ? header : null}
        ListEmptyComponent={loaded ? empty : <Pending />}
        renderItem={({ item }) => (
          <BatchCard
            project={item}
            finished={finished.get(item.id)}
            selected={selected.includes(item.id)}
            onToggle={() => toggle(item.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
