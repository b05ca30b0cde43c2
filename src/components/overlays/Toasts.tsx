import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, space, tones } from '@/constants/theme';
import { hideToast, type Toast, toasts } from '@/contexts/overlays';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const KINDS = {
  success: { icon: 'checkmark-circle', tone: tones.success },
  error: { icon: 'alert-circle', tone: tones.danger },
  info: { icon: 'information-circle', tone: tones.accent },
} as const;

const ENTERING = FadeInUp.duration(motion.fadeMs);

function ToastCard({ id, kind, text, action }: Toast) {
  const { t } = useTranslation();
  const { icon, tone } = KINDS[kind];
  const lingers = kind === 'error' || action !== undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => hideToast(id), Math.max(lingers ? 6000 : 3000, text.length * 60));
    return () => clearTimeout(timer);
  }, [id, text, lingers]);

  return (
    <Animated.View entering={ENTERING} role="alert" style={[styles.toast, { borderColor: tone.fill }]}>
      <Icon name={icon} color={tone.text} />
      <AppText variant="smallStrong" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Button
          compact
          variant="plain"
          label={action.label}
          onPress={() => {
            hideToast(id);
            action.onPress();
          }}
        />
      )}
      <IconButton icon="close" color="textMuted" label={t('common.dismiss')} onPress={() => hideToast(id)} />
    </Animated.View>
  );
}

export function Toasts() {
  const { top } = useSafeAreaInsets();
  const wide = useWide();
  return (
    // Below the header, so that Back and Undo stay in reach.
    <View style={[styles.stack, { top: top + 56 }, wide && styles.corner]}>
      {useStore(toasts).map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    gap: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  corner: { left: 'auto', width: 380 },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.panel,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  text: { flex: 1, marginLeft: space.sm },
});
