import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable } from '@/components';
import { colors, glow, radii, sizes, space } from '@/constants/theme';

/** Home's main action. */
export function NewProjectCard({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Tappable
      label={t('home.new.title')}
      accessibilityHint={t('home.new.pitch')}
      feel="medium"
      disabled={busy}
      aria-busy={busy}
      onPress={onPress}
      style={styles.card}
    >
      <LinearGradient
        colors={[colors.accentBright, colors.accent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.fill}
      >
        <View style={styles.plus}>
          {busy ? (
            <ActivityIndicator color={colors.accentBright} aria-hidden />
          ) : (
            <Icon name="add" size={32} color="accentBright" />
          )}
        </View>
        <View style={styles.words}>
          <AppText variant="heading" color="ground">
            {t('home.new.title')}
          </AppText>
          <AppText variant="small" color="ground" maxFontSizeMultiplier={1.3}>
            {t('home.new.pitch')}
          </AppText>
        </View>
      </LinearGradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.large, boxShadow: glow(colors.accent) },
  fill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.gutter,
    borderRadius: radii.large,
  },
  plus: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ground,
  },
  words: { flex: 1 },
});
