import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components';
import { space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useWide } from '@/hooks/useWide';
import { useEditor } from '../editor';
import type { Tool } from '../tools';
import { BoxPanel } from './BoxPanel';
import { ColourMixer } from './ColourMixer';
import { CutPanel } from './CutPanel';
import { LanguagesPanel } from './LanguagesPanel';
import { LogoPanel } from './LogoPanel';
import { PositionPanel } from './PositionPanel';
import { ScopeBar, TrialBar } from './ScopeBar';
import { ShapePanel } from './ShapePanel';
import { SoundPanel } from './SoundPanel';
import { StylePanel, StyleTabs } from './style/StylePanel';
import { TextPanel } from './TextPanel';
import { TimingPanel } from './TimingPanel';
import { TitlesPanel } from './TitlesPanel';
import { MorePanel } from './ToolBar';

const PANELS: Record<Tool, ComponentType> = {
  text: TextPanel,
  timing: TimingPanel,
  style: StylePanel,
  position: PositionPanel,
  box: BoxPanel,
  more: MorePanel,
  cut: CutPanel,
  shape: ShapePanel,
  titles: TitlesPanel,
  logo: LogoPanel,
  languages: LanguagesPanel,
  sound: SoundPanel,
};

/** The open tool. Its tabs and the choice of captions stay in view while the rest scrolls. */
export function ToolPanel() {
  const { t } = useTranslation();
  const wide = useWide();
  const editor = useEditor();
  const tool = useStore(editor.tool);
  const section = useStore(editor.styleSection);
  const trial = useStore(editor.trial);
  const colour = useStore(editor.colourChoice);
  const cropped = useStore(
    editor.session,
    ({ captions }) => captions.shape?.fill === 'crop' && !editor.project.video.soundOnly,
  );
  const scoped =
    tool === 'style'
      ? section !== 'saved' && section !== 'emphasis'
      : tool === 'position' || tool === 'box' || (tool === 'shape' && cropped);
  const Panel = PANELS[tool];
  return (
    <View style={styles.fill}>
      {colour && <ColourMixer choice={colour} />}
      <View style={colour ? styles.hidden : styles.fill}>
        {tool === 'style' ? (
          <StyleTabs />
        ) : (
          wide && (
            <View style={styles.head}>
              <SectionTitle>{t(`editor.tools.${tool}`)}</SectionTitle>
            </View>
          )
        )}
        <ScrollView
          key={`${tool} ${section}`}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.content, tool === 'style' && styles.underTabs]}
        >
          <Panel />
        </ScrollView>
        {trial ? <TrialBar {...trial} /> : scoped && <ScopeBar ofLook={tool !== 'shape'} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { paddingHorizontal: space.md, paddingTop: space.lg },
  hidden: { display: 'none' },
  content: { padding: space.md, paddingBottom: space.sm, gap: space.sm },
  underTabs: { paddingTop: space.sm },
});
