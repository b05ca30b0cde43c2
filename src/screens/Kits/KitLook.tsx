import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { newLogo } from '@/captions/branding';
import { AppText, Button, Card, IconButton, Notice, Row } from '@/components';
import { StylePicker } from '@/components/captions/StylePicker';
import { colors, radii, sizes, space, tint } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useLoaded } from '@/hooks/useLoaded';
import { describeError } from '@/i18n/i18n';
import type { Kit } from '@/services/kits';
import { pickLogoFile, picturesOf } from '@/services/pictures';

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
  const { id, name, style } = kit;
  const options = useMemo(() => [{ id, label: name, style }], [id, name, style]);
  return (
    <Card>
      <View aria-hidden style={styles.shown}>
        <StylePicker options={options} selectedId={id} sample={t('kits.sample')} onSelect={() => undefined} />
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
  shown: { pointerEvents: 'none' },
  plate: {
    width: 72,
    height: sizes.control,
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: tint(colors.textSoft, 0.4),
  },
});
