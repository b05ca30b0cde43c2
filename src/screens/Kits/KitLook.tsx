import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { newLogo } from '@/captions/branding';
import { AppText, Button, Card, IconButton, Notice, Row } from '@/components';
import { StylePreviews } from '@/components/captions/StylePreviews';
import { colors, radii, sizes, space, tint } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useLoaded } from '@/hooks/useLoaded';
import { describeError } from '@/i18n/i18n';
import type { Kit } from '@/services/kits';
import { pickLogoFile, picturesOf } from '@/services/pictures';

const TILE = { width: 232, height: 120 };
const PREVIEW = { width: TILE.width, columns: 1, tile: TILE, across: TILE.width, down: TILE.height };
/** Lighter and darker than most captions and logos, as footage is. */
const FOOTAGE = tint(colors.textSoft, 0.4);

interface KitLookProps {
  kit: Kit;
  onChange: (fields: Partial<Kit>) => void;
}

function KitLogo({ kit: { logo }, onChange }: KitLookProps) {
  const { t } = useTranslation();
  const pictures = picturesOf(useWorkspace());
  const imageId = logo?.imageId ?? '';
  const file = useLoaded(
    useCallback(() => pictures.ready.then(() => pictures.fileOf(imageId)), [pictures, imageId]),
  );
  const pick = useAttempt(async () => {
    const picked = await pickLogoFile();
    if (!picked) return;
    const picture = await pictures.add(picked.bytes, 'logo');
    onChange({ logo: logo ? { ...logo, ...picture } : newLogo(picture) });
  });
  return (
    <>
      <Row>
        {file.value && (
          <View aria-hidden style={styles.plate}>
            <Image source={{ uri: file.value.uri }} resizeMode="contain" style={styles.fill} />
          </View>
        )}
        <Button
          compact
          variant="secondary"
          label={t(logo ? 'kits.changeLogo' : 'kits.addLogo')}
          busy={pick.busy}
          onPress={() => pick.run()}
          style={styles.fill}
        />
        {logo && (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('kits.removeLogo')}
            onPress={() => onChange({ logo: undefined })}
          />
        )}
      </Row>
      {pick.error ? <Notice tone="danger" text={describeError(pick.error)} /> : null}
    </>
  );
}

/** The kit's style and logo. The style is shown here, and changed in the editor, on real footage. */
export function KitLook({ kit, onChange }: KitLookProps) {
  const { t } = useTranslation();
  const shown = useMemo(() => [kit.style], [kit.style]);
  return (
    <Card>
      <View aria-hidden style={[styles.tile, PREVIEW.tile]}>
        <StylePreviews styles={shown} sample={t('kits.sample')} grid={PREVIEW} />
      </View>
      <AppText variant="small" color="textSoft">
        {t('kits.lookHint')}
      </AppText>
      <KitLogo kit={kit} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tile: { alignSelf: 'center', borderRadius: radii.control, overflow: 'hidden', backgroundColor: FOOTAGE },
  plate: {
    width: 72,
    height: sizes.control,
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: FOOTAGE,
  },
});
