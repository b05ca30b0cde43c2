import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addTitle,
  LONGEST_TITLE,
  newTitle,
  removeTitle,
  type Title,
  TITLE_MS,
  TITLE_PRESET_IDS,
  TITLE_PRESETS,
  TITLE_SCALES,
} from '@/captions/branding';
import { keptRanges } from '@/captions/cuts';
import { splitUnits } from '@/captions/units';
import { Chip, IconButton, Row } from '@/components';
import { CaptionInput } from '@/components/captions/CaptionInput';
import { useProjectKit } from '@/hooks/useKits';
import { formatTime } from '@/utils/format';
import { useEditor, usePart } from '../editor';
import { editTitle, showTitle, useTitle } from '../titles';
import { Hint, LookSlider, Strip, StripLabel } from './controls';
import { Swatches } from './Swatches';

/** A title that is added this near the start opens the video. */
const OPENING_MS = 1000;
const NAME_LENGTH = 16;

function Times({ title }: { title: Title }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { playback, durationMs } = editor;
  const lengthMs = title.endMs - title.startMs;
  function moveEdge(edge: 'start' | 'end') {
    playback.pause();
    const nowMs = playback.restingMs.get();
    // Taken past its other end, the title moves and keeps its length.
    if (edge === 'start') {
      const startMs = Math.min(nowMs, durationMs - TITLE_MS.least);
      editTitle(editor, {
        startMs,
        endMs: startMs < title.endMs ? title.endMs : Math.min(durationMs, startMs + lengthMs),
      });
    } else
      editTitle(editor, { endMs: nowMs, startMs: nowMs > title.startMs ? title.startMs : nowMs - lengthMs });
  }
  return (
    <>
      <StripLabel>{`${formatTime(title.startMs)} – ${formatTime(title.endMs)}`}</StripLabel>
      <Strip>
        <Chip label={t('editor.startHere')} onPress={() => moveEdge('start')} />
        <Chip label={t('editor.endHere')} onPress={() => moveEdge('end')} />
        <Chip
          label={t('branding.titles.whole')}
          onPress={() => editTitle(editor, { startMs: 0, endMs: durationMs })}
        />
      </Strip>
    </>
  );
}

function TitleControls({ title, isNew, onAdd }: { title: Title; isNew: boolean; onAdd: () => void }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { session, newGesture } = editor;
  const typing = useRef('');
  const colour = useCallback(
    (color: string | null, group?: string) => editTitle(editor, { color: color ?? undefined }, group),
    [editor],
  );
  return (
    <>
      <Row gap={0} style={styles.top}>
        <View style={styles.fill}>
          <CaptionInput
            session={session}
            label={t('branding.titles.text')}
            hideLabel
            multiline
            numberOfLines={2}
            maxLength={LONGEST_TITLE}
            autoFocus={isNew}
            selectTextOnFocus={isNew}
            value={title.text}
            onFocus={() => (typing.current = newGesture())}
            onChangeText={(text) => editTitle(editor, { text }, typing.current)}
            style={styles.field}
          />
        </View>
        <IconButton icon="add" color="accentBright" label={t('branding.titles.add')} onPress={onAdd} />
        <IconButton
          icon="trash"
          color="dangerText"
          label={t('branding.titles.remove')}
          onPress={() => session.edit((captions) => removeTitle(captions, title.id))}
        />
      </Row>
      <Strip label={t('branding.titles.preset')}>
        {TITLE_PRESET_IDS.map((preset) => (
          <Chip
            key={preset}
            label={t(`kits.titles.${preset}`)}
            selected={preset === title.preset}
            onPress={() => editTitle(editor, { preset })}
          />
        ))}
      </Strip>
      <Swatches value={title.color ?? TITLE_PRESETS[title.preset].color} onChange={colour} />
      <LookSlider
        label={t('branding.size')}
        unit="%"
        min={TITLE_SCALES.least * 100}
        max={TITLE_SCALES.most * 100}
        step={5}
        value={Math.round(title.scale * 100)}
        onChange={(percent, group) => editTitle(editor, { scale: percent / 100 }, group)}
      />
      <Times title={title} />
    </>
  );
}

export function TitlesPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const { project, session, playback, durationMs } = editor;
  const titles = usePart('titles') ?? [];
  const selected = useTitle();
  const kit = useProjectKit(project.id)?.title;
  const [newId, setNewId] = useState<string>();

  function add(preset: Title['preset']) {
    playback.pause();
    const openingMs = keptRanges(session.get().captions.cuts, durationMs)[0]?.startMs ?? 0;
    const nowMs = playback.restingMs.get();
    const title = newTitle(
      {
        preset,
        text: t(`branding.titles.samples.${preset}`),
        startMs: nowMs < openingMs + OPENING_MS ? openingMs : nowMs,
        ...(kit?.preset === preset && kit.color && { color: kit.color }),
      },
      durationMs,
    );
    session.edit((captions) => addTitle(captions, title));
    showTitle(editor, title);
    setNewId(title.id);
  }

  if (!selected) {
    return (
      <>
        <Hint>{t('branding.titles.hint')}</Hint>
        <Row wrap>
          {TITLE_PRESET_IDS.map((preset) => (
            <Chip key={preset} icon="add" label={t(`kits.titles.${preset}`)} onPress={() => add(preset)} />
          ))}
        </Row>
      </>
    );
  }
  const unused = [kit?.preset, ...TITLE_PRESET_IDS].find(
    (id) => id && !titles.some(({ preset }) => preset === id),
  );
  return (
    <>
      <TitleControls
        key={selected.id}
        title={selected}
        isNew={selected.id === newId}
        onAdd={() => add(unused ?? 'headline')}
      />
      <Strip>
        {titles
          .filter((title) => title !== selected)
          .map((title) => (
            <Chip
              key={title.id}
              icon="pencil"
              label={
                splitUnits(title.text.replaceAll('\n', ' ')).slice(0, NAME_LENGTH).join('') ||
                t(`kits.titles.${title.preset}`)
              }
              onPress={() => showTitle(editor, title)}
            />
          ))}
      </Strip>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { alignItems: 'flex-start' },
  field: { paddingVertical: 6 },
});
