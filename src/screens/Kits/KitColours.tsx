import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import tinycolor from 'tinycolor2';
import { AppText, Chip, Dialog, Icon, Row, Tappable } from '@/components';
import { ColourMixer } from '@/components/controls/ColourMixer';
import { colors, sizes } from '@/constants/theme';
import { MOST_COLOURS } from '@/services/kits';

const FIRST_COLOUR = '#e5153b';

/** A kit's colours, which the editor offers before its own. */
export function KitColours({
  colours,
  onChange,
}: {
  colours: string[];
  onChange: (colours: string[]) => void;
}) {
  const { t } = useTranslation();
  const [mixing, setMixing] = useState(false);
  function add(colour: string) {
    onChange([...new Set([...colours, colour])]);
    setMixing(false);
  }
  return (
    <>
      <AppText variant="label" color="textSoft">
        {t('kits.parts.colours')}
      </AppText>
      <Row wrap>
        {colours.map((colour) => (
          <Tappable
            key={colour}
            label={t('kits.removeColour', { colour })}
            onPress={() => onChange(colours.filter((other) => other !== colour))}
            style={[styles.dot, { backgroundColor: colour }]}
          >
            <Icon name="close" size={16} color={tinycolor(colour).isLight() ? 'ground' : 'text'} />
          </Tappable>
        ))}
        {colours.length < MOST_COLOURS && (
          <Chip icon="add" label={t('kits.addColour')} onPress={() => setMixing(true)} />
        )}
      </Row>
      <Dialog visible={mixing} title={t('kits.addColour')} onClose={() => setMixing(false)}>
        <View style={styles.mixer}>
          <ColourMixer value={FIRST_COLOUR} onDone={add} />
        </View>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    borderWidth: 1,
    borderColor: colors.textMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mixer: { height: 260 },
});
