import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Row } from '@/components';
import { Slider, type SliderProps } from '@/components/controls/Slider';
import { space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { useEditor } from '../editor';

interface StripProps {
  /** Given, the strip is one choice of several. */
  label?: string;
  gap?: number;
  /** Scrolls this far along, to keep the chosen control in view. */
  showShare?: number;
  children: ReactNode;
}

/** One line of controls that scrolls sideways under a thumb, and wraps where there is a mouse and room. */
export function Strip({ label, gap, showShare, children }: StripProps) {
  const wide = useWide();
  const strip = useRef<ScrollView>(null);
  const [[own, content], setWidths] = useState<[number, number]>([0, 0]);
  useEffect(() => {
    if (showShare !== undefined && content > own)
      strip.current?.scrollTo({ x: showShare * (content - own), animated: false });
  }, [showShare, own, content]);

  const row = (
    <Row gap={gap} wrap={wide} role={label ? 'radiogroup' : undefined} aria-label={label}>
      {children}
    </Row>
  );
  if (wide) return row;
  const measured = showShare !== undefined;
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={
        measured ? ({ nativeEvent: { layout } }) => setWidths(([, held]) => [layout.width, held]) : undefined
      }
      onContentSizeChange={measured ? (width) => setWidths(([held]) => [held, width]) : undefined}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {row}
    </ScrollView>
  );
}

export const Hint = ({ children }: { children: string }) => (
  <AppText variant="caption" color="textMuted">
    {children}
  </AppText>
);

/** Names the controls that follow it in a strip. */
export const StripLabel = ({ children }: { children: string }) => (
  <AppText variant="label" color="textSoft" aria-hidden>
    {children}
  </AppText>
);

/** A slider whose every drag is one undo step. */
export function LookSlider({
  onChange,
  ...props
}: Omit<SliderProps, 'onChange' | 'onStart'> & { onChange: (value: number, group: string) => void }) {
  const { newGesture } = useEditor();
  const group = useRef('');
  return (
    <Slider
      {...props}
      onStart={() => (group.current = newGesture())}
      onChange={(value) => onChange(value, group.current)}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md, flexGrow: 0 },
  stripContent: { paddingHorizontal: space.md },
});
