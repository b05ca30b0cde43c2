import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cropTravel, setCropCentre, setFill, setRatio } from '@/captions/edits/shape';
import { centreAt, fitted, frameSize, RATIOS, type Shape } from '@/captions/framing';
import { AppText, Button, Chip, Row, Tappable } from '@/components';
import { colors, radii, space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useEditor, usePart } from '../editor';
import { BackdropControls } from './BackdropControls';
import { Hint, LookSlider, Strip } from './controls';

const OUTLINE = { width: 28, height: 28 };

function Ratios({ shape }: { shape?: Shape }) {
  const { t } = useTranslation();
  const { project, session } = useEditor();
  const { soundOnly } = project.video;
  return (
    <Row gap={space.xs} role="radiogroup" aria-label={t('editor.tools.shape')}>
      {(soundOnly ? RATIOS : [null, ...RATIOS]).map((ratio) => {
        const selected = ratio === (shape?.ratio ?? (soundOnly ? '9:16' : null));
        const label = ratio ?? t('editor.shape.original');
        const frame = frameSize(
          project.video,
          ratio ? { ratio, fill: 'crop', centre: { x: 0.5, y: 0.5 } } : undefined,
        );
        return (
          <Tappable
            key={label}
            role="radio"
            aria-checked={selected}
            label={label}
            onPress={() => session.edit((captions) => setRatio(captions, project.video, ratio))}
            style={[styles.ratio, selected && styles.selected]}
          >
            <View style={styles.room}>
              <View style={[styles.outline, fitted(frame, OUTLINE), !ratio && styles.dashed]} />
            </View>
            <AppText variant="tiny" color={selected ? 'text' : 'textSoft'} numberOfLines={1}>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

function CropSlider({ shape }: { shape: Shape }) {
  const { t } = useTranslation();
  const { project, selection, scope, editInScope, durationMs } = useEditor();
  const one = useStore(scope) === 'one';
  const centre = useStore(selection, (held) =>
    one && held ? centreAt(shape, held.segment.startMs) : shape.centre,
  );
  const travel = cropTravel(project.video, shape.ratio);
  if (!travel) return null;
  const { axis, from, length } = travel;
  return (
    <>
      <LookSlider
        label={t(`editor.position.${axis}`)}
        unit="%"
        min={0}
        max={100}
        value={Math.round(((centre[axis] - from) / length) * 100)}
        onChange={(percent, group) =>
          editInScope(
            (captions, id) =>
              setCropCentre(captions, id, { ...centre, [axis]: from + (length * percent) / 100 }, durationMs),
            group,
          )
        }
      />
      {one && centre !== shape.centre ? (
        <Button
          compact
          variant="plain"
          label={t('editor.shape.reset')}
          onPress={() => editInScope((captions, id) => setCropCentre(captions, id, null, durationMs))}
        />
      ) : (
        <Hint>{t('editor.shape.dragHint')}</Hint>
      )}
    </>
  );
}

export function ShapePanel() {
  const { t } = useTranslation();
  const { project, session } = useEditor();
  const shape = usePart('shape');
  return (
    <>
      <Ratios shape={shape} />
      {project.video.soundOnly ? <BackdropControls /> : !shape && <Hint>{t('editor.shape.hint')}</Hint>}
      {shape && !project.video.soundOnly && (
        <>
          <Strip label={t('editor.shape.fill')}>
            {(['crop', 'blur'] as const).map((fill) => (
              <Chip
                key={fill}
                label={t(`editor.shape.${fill}`)}
                selected={shape.fill === fill}
                onPress={() => session.edit((captions) => setFill(captions, fill))}
              />
            ))}
          </Strip>
          {shape.fill === 'crop' && <CropSlider shape={shape} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ratio: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  room: { ...OUTLINE, alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 2, borderRadius: 4, borderColor: colors.textSoft },
  dashed: { borderStyle: 'dashed' },
});
