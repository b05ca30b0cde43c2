import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, ChipGroup, Icon, IconButton, Row, Sheet, Stepper, Tappable, ToggleRow } from '@/components';
import { colors, glow, radii, space } from '@/constants/theme';
import type { KeptForm } from '@/hooks/useKeptForm';
import { lengthLabel, PROMPTER_SIZE, PROMPTER_SPEED, type PrompterSettings } from '@/services/scripts';
import { clamp } from '@/utils/numbers';
import { RecordButton } from './camera/CameraControls';
import type { Filming } from './camera/useFilming';
import type { Prompter } from './usePrompter';

const COUNTDOWNS = [0, 3, 5, 10];

const stepped = (value: number, direction: number, range: { least: number; most: number; step: number }) =>
  clamp(Number((value + direction * range.step).toFixed(1)), range.least, range.most);

interface ControlsProps {
  prompter: Prompter;
  settings: KeptForm<PrompterSettings>;
  /** Given while the camera is on. */
  filming?: Filming;
  onAdjust: () => void;
}

export function PrompterControls({ prompter, settings, filming, onAdjust }: ControlsProps) {
  const { t } = useTranslation();
  const { speed } = settings.value;
  const paused = prompter.count === null;
  const toggleLabel = t(paused ? 'scripts.prompter.start' : 'common.pause');
  const name = t('scripts.prompter.speed');
  const changeSpeed = (direction: number) =>
    settings.change({ speed: stepped(speed, direction, PROMPTER_SPEED) });
  return (
    <Row style={styles.bar}>
      <Row gap={0} style={styles.speed}>
        <IconButton
          repeats
          icon="remove"
          label={t('common.decrease', { name })}
          onPress={() => changeSpeed(-1)}
        />
        <AppText
          variant="smallStrong"
          center
          aria-live="polite"
          maxFontSizeMultiplier={1.1}
          style={styles.speedText}
        >
          {`${speed.toFixed(1)}×`}
        </AppText>
        <IconButton
          repeats
          icon="add"
          label={t('common.increase', { name })}
          onPress={() => changeSpeed(1)}
        />
      </Row>
      {filming ? (
        <RecordButton filming={filming} />
      ) : (
        <Tappable label={toggleLabel} feel="medium" onPress={prompter.toggle} style={styles.play}>
          <Icon name={paused ? 'play' : 'pause'} size={28} color="ground" />
        </Tappable>
      )}
      <Row style={styles.others}>
        {filming ? (
          <IconButton filled icon={paused ? 'play' : 'pause'} label={toggleLabel} onPress={prompter.toggle} />
        ) : (
          <IconButton
            filled
            icon="play-skip-back"
            label={t('scripts.prompter.restart')}
            onPress={prompter.restart}
          />
        )}
        <IconButton filled icon="options-outline" label={t('scripts.prompter.settings')} onPress={onAdjust} />
      </Row>
    </Row>
  );
}

export function PrompterSettingsSheet({
  settings,
  onClose,
}: Pick<ControlsProps, 'settings'> & { onClose: () => void }) {
  const { t } = useTranslation();
  const { value, change } = settings;
  return (
    <Sheet title={t('scripts.prompter.settings')} onClose={onClose}>
      <Stepper
        label={t('scripts.prompter.size')}
        text={String(value.size)}
        onStep={(direction) => change({ size: stepped(value.size, direction, PROMPTER_SIZE) })}
      />
      <ToggleRow
        label={t('scripts.prompter.mirror')}
        description={t('scripts.prompter.mirrorText')}
        value={value.mirror}
        onChange={(mirror) => change({ mirror })}
      />
      <ChipGroup
        label={t('scripts.prompter.countdown')}
        options={COUNTDOWNS.map((seconds) => ({
          value: seconds,
          label: seconds ? lengthLabel(seconds) : t('scripts.prompter.off'),
        }))}
        value={value.countdownSeconds}
        onChange={(countdownSeconds) => change({ countdownSeconds })}
      />
    </Sheet>
  );
}

const SIDE = 128;

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingHorizontal: space.md },
  speed: { width: SIDE, borderRadius: radii.control, backgroundColor: colors.selected },
  speedText: { flex: 1, fontVariant: ['tabular-nums'] },
  others: { width: SIDE, justifyContent: 'flex-end' },
  play: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: glow(colors.accent),
  },
});
