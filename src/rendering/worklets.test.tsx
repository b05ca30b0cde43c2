import { ANIMATION_IDS } from '@/captions/animations';
import { phaseAt } from '@/captions/animations/timeline';
import { disposeLayout, drawCaption } from './draw';
import { layoutsAt } from './previewWindow';

/** The captured values that a phone's UI thread could not use. A browser has one thread, and hides them. */
function strangers(value, path, seen = new Set()) {
  if (value === undefined) return [`${path} was captured before it was defined`];
  if (typeof value === 'function' && !value.__workletHash) return [`${path} is not a worklet`];
  if (value === null || seen.has(value) || !['function', 'object'].includes(typeof value)) return [];
  seen.add(value);
  const parts = typeof value === 'function' ? value.__closure : value;
  return Object.entries(parts).flatMap(([name, part]) => strangers(part, `${path}.${name}`, seen));
}

it('draws with worklets alone', () => {
  const seen = new Set();
  expect(strangers({ drawCaption, disposeLayout, layoutsAt, phaseAt }, 'ui', seen)).toEqual([]);
  expect([...seen].filter((each) => 'pose' in each)).toHaveLength(ANIMATION_IDS.length);
});
