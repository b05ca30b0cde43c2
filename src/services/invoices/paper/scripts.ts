import { splitUnits } from '@/captions/units';
import { kindOf, type UnitKind } from '@/rendering/runs';

export type SpareKind = Extract<UnitKind, 'emoji' | 'tamil'>;

/** Cuts text where its script changes. A joiner stays with the letters or emoji that it joins. */
export function splitScripts(text: string): { kind: UnitKind; text: string }[] {
  const runs: { kind: UnitKind; text: string }[] = [];
  for (const unit of splitUnits(text)) {
    const [last, kind] = [runs.at(-1), kindOf(unit)];
    if (last?.kind === kind) last.text += unit;
    else runs.push({ kind, text: unit });
  }
  return runs;
}

export function spareKindsIn(text: string): SpareKind[] {
  const kinds = new Set(splitUnits(text).map(kindOf));
  return (['emoji', 'tamil'] as const).filter((kind) => kinds.has(kind));
}
