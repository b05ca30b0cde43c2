/**
 * Puts every caption and invoice font into `src/assets/fonts/generated` as `ID.ttf`, with their licences in `licences.json`.
 * Several families are published only as WOFF2, which Skia on Android cannot read. Quick when nothing changed.
 */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const here = dirname(fileURLToPath(import.meta.url));
const folder = join(here, '../../src/assets/fonts/generated');

const expo = (name, weight, file) => ({
  package: `@expo-google-fonts/${name}`,
  font: `${weight}/${file}_${weight}.ttf`,
  licence: 'LICENSE_FONT',
});
const fontsource = (name, weight, script = 'sinhala') => ({
  package: `@fontsource/${name}`,
  font: `files/${name}-${script}-${weight}-normal.woff2`,
  licence: 'LICENSE',
});

const SOURCES = {
  'noto-sans-sinhala': expo('noto-sans-sinhala', '800ExtraBold', 'NotoSansSinhala'),
  yaldevi: { ...fontsource('yaldevi', 700), mend: true },
  'gemunu-libre': { ...fontsource('gemunu-libre', 600), mend: true },
  'abhaya-libre': expo('abhaya-libre', '800ExtraBold', 'AbhayaLibre'),
  'noto-serif-sinhala': fontsource('noto-serif-sinhala', 900),
  'stick-no-bills': { ...fontsource('stick-no-bills', 800), mend: true },
  poppins: expo('poppins', '700Bold', 'Poppins'),
  montserrat: expo('montserrat', '800ExtraBold', 'Montserrat'),
  inter: expo('inter', '700Bold', 'Inter'),
  anton: expo('anton', '400Regular', 'Anton'),
  fredoka: expo('fredoka', '600SemiBold', 'Fredoka'),
  bangers: expo('bangers', '400Regular', 'Bangers'),
  'dm-serif-display': expo('dm-serif-display', '400Regular', 'DMSerifDisplay'),
  'courier-prime': expo('courier-prime', '700Bold', 'CourierPrime'),
  'noto-sans-tamil': fontsource('noto-sans-tamil', 700, 'tamil'),
  catamaran: fontsource('catamaran', 900, 'tamil'),
  'baloo-thambi': fontsource('baloo-thambi-2', 700, 'tamil'),
  'noto-serif-tamil': fontsource('noto-serif-tamil', 800, 'tamil'),
  symbols: {
    package: 'dejavu-fonts-ttf',
    font: 'ttf/DejaVuSans-Bold.ttf',
    licence: 'LICENSE',
    only: [0x2010, 0x2bff],
  },
  brackets: { ...expo('noto-sans-yi', '400Regular', 'NotoSansYi'), only: [0x3001, 0x301b] },
  'invoice-tamil': fontsource('noto-sans-tamil', 500, 'tamil'),
  'invoice-regular': fontsource('inter', 400, 'latin'),
  'invoice-strong': fontsource('inter', 600, 'latin'),
  twemoji: { package: 'twemoji-colr-font', font: 'twemoji.woff2', licence: 'LICENSE' },
};

const inPackage = (source, file) => join(here, '../../node_modules', source.package, file);

/** Test workers and the bundler may run this at once, so no reader must see half a file. */
function write(name, content) {
  const partial = join(folder, `${name}.${process.pid}.partial`);
  writeFileSync(partial, content);
  renameSync(partial, join(folder, name));
}

async function fontOf(source) {
  const file = readFileSync(inPackage(source, source.font));
  if (source.only) {
    const [first, last] = source.only;
    const characters = Array.from({ length: last - first + 1 }, (_, step) =>
      String.fromCharCode(first + step),
    );
    return require('subset-font')(file, ` ${characters.join('')}`, { targetFormat: 'sfnt' });
  }
  const font = source.font.endsWith('.woff2') ? await require('wawoff2/decompress')(file) : file;
  return source.mend ? (await import('./mendVirama.mjs')).mendVirama(font) : font;
}

const versions = Object.values(SOURCES).map((source) => require(inPackage(source, 'package.json')).version);
const stamp = createHash('sha256')
  .update(JSON.stringify([SOURCES, versions]))
  .digest('hex');
const stampFile = join(folder, 'stamp');

if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== stamp) {
  mkdirSync(folder, { recursive: true });
  const licences = {};
  for (const [id, source] of Object.entries(SOURCES)) {
    write(`${id}.ttf`, await fontOf(source));
    licences[id] = readFileSync(inPackage(source, source.licence), 'utf8');
  }
  write('licences.json', JSON.stringify(licences));
  write('stamp', stamp);
}
