import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scriptOf } from '@/captions/units';
import { AppText, Card, Icon, IconButton, Tappable } from '@/components';
import { StoredPicture } from '@/components/preview/StoredPicture';
import { colors, radii, space } from '@/constants/theme';
import { textStyle } from '@/constants/typography';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { picturesOf } from '@/services/pictures';
import { pickPhoto } from '@/services/sharing';
import type { Beat, Photo } from '@/services/voiceover';

export interface ListedBeat extends Beat {
  name: string;
  /** What the script suggests to show. */
  shot?: string;
}

interface BeatRowProps {
  beat: ListedBeat;
  /** The photo that would show here if the beat had none. */
  carried?: Photo;
  onChange: (photo: Photo | undefined) => void;
}

export function BeatRow({ beat: { name, text, shot, photo }, carried, onChange }: BeatRowProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const pick = useAction(async () => {
    const picked = await pickPhoto();
    if (picked) onChange(await picturesOf(workspace).add(picked.bytes, 'photo'));
  });
  const shown = photo ?? carried;
  return (
    <Card style={styles.card}>
      <Tappable
        label={t('makeVideo.pick', { name })}
        aria-busy={pick.busy}
        onPress={pick.run}
        style={styles.slot}
      >
        {shown && (
          <View style={[StyleSheet.absoluteFill, !photo && styles.carried]}>
            <StoredPicture imageId={shown.imageId} fit="cover" />
          </View>
        )}
        {!photo && <Icon name="add" size={28} color="accentBright" />}
      </Tappable>
      <View style={styles.words}>
        <AppText variant="caption" color="accentBright">
          {name}
        </AppText>
        <AppText numberOfLines={3} style={textStyle('small', scriptOf(text) === 'sinhala')}>
          {text}
        </AppText>
        {shot ? (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {shot}
          </AppText>
        ) : null}
      </View>
      {photo && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('makeVideo.remove', { name })}
          onPress={() => onChange(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  slot: {
    width: 63,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.field,
  },
  carried: { opacity: 0.3 },
  words: { flex: 1, gap: space.xs },
});
