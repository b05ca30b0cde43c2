import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/theme';
import { AppText } from '../display/AppText';
import { IconButton } from '../controls/IconButton';
import { ScreenToasts } from '../overlays/Toasts';

interface ScreenProps {
  /** Without one there is no header. */
  title?: string;
  /** Controls at the header's far end. */
  actions?: ReactNode;
  /** Pinned below the content: the main action. */
  footer?: ReactNode;
  /**
   * `scroll` pads the content and keeps the focused field above the keyboard. `fill` is for a screen with its
   * own list or layout: it gets the bare space, which shrinks when the keyboard opens.
   */
  layout?: 'scroll' | 'fill';
  /** Uses more of a desktop window, or all of it. */
  wide?: boolean | 'full';
  /** The edge of the content that has no controls for a toast to cover. */
  toasts?: 'top' | 'bottom';
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  footer,
  layout = 'scroll',
  wide,
  toasts = 'bottom',
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBack = !inTabs && navigation.canGoBack();
  const column = [styles.column, wide !== 'full' && { maxWidth: wide ? sizes.wideColumn : sizes.column }];
  const edges = {
    paddingTop: insets.top,
    paddingBottom: inTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View role="main" style={[styles.screen, edges]}>
      {title !== undefined && (
        <View style={[column, styles.header, hasBack && styles.headerWithBack]}>
          {hasBack && (
            <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
          )}
          <AppText
            role="heading"
            aria-level={1}
            variant={hasBack ? 'subheading' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {title}
          </AppText>
          {actions}
        </View>
      )}
      <View style={styles.fill}>
        {layout === 'scroll' ? (
          <KeyboardAwareScrollView
            bottomOffset={space.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView behavior="padding" style={[column, styles.fill]}>
            {children}
          </KeyboardAvoidingView>
        )}
        <ScreenToasts edge={toasts} />
      </View>
      {footer ? (
        <View style={title !== undefined && styles.ruled}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

/** The padding and spacing of a screen's content, for lists that scroll by themselves. */
export const screenContent = {
  flexGrow: 1,
  paddingHorizontal: space.gutter,
  paddingTop: space.sm,
  paddingBottom: space.xl,
  gap: space.lg,
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.md,
  },
  headerWithBack: { paddingLeft: space.xs },
  content: screenContent,
  ruled: { borderTopWidth: 1, borderColor: colors.cardBorder },
  footer: {
    maxWidth: sizes.column,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
});
