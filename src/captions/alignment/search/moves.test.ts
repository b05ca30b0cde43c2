import { withEarnedMoves } from './moves';

const placing = (...words) => words.map(([start, misfit]) => ({ start, end: start + 15, misfit }));

test('a short move needs no better fit', () => {
  const far = placing([430, 1]);
  expect(withEarnedMoves([{ ms: 300 }], placing([400, 0.5]), far)).toEqual(far);
});

test('each run of words moves far from its rough times only if it fits clearly better there', () => {
  const close = placing([400, 0.5], [415, 0.5], [500, 0.2], [600, 0.6], [615, 0.4]);
  const far = placing([10, 0.48], [25, 0.5], [500, 0.2], [900, 0.1], [915, 0.45]);
  const words = close.map(() => ({ ms: 300 }));
  expect(withEarnedMoves(words, close, far).map(({ start }) => start)).toEqual([400, 415, 500, 900, 915]);
});
