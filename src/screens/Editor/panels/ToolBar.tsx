import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Icon, IconTile, Row, Tappable } from '@/components';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../editor';
import { CAPTION_TOOLS, type Tool, TOOL_ICONS, VIDEO_TOOLS } from '../tools';

interface ToolTabProps {
  /** The tool whose icon and name show. */
  shows: Tool;
  opens?: Tool;
  inRail?: boolean;
}

function ToolTab({ shows, opens = shows, inRail }: ToolTabProps) {
  const { t } = useTranslation();
  const { tool } = useEditor();
  const selected = useStore(tool, (open) => open === shows);
  const color = selected ? 'ground' : 'textSoft';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      label={t(`editor.tools.${opens}`)}
      onPress={() => tool.set(opens)}
      style={[styles.tab, inRail ? styles.inRail : styles.inBar, selected && styles.selected]}
    >
      <Row gap={0}>
        {shows !== opens && <Icon name="chevron-back" size={14} color={color} />}
        <Icon name={TOOL_ICONS[shows]} size={20} color={color} />
      </Row>
      <AppText variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`editor.tools.${shows}`)}
      </AppText>
    </Tappable>
  );
}

/** A phone's tools. The last place leads to the others, and shows the one that is open. */
export function ToolBar() {
  const { t } = useTranslation();
  const other = useStore(useEditor().tool, (open) => VIDEO_TOOLS.find((tool) => tool === open));
  return (
    <View role="radiogroup" aria-label={t('editor.tools.label')} style={styles.bar}>
      {CAPTION_TOOLS.map((tool) => (
        <ToolTab key={tool} shows={tool} />
      ))}
      <ToolTab shows={other ?? 'more'} opens="more" />
    </View>
  );
}

/** Every tool, down the side of a wide window's panel. */
export function ToolRail() {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.rail} showsVerticalScrollIndicator={false}>
      <View role="radiogroup" aria-label={t('editor.tools.label')} style={styles.railContent}>
        {CAPTION_TOOLS.map((tool) => (
          <ToolTab key={tool} inRail shows={tool} />
        ))}
        <View style={styles.rule} />
        {VIDEO_TOOLS.map((tool) => (
          <ToolTab key={tool} inRail shows={tool} />
        ))}
      </View>
    </ScrollView>
  );
}

export function MorePanel() {
  const { t } = useTranslation();
  const { tool } = useEditor();
  return (
    <Row wrap style={styles.cards}>
      {VIDEO_TOOLS.map((name) => (
        <Tappable
          key={name}
          label={t(`editor.tools.${name}`)}
          onPress={() => tool.set(name)}
          style={styles.card}
        >
          <IconTile name={TOOL_ICONS[name]} size={36} />
          <View style={styles.words}>
            <AppText variant="smallStrong">{t(`editor.tools.${name}`)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`editor.more.${name}`)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: space.xs, backgroundColor: colors.field },
  rail: { width: 76, flexGrow: 0, flexShrink: 0, backgroundColor: colors.card },
  railContent: { padding: 6, gap: 2 },
  rule: { height: 1, margin: space.xs, backgroundColor: colors.divider },
  tab: { minHeight: 46, borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
  inBar: { flexGrow: 1, minWidth: sizes.touch, paddingHorizontal: 2 },
  inRail: { minHeight: 52 },
  selected: { backgroundColor: colors.accent },
  cards: { alignItems: 'stretch' },
  card: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
