import { google, workspace } from '../../../tests/support/keyedAccount';
import { memoryWorkspace } from '../../../tests/support/memoryWorkspace';
import { loadNodeSkia } from '../../../tools/skia/nodeRenderer';
import { imageOf } from '../images/generate';
import { illustrationOf } from '../images/illustrate';
import { cachePlan } from '../plan/testing/cachePlan';
import { assetsOf } from './assets';
import { makeAsset } from './jobs';
import { fileNameOf } from './model';

const MADE = { kind: 'voiceover', input: 'Tea', extension: 'wav', content: Uint8Array.of(1), notes: {} };
const REQUEST = { prompt: 'A cup of tea', shape: '1:1' };

test('an asset outlives a restart, and a deleted one leaves no file', async () => {
  const asset = await assetsOf(workspace).add(MADE);
  await workspace.files.write('assets/left-by-a-kill.png', 'x');
  const assets = assetsOf(memoryWorkspace(workspace.disk));
  await assets.records.ready;
  expect([...assets.records.get().items.values()]).toEqual([asset]);
  await assets.remove(asset.id);
  expect(await workspace.files.list('assets')).toEqual([]);
  await expect(assets.open(asset)).rejects.toThrow('fileMissing');
});

test('a full disk is reported, and lists nothing', async () => {
  workspace.disk.full = true;
  await expect(assetsOf(workspace).add(MADE)).rejects.toThrow('storageFull');
  expect(assetsOf(workspace).records.get().items.size).toBe(0);
});

test('a file is named by the first words of its text', async () => {
  const asset = await assetsOf(workspace).add({ ...MADE, input: ` Tea/coffee\n${'now '.repeat(4000)}` });
  expect(asset.input.length).toBeLessThan(200);
  expect(fileNameOf(asset)).toBe('Tea coffee now now now now now.wav');
});

test.each(['image', 'parallax'])('the %s tool does not start on Free', async (kind) => {
  const make = jest.fn();
  await expect(makeAsset(workspace, kind, make)).rejects.toThrow('needsPro');
  expect(make).not.toHaveBeenCalled();
});

describe('on Pro', () => {
  const run = (make) => makeAsset(workspace, 'image', make);
  const reply = (mimeType, data) => ({
    fault: 'replay',
    body: { candidates: [{ content: { parts: [{ inlineData: { mimeType, data } }] } }] },
  });
  beforeEach(() => cachePlan(workspace, { isPro: true }));

  test.each([
    [{ fault: 'zeroQuota' }, 'needsBilling'],
    [{ fault: 'say', text: 'I will not draw that.' }, 'refused'],
    [reply('image/png', 'AAAA'), 'badReply'],
    [reply('image/png', 'A'), 'badReply'],
    [reply('image/svg+xml', btoa('<svg/>')), 'badReply'],
  ])('an image that fails as %j costs one request', async (fault, code) => {
    await google.fail(fault);
    await expect(run(imageOf(REQUEST, await loadNodeSkia()))).rejects.toThrow(code);
    expect(await google.generations()).toHaveLength(1);
  });

  test('a key without billing is not tried on a second image model', async () => {
    await google.offerModels(['gemini-nano-banana-2.1', 'gemini-nano-banana-3']);
    await google.fail({ fault: 'zeroQuota' });
    await expect(run(imageOf(REQUEST, await loadNodeSkia()))).rejects.toThrow('needsBilling');
    expect(await google.generations()).toHaveLength(1);
  });

  test('a drawing that was cut short is not kept', async () => {
    await google.fail({ fault: 'say', text: '<svg><rect/>', finishReason: 'MAX_TOKENS' });
    await expect(run(illustrationOf(REQUEST, jest.fn()))).rejects.toThrow('noDrawing');
  });
});
