import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Logo, LOGO_SIZES, newLogo, setLogo } from '@/captions/branding';
import { Button, IconButton, Notice, Row, Tappable } from '@/components';
import { StoredPicture } from '@/components/preview/StoredPicture';
import { colors, radii, sizes, space, tint } from '@/constants/theme';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { describeError } from '@/i18n/i18n';
import { pickLogoFile, picturesOf } from '@/services/pictures';
import { useEditor, usePart } from '../editor';
import { Hint, LookSlider } from './controls';

const CORNERS: Record<Logo['corner'], object> = {
  topLeft: { top: 3, left: 3 },
  topRight: { top: 3, right: 3 },
  bottomLeft: { bottom: 3, left: 3 },
  bottomRight: { bottom: 3, right: 3 },
};

function Corners({ value, onChange }: { value: Logo['corner']; onChange: (corner: Logo['corner']) => void }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('branding.logo.corner')}>
      {(Object.keys(CORNERS) as Logo['corner'][]).map((corner) => (
        <Tappable
          key={corner}
          role="radio"
          aria-checked={corner === value}
          label={t(`branding.logo.corners.${corner}`)}
          onPress={() => onChange(corner)}
          style={[styles.corner, corner === value && styles.chosen]}
        >
          <View style={styles.frame}>
            <View style={[styles.spot, CORNERS[corner]]} />
          </View>
        </Tappable>
      ))}
    </Row>
  );
}

export function LogoPanel() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { session } = useEditor();
  const logo = usePart('logo');

  const change = (fields: Partial<Logo>, group?: string) =>
    session.edit(
      (captions) => (captions.logo ? setLogo(captions, { ...captions.logo, ...fields }) : captions),
      { group },
    );
  const pick = useAttempt(async () => {
    const file = await pickLogoFile();
    if (!file) return;
    const picture = await picturesOf(workspace).add(file.bytes, 'logo');
    session.edit((captions) => setLogo(captions, { ...(captions.logo ?? newLogo(picture)), ...picture }));
  });

  return (
    <>
      {pick.error !== undefined && <Notice tone="danger" text={describeError(pick.error)} />}
      <Row>
        {logo && (
          <View style={styles.thumbnail}>
            <StoredPicture imageId={logo.imageId} fit="contain" />
          </View>
        )}
        <Button
          compact
          variant="secondary"
          icon={logo ? 'swap-horizontal' : 'add'}
          label={t(logo ? 'branding.logo.replace' : 'branding.logo.add')}
          busy={pick.busy}
          onPress={pick.run}
          style={styles.fill}
        />
        {logo && (
          <IconButton
            icon="trash"
            color="dangerText"
            label={t('branding.logo.remove')}
            onPress={() => session.edit((captions) => setLogo(captions, null))}
          />
        )}
      </Row>
      {logo ? (
        <>
          <Corners value={logo.corner} onChange={(corner) => change({ corner })} />
          <LookSlider
            label={t('branding.size')}
            unit="%"
            min={Math.round(LOGO_SIZES.least * 100)}
            max={Math.round(LOGO_SIZES.most * 100)}
            value={Math.round(logo.size * 100)}
            onChange={(percent, group) => change({ size: percent / 100 }, group)}
          />
          <LookSlider
            label={t('editor.colours.opacity')}
            unit="%"
            min={10}
            max={100}
            step={5}
            value={Math.round(logo.opacity * 100)}
            onChange={(percent, group) => change({ opacity: percent / 100 }, group)}
          />
        </>
      ) : (
        <Hint>{t('branding.logo.hint')}</Hint>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  thumbnail: {
    width: 64,
    height: sizes.touch,
    padding: space.xs,
    borderRadius: radii.small,
    backgroundColor: tint(colors.textSoft, 0.3),
  },
  corner: {
    flex: 1,
    height: sizes.touch + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.selected },
  frame: { width: 32, height: 30, borderRadius: 5, borderWidth: 1.5, borderColor: colors.textSoft },
  spot: { position: 'absolute', width: 9, height: 9, borderRadius: 2, backgroundColor: colors.accentBright },
});
