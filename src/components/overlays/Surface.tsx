import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { AppText } from '../display/AppText';
import { IconButton } from '../controls/IconButton';
import { isStrayTap } from '../controls/strayTap';
import { Cover } from './Cover';
import { useDragToClose } from './useDragToClose';

export interface SurfaceProps {
  title: string;
  /** Called for the close button, the scrim, a pull downwards, Escape and Android's Back. */
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface Placing {
  shape: 'sheet' | 'dialog';
  /** Drawn over the panel. */
  above?: ReactNode;
  /** Another sheet or dialog is open over this one. */
  covered?: boolean;
}

const ENTERING = FadeInDown.duration(motion.tapMs);

/** The panel of a sheet or dialog, over a scrim. On a wide window a sheet is centred like a dialog. */
export function Surface(props: SurfaceProps & Placing) {
  const { title, onClose, footer, children, shape, above, covered } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const docked = !useWide() && shape === 'sheet';
  const drag = useDragToClose(onClose, docked);
  return (
    <Cover title={title} covered={covered} onClose={onClose}>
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
              drag.style,
            ]}
          >
            <GestureDetector gesture={drag.gesture}>
              <View collapsable={false} style={styles.top}>
                {docked && <View style={styles.handle} />}
                <View style={styles.header}>
                  <AppText
                    role="heading"
                    aria-level={2}
                    variant="heading"
                    numberOfLines={3}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
        {above}
      </GestureHandlerRootView>
    </Cover>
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
    paddingBottom: space.gutter,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  sheet: { maxWidth: 560 },
  dialog: { maxWidth: 400 },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  top: { paddingTop: space.md },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center', backgroundColor: colors.fieldBorder },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: { flex: 1, marginVertical: space.sm },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm, gap: space.md },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md, gap: space.sm },
});
