import { readFileSync, writeFileSync } from 'node:fs';
import { makeVideo } from '../../tests/support/videos';
import { expect } from '../support/app';
import { A_CAPTION, expectSoundExport, test } from '../support/media';

const clip = (options = {}) =>
  makeVideo({ width: 160, height: 160, seconds: 6, args: ['-g', '30'], ...options });

function rewritten(path, change) {
  writeFileSync(path, change(readFileSync(path)));
  return path;
}

/** Gives the browser a hardware encoder: its software one, with a fault. */
const addFaultyHardware = (page, fault, everyEncoder = false) =>
  page.evaluate(
    ([fault, everyEncoder]) => {
      const inSoftware = (config) => ({ ...config, hardwareAcceleration: 'prefer-software' });
      const Real = VideoEncoder;
      window.faults = 0;
      window.VideoEncoder = class extends Real {
        static isConfigSupported = (config) => Real.isConfigSupported(inSoftware(config));
        constructor({ output, error }) {
          const state = { faulty: false, count: 0 };
          super({
            error,
            output: (chunk, metadata) => {
              if (!state.faulty) return output(chunk, metadata);
              window.faults++;
              const { type, timestamp } = chunk;
              if (fault === 'drops frames' && ++state.count % 10) output(chunk, metadata);
              if (fault === 'writes noise')
                output(
                  new EncodedVideoChunk({ type, timestamp, data: new Uint8Array(64).fill(7) }),
                  metadata,
                );
              if (fault === 'stops' && this.state !== 'closed') {
                this.close();
                error(new DOMException('Lost', 'EncodingError'));
              }
            },
          });
          this.fault = state;
        }
        configure(config) {
          this.fault.faulty = everyEncoder || config.hardwareAcceleration === 'prefer-hardware';
          super.configure(inSoftware(config));
        }
      };
    },
    [fault, everyEncoder],
  );

for (const fault of ['stops', 'writes nothing', 'drops frames', 'writes noise']) {
  test(`a hardware encoder that ${fault} gives way to software`, async ({ media, page }) => {
    await addFaultyHardware(page, fault);
    const source = clip();
    expectSoundExport((await media.burnIn(source)).path, source, [160, 160]);
    expect(await page.evaluate('faults')).toBeGreaterThan(0);
  });
}

test('when no encoder works it says so', async ({ media, page }) => {
  await addFaultyHardware(page, 'writes nothing', true);
  await expect(media.burnIn(clip())).rejects.toThrow('media.errors.encodeFailed');
});

for (const [sound, args] of [
  ['copied', []],
  ['encoded', ['-c:a', 'pcm_s16le']],
]) {
  test(`cancelling with ${sound} sound stops at once`, async ({ media }) => {
    const source = clip({ seconds: 12, name: 'clip.mov', args: ['-g', '30', ...args] });
    const { path, shares } = await media.burnIn(source, A_CAPTION, { cancelAt: 0.3 });
    expect(path).toBeNull();
    // At most the frame that each lane has in hand.
    expect(shares.filter((share) => share > 0.3).length).toBeLessThanOrEqual(4);
  });
}

test('a hidden tab, whose timers stand still, does not stall it', async ({ media, page }) => {
  await page.evaluate(() => {
    for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame']) window[name] = () => 0;
  });
  const source = clip({ name: 'clip.mov', args: ['-g', '30', '-c:a', 'pcm_s16le'] });
  expectSoundExport((await media.burnIn(source)).path, source, [160, 160]);
});

test('a full disk is named as the cause', async ({ media, page }) => {
  await page.evaluate(() => {
    const { blob } = Response.prototype;
    // Only a fetched response has an address.
    Response.prototype.blob = function () {
      return this.url ? blob.call(this) : Promise.reject(new TypeError('Failed to fetch'));
    };
  });
  await expect(media.burnIn(clip())).rejects.toThrow('media.errors.noSpace');
});

test('a video that is cut short is never passed off as whole', async ({ media }) => {
  const whole = clip({ background: 'pattern', args: ['-g', '30', '-movflags', '+faststart'] });
  const cut = rewritten(whole, (bytes) => bytes.subarray(0, bytes.length / 2));
  await expect(media.burnIn(cut)).rejects.toThrow('media.errors.damaged');
});

const REFUSED = {
  'an empty file': [() => rewritten(clip({ seconds: 0.1 }), () => ''), 'media.errors.unsupported'],
  text: [
    () => rewritten(clip({ seconds: 0.1 }), () => 'not a video\n'.repeat(99)),
    'media.errors.unsupported',
  ],
  ProRes: [() => clip({ seconds: 0.1, name: 'a.mov', args: ['-c:v', 'prores_ks'] }), /videoCodec.*ProRes/],
  'DTS sound': [
    () => clip({ seconds: 0.2, name: 'a.mkv', args: ['-c:a', 'dca', '-strict', '-2'] }),
    /audioCodec.*DTS/,
  ],
};
for (const [name, [make, cause]] of Object.entries(REFUSED)) {
  test(`${name} is refused with its cause when picked`, async ({ media }) => {
    await expect(media.probe(make())).rejects.toThrow(cause);
  });
}
