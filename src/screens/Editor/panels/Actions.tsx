import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Icon, type IconName, Row, Tappable } from '@/components';
import { type ColorName, colors, radii, space } from '@/constants/theme';
import { Strip } from './controls';

/** From this window height, a phone's panel has room for a second row of actions. */
const TALL_WINDOW = 740;
const GAP = 6;

const useGrid = () => useWindowDimensions().height >= TALL_WINDOW;

/** Actions that all show where there is room, and otherwise scroll sideways. */
export function Actions({ children }: { children: ReactNode }) {
  const tiles = (
    <Row wrap={useGrid()} gap={GAP} style={styles.tiles}>
      {children}
    </Row>
  );
  return useGrid() ? tiles : <Strip>{tiles}</Strip>;
}

interface ActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

export function Action({ icon, color = 'accentBright', ...props }: ActionProps) {
  return (
    <Tappable {...props} style={[styles.tile, useGrid() ? styles.inGrid : styles.inStrip]}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="tiny" color="textSoft" center maxFontSizeMultiplier={1.15}>
        {props.label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', flexShrink: 1 },
  tile: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  inGrid: { flexBasis: '22%', flexGrow: 1, maxWidth: '25%', minHeight: 68 },
  inStrip: { minWidth: 72, paddingHorizontal: space.sm },
});
