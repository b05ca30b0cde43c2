import { StyleSheet, View } from 'react-native';
import { radii, space, tint, type Tone, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from '../controls/Button';
import { Icon, type IconName } from './Icon';
import { Row } from '../layout/Row';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A message that stays in place: a banner, a warning or an error, with what to do about it. */
export function Notice({ text, tone = 'accent', icon, action }: NoticeProps) {
  const { fill, text: color } = tones[tone];
  const alarming = tone === 'danger' || tone === 'warning';
  return (
    <View style={[styles.notice, { backgroundColor: tint(fill, 0.1), borderColor: tint(fill, 0.4) }]}>
      <Row style={styles.message}>
        <Icon name={icon ?? (alarming ? 'alert-circle' : 'information-circle')} size={20} color={color} />
        <AppText
          variant="small"
          role={tone === 'danger' ? 'alert' : undefined}
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          {text}
        </AppText>
      </Row>
      {action && <Button compact variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  text: { flex: 1 },
});
