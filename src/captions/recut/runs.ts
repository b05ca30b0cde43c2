import { AGREEMENT, type Unit } from './shifts';

/** Units that follow each other in both recordings. */
export interface Run {
  units: (Unit & { shift: number; fit: number })[];
  shift: number;
  fit: number;
  loudFrames: number;
}

/** No likeness of one speaker's vowels adds up to this fit. */
const SURE_FIT = 9;
/** A shorter run must agree, beyond chance, this nearly as well as the sure ones beside it. */
const LIKE_NEIGHBOURS = 0.7;

export function runsOf(
  units: readonly Unit[],
  found: readonly { shift: number | null; fit: number }[],
  isLoud: (frame: number) => boolean,
): Run[] {
  const runs: Run[] = [];
  for (const [at, { shift, fit }] of found.entries()) {
    if (shift === null) continue;
    const unit = { ...units[at]!, shift, fit };
    if (found[at - 1]?.shift !== shift) runs.push({ shift, units: [], fit: 0, loudFrames: 0 });
    const run = runs.at(-1)!;
    run.units.push(unit);
    run.fit += fit;
    for (let frame = unit.from; frame < unit.to; frame++) run.loudFrames += Number(isLoud(frame));
  }
  return runs;
}

const beyondChance = ({ fit, loudFrames }: Run) => fit / loudFrames + AGREEMENT - 0.5;

/** Where the run's sound lies in the new recording. The pauses at its ends may have been shortened. */
function placeOf({ units, shift }: Run): Unit {
  const heard = units.filter(({ fit }) => fit > 0);
  return { from: (heard[0]?.from ?? NaN) + shift, to: (heard.at(-1)?.to ?? NaN) + shift };
}

/** One word can sound like another, so a short run counts only in its place between the sure ones. */
export function believable(runs: Run[]): Run[] {
  const sure = runs.filter(({ fit }) => fit >= SURE_FIT);
  let passed = 0;
  return runs.filter((run) => {
    if (run === sure[passed]) return ++passed;
    const [before, after] = [sure[passed - 1], sure[passed]];
    const { from, to } = placeOf(run);
    const [earliest, latest] = [
      before ? placeOf(before).to : -Infinity,
      after ? placeOf(after).from : Infinity,
    ];
    const inPlace = [(from + to) / 2 > earliest, (from + to) / 2 < latest];
    // Where the sure runs have changed places, one of them is all that it can keep to.
    const swapped = earliest > latest;
    const usual = Math.min(...[before, after].flatMap((each) => (each ? beyondChance(each) : [])));
    return (
      (swapped ? inPlace.some(Boolean) : inPlace.every(Boolean)) &&
      beyondChance(run) >= LIKE_NEIGHBOURS * usual
    );
  });
}
