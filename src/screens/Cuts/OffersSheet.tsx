import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import {
  type CutOffer,
  findFillers,
  findRepeatedTakes,
  isCut,
  keptRanges,
  outputLength,
  wordsOf,
} from '@/captions/cuts';
import type { Span } from '@/captions/model';
import { padded } from '@/captions/spans';
import { scriptOf } from '@/captions/units';
import { AppText, Button, Icon, IconButton, ProgressBar, Row, Sheet, Tappable } from '@/components';
import { colors, sizes, space } from '@/constants/theme';
import { struck, textStyle } from '@/constants/typography';
import { useAction } from '@/hooks/useAction';
import { useTask } from '@/hooks/useTask';
import { useToast } from '@/hooks/useToast';
import { formatDuration, formatSeconds } from '@/utils/format';
import type { Cutting } from './cutting';
import { Paged } from './Paged';

const FINDERS = { fillers: findFillers, takes: findRepeatedTakes };
/** An offer is heard with this much of what is around it. */
const CONTEXT_MS = 700;

function OfferRow(props: { offer: CutOffer; ticked: boolean; onToggle: () => void; onHear: () => void }) {
  const { t } = useTranslation();
  const { offer, ticked } = props;
  const { before = '', text, after = '' } = offer;
  const time = formatDuration(offer.startMs);
  return (
    <Row gap={0}>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        label={`${text}, ${time}`}
        onPress={props.onToggle}
        style={styles.choice}
      >
        <Icon name={ticked ? 'checkbox' : 'square-outline'} color={ticked ? 'accent' : 'textMuted'} />
        <View style={styles.fill}>
          <AppText variant="caption" color="accentBright">
            {time}
          </AppText>
          <AppText color="textSoft" style={textStyle('small', scriptOf(before + text + after) === 'sinhala')}>
            {before && `${before} `}
            <Text style={[ticked && struck, styles.offered]}>{text}</Text>
            {after && ` ${after}`}
          </AppText>
        </View>
      </Tappable>
      <IconButton icon="play" color="accentBright" label={t('cuts.hear', { time })} onPress={props.onHear} />
    </Row>
  );
}

interface OffersSheetProps {
  cutting: Cutting;
  kind: keyof typeof FINDERS;
  /** Offers that were found elsewhere, as in a take of a script. */
  given?: CutOffer[];
}

/** A list to approve. Nothing is cut until the user says so, and doubtful offers start out unticked. */
export function OffersSheet({
  cutting: { project, session, cutter, playback, open },
  kind,
  given,
}: OffersSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const task = useTask();
  const kept = () => keptRanges(session.get().captions.cuts, project.video.durationMs);
  const [offers] = useState(() => {
    const uncut = <T extends Span>(items: T[]) => items.filter((item) => !isCut(kept(), item));
    return given ? uncut(given) : FINDERS[kind](uncut(wordsOf(session.get().captions)));
  });
  const [ticked, setTicked] = useState(() => offers.filter(({ sure }) => sure));
  const allTicked = ticked.length === offers.length;

  function close() {
    playback.pause();
    open(null);
  }

  const apply = useAction(async () => {
    const beforeMs = outputLength(kept());
    await task.run((controls) => cutter.cut(ticked, controls));
    close();
    toast.success(t('cuts.saved', { seconds: formatSeconds(beforeMs - outputLength(kept())) }));
  });

  const footer = offers.length > 0 && (
    <>
      {task.status && <ProgressBar share={task.status.share} label={t('cuts.cut')} />}
      <Button
        icon="cut"
        label={t('cuts.cutTicked', { n: ticked.length })}
        disabled={!ticked.length}
        busy={apply.busy}
        onPress={apply.run}
      />
    </>
  );

  return (
    <Sheet title={t(`cuts.${kind}.title`)} onClose={close} footer={footer}>
      <Row>
        <AppText variant="small" color="textSoft" style={styles.fill}>
          {t(`cuts.${kind}.${offers.length ? 'hint' : 'none'}`)}
        </AppText>
        {offers.length > 1 && (
          <Button
            compact
            variant="secondary"
            label={t(allTicked ? 'cuts.tickNone' : 'cuts.tickAll')}
            onPress={() => setTicked(allTicked ? [] : offers)}
          />
        )}
      </Row>
      <Paged
        items={offers}
        render={(offer) => (
          <OfferRow
            key={offer.startMs}
            offer={offer}
            ticked={ticked.includes(offer)}
            onToggle={() => setTicked(offers.filter((each) => ticked.includes(each) !== (each === offer)))}
            onHear={() => playback.playSpan(padded([offer], CONTEXT_MS)[0]!, { uncut: true })}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  choice: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  offered: { color: colors.warning },
});
