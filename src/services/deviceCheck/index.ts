import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { GoogleClient } from '@/api/google/client';
import sampleVideo from '@/assets/sample/sample.mp4';
import sampleWords from '@/assets/sample/sample.words.json';
import { ALL_FONTS } from '@/captions/styles/fonts';
import { graphics } from '@/rendering/graphics';
import { discardScratch } from '../exports';
import { fontsOf } from '../fonts/fonts';
import { googleOf } from '../google/google';
import { media } from '../media/engine';
import { bundledFile } from '../projects/bundledFile';
import type { Workspace } from '../workspace/workspace';
import { checkDevice, DEVICE_CHECKS } from './device';
import { GOOGLE_CHECKS } from './google';
import { resultText, runChecks } from './runChecks';
import type { CheckId, Result } from './types';

export type { CheckId, Result };

export const checkIds = (withGoogle: boolean): CheckId[] =>
  [...DEVICE_CHECKS, ...(withGoogle ? GOOGLE_CHECKS : [])].map(({ id }) => id);

interface Options {
  withGoogle: boolean;
  signal: AbortSignal;
  onResult: (result: Result) => void;
}

/** Puts the bundled sample through this device's own engines. It reads nothing of the user's but the key. */
export async function runDeviceCheck(workspace: Workspace, options: Options): Promise<void> {
  const sample = { file: await bundledFile(sampleVideo), words: sampleWords };
  const renderer = () => fontsOf(workspace).rendererWith(ALL_FONTS.map(({ id }) => id));
  await checkDevice({ media, sample, renderer, storage: workspace, discard: discardScratch }, options);
  if (!options.withGoogle) return;

  await googleOf(workspace).ready;
  const own = googleOf(workspace).client();
  const client: GoogleClient = {
    ...own,
    generate: (use, request, more) => own.generate(use, request, { ...more, signal: options.signal }),
  };
  await runChecks(GOOGLE_CHECKS, { client, media, graphics, sample, newId: workspace.newId }, options);
}

function deviceName(): string {
  if (Platform.OS === 'web') return navigator.userAgent;
  if (Platform.OS !== 'android') return `${Platform.OS} ${Platform.Version}`;
  const { Release, Manufacturer, Model } = Platform.constants;
  return `Android ${Release}, ${Manufacturer} ${Model}`;
}

export const reportOf = (results: readonly Result[]): string =>
  [
    `Caption Studio ${Constants.expoConfig?.version ?? ''}`,
    deviceName(),
    new Date().toISOString(),
    '',
    ...results.map(resultText),
    '',
  ].join('\n');
