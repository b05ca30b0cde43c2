import type { TimedWord } from '@/captions/model';
import { energyIn, type Fingerprint, FRAME_MS, product } from './fingerprint';

export interface Clip {
  print: Fingerprint;
  words: TimedWord[];
}

/** A guess that frame n of the audio is frame n + shift of a clip. */
interface Lead {
  clip: Clip;
  shift: number;
  likeness: number;
}

/** Long windows find a clip under noise; short ones then find the scraps between cuts. */
const PASSES = [
  { frames: 100, needed: 0.58 },
  { frames: 30, needed: 0.82 },
];
const SILENT_ENERGY_PER_FRAME = 1;
const GIVE_UP_AFTER = 10;
/** A frame favours a lead over no lead once their correlation passes twice this. */
const HURDLE = 0.15;
const SWITCH_COST = 40;
const HEARD_SHARE = 0.55;

function likeness(audio: Fingerprint, from: number, count: number, clip: Fingerprint, at: number): number {
  const first = Math.max(0, -at);
  const shared = Math.min(count, clip.frames - at) - first;
  if (shared <= 0) return 0;
  const scale = Math.sqrt(energyIn(audio, from, count) * energyIn(clip, at + first, shared));
  return product(audio, from + first, clip, at + first, shared) / (scale + 1);
}

function search(audio: Fingerprint, from: number, count: number, clips: Clip[]): Lead | undefined {
  let best: Lead | undefined;
  for (const clip of clips) {
    for (let at = -count; at < clip.print.frames; at++) {
      const score = likeness(audio, from, count, clip.print, at);
      if (score > (best?.likeness ?? 0)) best = { clip, shift: at - from, likeness: score };
    }
  }
  return best;
}

/** For each frame, the index of the lead that explains it, or -1: the best path, where switching has a cost. */
function assign(audio: Fingerprint, leads: Lead[]): Int16Array {
  const states = leads.length + 1;
  const totals = new Float64Array(states);
  const cameFrom = new Int16Array(audio.frames * states);
  const leader = () => totals.indexOf(Math.max(...totals));
  for (let frame = 0; frame < audio.frames; frame++) {
    const best = leader();
    const switched = totals[best]! - SWITCH_COST;
    for (let state = 0; state < states; state++) {
      cameFrom[frame * states + state] = totals[state]! >= switched ? state : best;
      totals[state] = Math.max(totals[state]!, switched);
      const lead = leads[state - 1];
      if (!lead) continue;
      const { print } = lead.clip;
      const at = frame + lead.shift;
      totals[state]! -= HURDLE * energyIn(audio, frame, 1);
      if (at < 0 || at >= print.frames) continue;
      totals[state]! += product(audio, frame, print, at, 1) - HURDLE * energyIn(print, at, 1);
    }
  }
  const owners = new Int16Array(audio.frames);
  for (let frame = audio.frames - 1, state = leader(); frame >= 0; frame--) {
    owners[frame] = state - 1;
    state = cameFrom[frame * states + state]!;
  }
  return owners;
}

function findLeads(audio: Fingerprint, clips: Clip[]): Lead[] {
  const leads: Lead[] = [];
  for (const [pass, { frames, needed }] of PASSES.entries()) {
    const count = Math.min(frames, audio.frames);
    const owners = assign(audio, leads);
    let misses = 0;
    for (
      let start = 0;
      start < audio.frames && (leads.length || misses < GIVE_UP_AFTER);
      start += count >> 1
    ) {
      const from = Math.min(start, audio.frames - count);
      if (energyIn(audio, from, count) < SILENT_ENERGY_PER_FRAME * count) continue;
      const fit = ({ clip, shift }: Lead) => likeness(audio, from, count, clip.print, from + shift);
      if (leads.some((lead) => fit(lead) >= lead.likeness * 0.85)) continue;
      const owner = leads[owners[from + (count >> 1)]!];
      if (pass > 0 && owner && fit(owner) > 0.5) continue;
      const found = search(audio, from, count, clips);
      if (!found || found.likeness < needed) misses++;
      else if (!leads.some(({ clip, shift }) => clip === found.clip && shift === found.shift))
        leads.push(found);
    }
  }
  return leads;
}

/** The words of known clips that the audio holds, timed within it, however it was spliced. Null for unknown audio. */
export function wordsIn(audio: Fingerprint, clips: Clip[]): TimedWord[] | null {
  if (audio.frames < 5) return null;
  const leads = findLeads(audio, clips);
  if (!leads.length) return null;
  const owners = assign(audio, leads);
  const heard = new Map<TimedWord, number[]>();
  for (const { clip, shift } of leads) {
    // Audio that falls between two frames is shared by two leads, one frame apart.
    const isAkin = leads.map((lead) => lead.clip === clip && Math.abs(lead.shift - shift) <= 1);
    for (const word of clip.words) {
      const from = Math.floor(word.startMs / FRAME_MS) - shift;
      const to = Math.max(from + 1, Math.ceil(word.endMs / FRAME_MS) - shift);
      const owned = owners.subarray(Math.max(0, from), Math.max(0, to)).filter((owner) => isAkin[owner]);
      const shifts = heard.get(word) ?? [];
      const isNew = shifts.every((other) => Math.abs(other - shift) > 2);
      if (isNew && owned.length >= (to - from) * HEARD_SHARE) heard.set(word, [...shifts, shift]);
    }
  }
  const timed = [...heard].flatMap(([{ text, startMs, endMs }, shifts]) =>
    shifts.map((shift) => ({
      text,
      startMs: Math.max(0, startMs - shift * FRAME_MS),
      endMs: endMs - shift * FRAME_MS,
    })),
  );
  return timed.sort((a, b) => a.startMs - b.startMs);
}
