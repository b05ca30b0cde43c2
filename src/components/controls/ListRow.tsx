import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone } from '@/constants/theme';
import { AppText } from '../display/AppText';
import { Icon, type IconName, IconTile } from '../display/Icon';
import { Tappable } from './Tappable';

interface ListRowProps {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the chevron. It may be a control only where the row has no `onPress`. */
  trailing?: ReactNode;
}

/** A row of a menu or of Settings: icon tile, label and description. */
export function ListRow({ icon, label, description, tone, onPress, trailing }: ListRowProps) {
  const content = (
    <>
      <IconTile name={icon} tone={tone} />
      <View style={styles.words}>
        <AppText variant="bodyStrong" numberOfLines={3} color={tone === 'danger' ? 'dangerText' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="small" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable label={label} accessibilityHint={description} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.control },
  words: { flex: 1 },
});
