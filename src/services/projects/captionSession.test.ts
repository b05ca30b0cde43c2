import fc from 'fast-check';
import { textsOf, threeCaptions, withProject } from './testing/projects';
import { deleteSegment, retypeSegment } from '@/captions/edits';
import { captionsSchema } from '@/captions/model';
import { captionsOf } from '@/captions/testing/captions';
import { snapshot } from '../../../tests/storage/disks';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { MOST_EARLIER } from './earlierCaptions';
import { mergeCaptions } from './mergeCaptions';
import { projectsOf } from './projects';

const retype = (index, text) => (captions) => retypeSegment(captions, captions.segments[index], text, 4000);
const set = (fields) => (captions) => ({ ...captions, ...fields });
const restyle = (fields) => (captions) => ({
  ...captions,
  look: { ...captions.look, style: { ...captions.look.style, ...fields } },
});
const cut = (id, startMs) => ({ id, startMs, endMs: startMs + 100, reason: 'pause' });
const respan = (index, span) => (captions) => ({
  ...captions,
  segments: captions.segments.map((segment, at) => (at === index ? { ...segment, ...span } : segment)),
});

afterEach(() => jest.useRealTimers());

/** Both tabs edit before either has saved. It gives what is stored, once both tabs show it too. */
async function inTwoTabs(first, second) {
  const { openTab, projects, id } = await withProject();
  const tabs = [await openTab(), await openTab()];
  jest.useFakeTimers();
  tabs[0].edit(first);
  tabs[1].edit(second);
  await jest.advanceTimersByTimeAsync(2000);
  const stored = await projects.readCaptions(id);
  for (const tab of tabs) expect([tab.get().captions, tab.isSaved()]).toEqual([stored, true]);
  const earlier = projects.earlier(id);
  return { stored, kept: await Promise.all((await earlier.list()).map(earlier.read)) };
}

describe('two tabs that edit within one autosave', () => {
  test('keep both captions', async () => {
    const { stored, kept } = await inTwoTabs(retype(0, 'ලංකා'), retype(2, 'දෙක තුන'));
    expect([textsOf(stored), kept]).toEqual([['ලංකා', 'phone', 'දෙක තුන'], []]);
  });

  test('keep both words of one caption', async () => {
    const { stored } = await inTwoTabs(retype(0, 'ශ්‍රි ලංකාව'), retype(0, 'ශ්‍රී ලංකාවේ'));
    expect(textsOf(stored)[0]).toBe('ශ්‍රි ලංකාවේ');
  });

  test('keep both cuts, and both parts of the look', async () => {
    const { stored } = await inTwoTabs(
      (captions) => restyle({ color: '#FF0000' })({ ...captions, cuts: [cut('a', 1000)] }),
      (captions) => restyle({ sizePt: 99 })({ ...captions, cuts: [cut('b', 2500)] }),
    );
    expect(stored.cuts.map(({ id }) => id).sort()).toEqual(['a', 'b']);
    expect(stored.look.style).toMatchObject({ color: '#FF0000', sizePt: 99 });
  });

  test('keep a deletion beside an edit, and an edit over its own deletion', async () => {
    const dropTwo = (captions) => ({ ...captions, segments: captions.segments.slice(0, 1) });
    expect(textsOf((await inTwoTabs(dropTwo, retype(2, 'දෙක'))).stored)).toEqual(['ශ්‍රී ලංකාව', 'දෙක']);
  });

  test('share a gap that both captions grew into', async () => {
    const { stored } = await inTwoTabs(respan(0, { endMs: 1400 }), respan(1, { startMs: 1000 }));
    expect([stored.segments[0].endMs, stored.segments[1].startMs]).toEqual([1000, 1000]);
  });

  test('keep the loser among the earlier captions where both typed over one word', async () => {
    const { stored, kept } = await inTwoTabs(retype(1, 'one'), retype(1, 'two'));
    expect([stored, ...kept].map((captions) => textsOf(captions)[1]).sort()).toEqual(['one', 'two']);
  });
});

test('any two edits merge into captions that are whole and in order', () => {
  const index = fc.nat(2);
  const edit = fc.oneof(
    fc.tuple(index, fc.constantFrom('a', 'a b c', 'phone b')).map(([at, text]) => retype(at, text)),
    index.map((at) => (captions) => deleteSegment(captions, captions.segments[at].id)),
    fc.nat(3000).map((ms) => () => captionsOf([['new', ms, ms + 900]])),
    fc.constant(respan(1, { startMs: 900, endMs: 3000 })),
    fc.constant(respan(2, { startMs: 2400 })),
  );
  fc.assert(
    fc.property(edit, edit, (mine, theirs) => {
      const base = threeCaptions();
      const { value } = mergeCaptions(base, mine(base), structuredClone(theirs(base)));
      const times = captionsSchema
        .parse(value)
        .segments.flatMap((each) => [
          each.startMs,
          ...each.words.flatMap((w) => [w.startMs, w.endMs]),
          each.endMs,
        ]);
      expect(times).toEqual([...times].sort((a, b) => a - b));
    }),
  );
});

test("another tab's save leaves the identity of the captions that it did not touch", async () => {
  const { openTab } = await withProject();
  const [here, there] = [await openTab(), await openTab()];
  const before = here.get().captions;
  there.edit(retype(1, 'changed'));
  await there.flush();
  await new Promise(setImmediate);
  const { segments, look } = here.get().captions;
  expect(segments.map((segment, at) => segment === before.segments[at])).toEqual([true, false, true]);
  expect(look).toBe(before.look);
});

test('a kill during steady typing loses less than a second', async () => {
  const { openTab, workspace, id } = await withProject();
  const session = await openTab();
  jest.useFakeTimers();
  const keyMs = 175;
  for (let typed = 1; typed <= 51; typed++) {
    session.edit(retype(1, 'a'.repeat(typed)), { group: 'typing' });
    await jest.advanceTimersByTimeAsync(keyMs);
    const [, text] = textsOf(await projectsOf(memoryWorkspace(snapshot(workspace.disk))).readCaptions(id));
    expect((typed - (text === 'phone' ? 0 : text.length)) * keyMs).toBeLessThan(1000);
  }
});

test('what an edit replaces wholesale is there after a restart, unsaved typing included', async () => {
  const { openTab, workspace, id } = await withProject();
  const session = await openTab();
  session.edit(retype(1, 'typed'));
  const restarted = () => projectsOf(memoryWorkspace(snapshot(workspace.disk))).earlier(id);
  const replace = () => session.edit(set(captionsOf([['new', 0, 900]])), { replaces: 'import' });
  replace();
  await session.flush();
  const [kept, ...others] = await restarted().list();
  expect([kept.reason, textsOf(await restarted().read(kept))[1], others]).toEqual(['import', 'typed', []]);

  for (let n = 0; n < MOST_EARLIER + 2; n++) replace();
  await session.flush();
  expect(await restarted().list()).toHaveLength(MOST_EARLIER);
});
