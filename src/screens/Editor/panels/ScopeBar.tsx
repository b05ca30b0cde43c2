import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resetLook } from '@/captions/edits/look';
import type { CaptionStyle } from '@/captions/styles/schema';
import { AppText, Button, IconButton, Row, Tappable } from '@/components';
import { colors, radii, sizes, space, tint } from '@/constants/theme';
import { usePlan } from '@/hooks/usePlan';
import { useStore } from '@/hooks/useStore';
import { useEditor } from '../editor';

/** Chooses whether a change is for every caption or the one on show. */
export function ScopeBar({ ofLook }: { ofLook: boolean }) {
  const { t } = useTranslation();
  const { scope, selection, editSelected } = useEditor();
  const chosen = useStore(scope);
  const nothingOnShow = useStore(selection, (selected) => chosen === 'one' && selected === null);
  const ownLook = useStore(selection, (selected) => ofLook && selected?.segment.look !== undefined);
  const note = nothingOnShow
    ? t('editor.noCaptionHere')
    : ownLook && chosen === 'all' && t('editor.scope.own');
  return (
    <View style={styles.bar}>
      {note && (
        <AppText variant="caption" color={nothingOnShow ? 'warning' : 'textSoft'} center style={styles.note}>
          {note}
        </AppText>
      )}
      <Row gap={0}>
        <Row gap={0} role="radiogroup" aria-label={t('editor.scope.label')} style={styles.fill}>
          <View style={styles.trough} />
          {(['all', 'one'] as const).map((value) => (
            <Tappable
              key={value}
              role="radio"
              aria-checked={value === chosen}
              label={t(`editor.scope.${value}`)}
              onPress={() => scope.set(value)}
              style={styles.option}
            >
              <View style={[styles.pill, value === chosen && styles.chosen]}>
                <AppText
                  variant="label"
                  color={value === chosen ? 'text' : 'textSoft'}
                  maxFontSizeMultiplier={1.3}
                >
                  {t(`editor.scope.${value}`)}
                </AppText>
              </View>
            </Tappable>
          ))}
        </Row>
        {ownLook && (
          <IconButton
            icon="refresh"
            color="violetText"
            label={t('editor.scope.reset')}
            onPress={() => editSelected((captions, { segment }) => resetLook(captions, segment.id))}
          />
        )}
      </Row>
    </View>
  );
}

/** Shows while a Free user sees a Pro style on their video. Buying Pro keeps the style. */
export function TrialBar({ name, style }: { name: string; style: CaptionStyle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trial, changeLook } = useEditor();
  const { isPro } = usePlan();
  useEffect(() => {
    if (isPro) changeLook('style', () => style);
  }, [isPro, changeLook, style]);
  return (
    <Row gap={space.xs} style={styles.trial}>
      <AppText
        role="status"
        variant="label"
        color="gold"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.fill}
      >
        {t('editor.trial.showing', { name })}
      </AppText>
      <Button
        compact
        variant="pro"
        label={t('editor.trial.unlock')}
        onPress={() => navigation.navigate('Paywall', { reason: 'editor.style.needsPro' })}
      />
      <IconButton
        icon="close"
        color="textSoft"
        label={t('editor.trial.stop')}
        onPress={() => trial.set(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingHorizontal: space.md, borderTopWidth: 1, borderColor: colors.cardBorder },
  note: { marginTop: space.xs },
  trough: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 6,
    bottom: 6,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  option: { flex: 1, minHeight: sizes.touch, paddingVertical: 6 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.fieldBorder, backgroundColor: colors.selected },
  trial: { paddingLeft: space.md, paddingVertical: space.xs, backgroundColor: tint(colors.gold, 0.1) },
});
