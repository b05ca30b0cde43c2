import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Row, Tappable } from '@/components';
import { colors, radii, sizes, space } from '@/constants/theme';
import type { Facing } from '@/services/recording';
import type { Filming } from './useFilming';

export function RecordButton({ filming }: { filming: Filming }) {
  const { t } = useTranslation();
  return (
    <Tappable
      label={t(filming.busy ? 'recording.stop' : 'recording.record')}
      feel="medium"
      disabled={!filming.ready && !filming.busy}
      onPress={filming.busy ? filming.stop : filming.start}
      style={styles.ring}
    >
      <View style={filming.busy ? styles.square : styles.disc} />
    </Tappable>
  );
}

interface CameraRowProps {
  /** Undefined while the camera is off. */
  facing?: Facing;
  onFacing: (facing?: Facing) => void;
  filming: Filming;
  takeCount: number;
  onTakes: () => void;
}

export function CameraRow({ facing, onFacing, filming, takeCount, onTakes }: CameraRowProps) {
  const { t } = useTranslation();
  if (filming.busy) {
    return (
      <Row style={styles.row}>
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label={t('recording.retake')}
          onPress={filming.retake}
        />
      </Row>
    );
  }
  return (
    <Row wrap style={styles.row}>
      {facing ? (
        <>
          <IconButton
            filled
            icon="videocam-off-outline"
            label={t('recording.cameraOff')}
            onPress={() => onFacing(undefined)}
          />
          <IconButton
            filled
            icon="camera-reverse-outline"
            label={t('recording.flip')}
            onPress={() => onFacing(facing === 'front' ? 'back' : 'front')}
          />
        </>
      ) : (
        <Button
          compact
          variant="secondary"
          icon="videocam"
          label={t('recording.cameraOn')}
          onPress={() => onFacing('front')}
        />
      )}
      {takeCount > 0 && (
        <Button
          compact
          variant="secondary"
          icon="albums-outline"
          label={t('recording.takesCount', { n: takeCount })}
          onPress={onTakes}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: space.md },
  ring: {
    width: 64,
    height: 64,
    borderRadius: 32,
    borderWidth: 3,
    borderColor: colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 50, height: 50, borderRadius: 25, backgroundColor: colors.danger },
  square: { width: 28, height: 28, borderRadius: radii.small, backgroundColor: colors.danger },
});
