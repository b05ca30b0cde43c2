// Makes the sample project's video and word times: `npx tsx tools/sample/main.mjs`.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import speech from '../../tests/support/speech.ts';
import { findChromium } from '../setup/programs.mjs';

const SECONDS = 17;

const frond = (angle) =>
  `<path transform="rotate(${angle})" d="M0 0Q130-110 290 10Q140-40 0 0" fill="#10232B" stroke="#10232B" stroke-width="14" stroke-linejoin="round"/>`;
const palm = (x, y, scale) => `<g transform="translate(${x} ${y}) scale(${scale})">
  <path d="M0 0Q70 420 20 900" fill="none" stroke="#10232B" stroke-width="30"/>
  ${[-55, -15, 30].map(frond).join('')}<g transform="scale(-1 1)">${[-60, -20, 25].map(frond).join('')}</g></g>`;
const glint = (row) =>
  `<rect x="${380 + row * 16}" y="${1075 + row * 44}" width="${320 - row * 32}" height="12" rx="6" fill="#FFE3A3" opacity="${0.8 - row * 0.1}"/>`;

/** A shore at sunset, bright above and dark below, so that every style is seen against both. */
const SCENE = `<svg style="display:block" viewBox="0 0 1080 1920">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3B2A78"/><stop offset=".55" stop-color="#E4607B"/><stop offset="1" stop-color="#FFC069"/></linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#2C8C99"/><stop offset="1" stop-color="#0F3646"/></linearGradient>
  <rect width="1080" height="1060" fill="url(#sky)"/>
  <circle cx="540" cy="960" r="270" fill="#FFE3A3" opacity=".25"/><circle cx="540" cy="960" r="190" fill="#FFE9B8"/>
  <path d="M700 1050q90-120 190-70t190-60v130z" fill="#6A3F74"/>
  <rect y="1050" width="1080" height="870" fill="url(#sea)"/>
  ${[0, 1, 2, 3, 4, 5, 6].map(glint).join('')}
  <path d="M0 1640q330-70 620 40t460 30v210H0z" fill="#10232B"/>
  ${palm(150, 560, 1.25)}<g transform="translate(1080) scale(-1 1)">${palm(110, 900, 0.95)}</g>
</svg>`;

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 2160, height: 3840 } });
await page.setContent(`<body style="margin:0">${SCENE}`);
const picture = await page.screenshot();
await browser.close();

const { wavPath, words } = speech.makeSpeech({ language: 'mixed', seconds: SECONDS + 5 });
const spoken = words.slice(
  0,
  words.findLastIndex(({ text, endMs }) => text.endsWith('.') && endMs < SECONDS * 1000) + 1,
);
const speechSeconds = spoken.at(-1).endMs / 1000;
const frames = Math.round((speechSeconds + 0.8) * 30);

execFileSync(
  'ffmpeg',
  [
    ...['-v', 'error', '-y', '-f', 'png_pipe', '-i', '-', '-t', String(speechSeconds), '-i', wavPath],
    ...[
      '-vf',
      `zoompan=z='1+0.12*on/${frames}':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2':d=${frames}:s=720x1280:fps=30,scale=out_color_matrix=bt709,format=yuv420p`,
    ],
    ...['-c:v', 'libx264', '-preset', 'slow', '-crf', '27', '-g', '60'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-af', 'apad', '-t', String(frames / 30), '-c:a', 'aac', '-ar', '44100', '-b:a', '48k'],
    ...['-movflags', '+faststart', 'src/assets/sample/sample.mp4'],
  ],
  { input: picture },
);
writeFileSync('src/assets/sample/sample.words.json', `${JSON.stringify(spoken, null, 2)}\n`);
