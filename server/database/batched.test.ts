import { batched } from './batched';

it('runs a lone call at once, and those that arrive meanwhile together', async () => {
  const run = jest.fn(async (items) => items.map((item) => item * 2));
  expect(await Promise.all([1, 2, 3].map(batched(run)))).toEqual([2, 4, 6]);
  expect(run.mock.calls).toEqual([[[1]], [[2, 3]]]);
});

it('fails only the batch that failed', async () => {
  const run = jest.fn(async (items) => items).mockRejectedValueOnce(new Error('lost'));
  const results = await Promise.allSettled([1, 2].map(batched(run)));
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
