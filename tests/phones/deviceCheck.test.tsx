import { launch, see, tap, until } from './support/app';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { shareAsync } from 'expo-sharing';

test('Check this device passes but for the encoder, which desktop FFmpeg lacks, and shares its report', async () => {
  await launch();
  await tap('Settings', 'Check this device', 'Start the check');
  await see(/^Checks that failed/);
  await tap('Share');
  await until(() => shareAsync.mock.calls.length);
  const report = readFileSync(fileURLToPath(shareAsync.mock.lastCall[0]), 'utf8');
  expect(report.match(/^FAIL.*\n.*?,/gm)).toEqual(['FAIL Exporting a video\n    No H.264 encoder worked,']);
  expect(report.match(/^ok/gm)).toHaveLength(5);
});
