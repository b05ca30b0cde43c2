import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Backdrop, DEFAULT_BACKDROP, spreadEvenly } from '@/captions/framing';
import { Chip, Icon, Notice, Tappable } from '@/components';
import { StoredPicture } from '@/components/preview/StoredPicture';
import { colors, radii, sizes } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { describeError } from '@/i18n/i18n';
import { picturesOf } from '@/services/pictures';
import { pickPhoto } from '@/services/sharing';
import { useEditor, usePart } from '../editor';
import { Strip, StripLabel } from './controls';
import { Swatches } from './Swatches';

/** What shows behind the captions of a project that has only sound: photos in turn, or else a colour. */
export function BackdropControls() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { session, playback, durationMs } = useEditor();
  const { color, photos } = usePart('backdrop') ?? DEFAULT_BACKDROP;

  function change(fields: (held: Backdrop) => Partial<Backdrop>, group?: string) {
    const held = session.get().captions.backdrop ?? DEFAULT_BACKDROP;
    session.edit((captions) => ({ ...captions, backdrop: { ...held, ...fields(held) } }), { group });
  }
  const add = useAttempt(async () => {
    const picked = await pickPhoto();
    if (!picked) return;
    const photo = await picturesOf(workspace).add(picked.bytes, 'photo');
    change((held) => ({ photos: spreadEvenly([...held.photos, photo], durationMs) }));
    playback.seek(session.get().captions.backdrop!.photos.at(-1)!.startMs);
  });

  return (
    <>
      <StripLabel>{t('branding.backdrop.title')}</StripLabel>
      {add.error !== undefined && <Notice tone="danger" text={describeError(add.error)} />}
      <Strip>
        <Chip icon="add" label={t('branding.backdrop.add')} disabled={add.busy} onPress={add.run} />
        {photos.map(({ imageId }, index) => (
          <Tappable
            key={`${index} ${imageId}`}
            label={t('branding.backdrop.remove', { n: index + 1 })}
            onPress={() => change((held) => ({ photos: held.photos.filter((_, at) => at !== index) }))}
            style={styles.photo}
          >
            <StoredPicture imageId={imageId} fit="cover" />
            <View style={styles.cross}>
              <Icon name="close" size={14} />
            </View>
          </Tappable>
        ))}
      </Strip>
      {photos.length === 0 && (
        <Swatches
          value={color}
          onChange={(wanted, group) => change(() => ({ color: wanted ?? color }), group)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.control, height: sizes.control, borderRadius: radii.small, overflow: 'hidden' },
  cross: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 1,
    borderRadius: 8,
    backgroundColor: colors.scrim,
  },
});
