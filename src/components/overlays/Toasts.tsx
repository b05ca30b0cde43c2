import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { colors, motion, radii, space, tones } from '@/constants/theme';
import { hideToast, openLayers, screensInFront, type Toast, toasts } from '@/contexts/overlays';
import { useStore } from '@/hooks/useStore';
import { AppText } from '../display/AppText';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { IconButton } from '../controls/IconButton';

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

/** The toasts, along one edge of whatever holds them. */
export function Toasts({ place }: { place: ViewStyle }) {
  return (
    <View style={[styles.stack, place]}>
      {useStore(toasts).map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </View>
  );
}

/**
 * Toasts over a screen's content, where they cover neither its header nor its main action. Those that it has shown
 * go when it is left; one that is raised as it is left shows on the next.
 */
export function ScreenToasts({ edge }: { edge: 'top' | 'bottom' }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const covered = useStore(openLayers, (ids) => ids.length > 0);
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const showing = useStore(toasts);
  const [shownHere] = useState(() => new Set<number>());

  useEffect(() => {
    if (navigation.isFocused()) for (const { id } of showing) shownHere.add(id);
  }, [navigation, showing, shownHere]);
  useEffect(() => {
    if (!focused) return;
    screensInFront.set(screensInFront.get() + 1);
    return () => {
      shownHere.forEach(hideToast);
      screensInFront.set(screensInFront.get() - 1);
    };
  }, [focused, shownHere]);

  return focused && !covered ? <Toasts place={{ [typing ? 'top' : edge]: space.sm }} /> : null;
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
