import fc from 'fast-check';
import { record, redo, startHistory, undo, UNDO_STEPS } from './history';

test('undo walks back through the last 50 steps exactly, and redo forward again', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 70 }), (steps) => {
      const versions = Array.from({ length: steps + 1 }, (_, n) => ({ n }));
      let history = versions
        .slice(1)
        .reduce((held, version) => record(held, version), startHistory(versions[0]));
      const kept = versions.slice(-UNDO_STEPS - 1);
      for (const version of kept.toReversed().slice(1))
        expect((history = undo(history)).present).toBe(version);
      expect(undo(history)).toBe(history);
      for (const version of kept.slice(1)) expect((history = redo(history)).present).toBe(version);
      expect(redo(history)).toBe(history);
    }),
  );
});

test('a gesture is one step, until an undo ends it', () => {
  const dragged = ['b', 'c', 'd'].reduce((held, value) => record(held, value, 'drag'), startHistory('a'));
  expect(dragged.past).toEqual(['a']);
  expect(record(redo(undo(dragged)), 'e', 'drag').past).toEqual(['a', 'd']);
});

test('an edit after an undo drops what was undone, unless it changes nothing', () => {
  const undone = undo(record(startHistory('a'), 'b'));
  expect(record(undone, 'a').future).toEqual(['b']);
  expect(record(undone, 'c').future).toEqual([]);
});
