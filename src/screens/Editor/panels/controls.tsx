import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { resetLook } from '@/captions/edits/look';
import { AppText, IconButton, Row, Segmented } from '@/components';
import { Slider, type SliderProps } from '@/components/Slider';
import { space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import { useEditor } from '../editor';

/** One line of controls that scrolls sideways under a thumb, and wraps where there is a mouse and room. */
export function Strip({ label, gap, children }: { label?: string; gap?: number; children: ReactNode }) {
  const row = (
    <Row gap={gap} wrap={useWide()} role={label ? 'radiogroup' : undefined} aria-label={label}>
      {children}
    </Row>
  );
  if (useWide()) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {row}
    </ScrollView>
  );
}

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

/** Chooses whether a change is for every caption or the one on show. */
export function ScopeSwitch() {
  const { t } = useTranslation();
  const { scope, selection, session } = useEditor();
  const chosen = useStore(scope);
  const onCaption = useStore(selection, (selected) => selected !== null);
  const ownLookId = useStore(selection, (selected) => selected?.segment.look && selected.segment.id);
  const options = (['all', 'one'] as const).map((value) => ({ value, label: t(`editor.scope.${value}`) }));
  return (
    <>
      <Row>
        <View style={styles.fill}>
          <Segmented
            quiet
            label={t('editor.scope.label')}
            options={options}
            value={chosen}
            onChange={scope.set}
          />
        </View>
        {ownLookId && (
          <IconButton
            filled
            icon="refresh"
            label={t('editor.scope.reset')}
            onPress={() => session.edit((captions) => resetLook(captions, ownLookId))}
          />
        )}
      </Row>
      {chosen === 'one' && !onCaption && (
        <AppText variant="small" color="warning">
          {t('editor.noCaptionHere')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { marginHorizontal: -space.md, flexGrow: 0 },
  stripContent: { paddingHorizontal: space.md },
});
