import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Segmented } from '@/components';
import { space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { TOOLS, useEditor } from '../editor';
import { BoxPanel } from './BoxPanel';
import { PositionPanel } from './PositionPanel';
import { StylePanel } from './StylePanel';
import { TextPanel } from './TextPanel';
import { TimingPanel } from './TimingPanel';

const PANELS = {
  text: { icon: 'text', Panel: TextPanel },
  timing: { icon: 'time', Panel: TimingPanel },
  style: { icon: 'color-palette', Panel: StylePanel },
  position: { icon: 'move', Panel: PositionPanel },
  box: { icon: 'scan', Panel: BoxPanel },
} as const;

export function ToolBar() {
  const { t } = useTranslation();
  const { tool } = useEditor();
  const options = TOOLS.map((value) => ({
    value,
    icon: PANELS[value].icon,
    label: t(`editor.tools.${value}`),
  }));
  return (
    <View style={styles.bar}>
      <Segmented
        label={t('editor.tools.label')}
        options={options}
        value={useStore(tool)}
        onChange={tool.set}
      />
    </View>
  );
}

export function ToolPanel() {
  const tool = useStore(useEditor().tool);
  const { Panel } = PANELS[tool];
  return (
    <ScrollView
      key={tool}
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Panel />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.sm, paddingVertical: 6 },
  panel: { flex: 1 },
  content: { padding: space.md, paddingBottom: space.sm, gap: space.sm },
});
