import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { isStrayTap } from '../strayTap';

export interface SurfaceProps {
  title: string;
  /** Called for the close button, the scrim, Escape and Android's Back. */
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

const ENTERING = FadeInDown.duration(motion.tapMs);

/** The panel of a sheet or dialog, over a scrim. On a wide window a sheet is centred like a dialog. */
export function Surface(props: SurfaceProps & { shape: 'sheet' | 'dialog'; above?: ReactNode }) {
  const { title, onClose, footer, children, shape, above } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const docked = !useWide() && shape === 'sheet';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => isStrayTap('scrim', event) || onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, docked ? styles.low : styles.middle]}>
          <Animated.View
            entering={ENTERING}
            style={[
              styles.panel,
              styles[shape],
              docked && [styles.docked, { paddingBottom: insets.bottom + space.lg }],
            ]}
          >
            {docked && <View style={styles.handle} />}
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
        {above}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  low: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center', paddingHorizontal: space.gutter },
  panel: {
    width: '100%',
    maxHeight: '90%',
    paddingTop: space.md,
    paddingBottom: space.gutter,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  sheet: { maxWidth: 560 },
  dialog: { maxWidth: 400 },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center', backgroundColor: colors.fieldBorder },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, paddingRight: space.sm },
  title: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm, gap: space.md },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md, gap: space.sm },
});
