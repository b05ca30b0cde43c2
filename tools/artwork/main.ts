import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../setup/programs.mjs';
import { colors } from '@/constants/theme';

/** Draws the icon, splash and favicon: a play sign over a caption with one word lit. */
const MARK = `
  <path d="M440 268v236l204-118z" fill="${colors.accent}" stroke="${colors.accent}" stroke-width="72" stroke-linejoin="round"/>
  <rect x="232" y="612" width="188" height="76" rx="38" fill="${colors.text}"/>
  <rect x="452" y="612" width="340" height="76" rx="38" fill="${colors.gold}"/>
  <rect x="322" y="722" width="380" height="76" rx="38" fill="${colors.text}"/>`;

const TILE = `<rect x="12" y="12" width="1000" height="1000" rx="250" fill="${colors.panel}" stroke="${colors.accent}" stroke-width="24"/>`;

const SQUARE = `<rect width="1024" height="1024" fill="${colors.ground}"/>${MARK}`;

const PICTURES = {
  'src/assets/images/icon.png': { size: 1024, body: SQUARE },
  // Android crops an adaptive icon to its middle two thirds.
  'src/assets/images/adaptive-icon.png': {
    size: 1024,
    body: `<g transform="translate(128 128) scale(.75)">${MARK}</g>`,
  },
  'src/assets/images/mark.png': { size: 384, body: TILE + MARK },
  'public/icons/square.png': { size: 512, body: SQUARE },
  'public/icons/tile.png': { size: 512, body: TILE + MARK },
};

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [path, { size, body }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${body}</svg>`,
    );
    await page.screenshot({
      path: join(__dirname, '../..', path),
      omitBackground: true,
    });
  }
  await browser.close();
}

void main();
