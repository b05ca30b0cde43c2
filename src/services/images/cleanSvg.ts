import { Parser } from 'htmlparser2';
import type { Size } from '@/captions/model';
import { AppError } from '@/utils/errors';

export const SVG_SHAPES = ['path', 'rect', 'circle', 'ellipse', 'line', 'polyline', 'polygon'];
export const SVG_HELPERS = ['g', 'defs', 'linearGradient', 'radialGradient', 'stop'];

const ATTRIBUTES = new Set(
  `id d points x y width height rx ry cx cy r x1 y1 x2 y2 fx fy transform opacity fill fill-opacity fill-rule
  stroke stroke-width stroke-opacity stroke-linecap stroke-linejoin offset stop-color stop-opacity
  gradientUnits gradientTransform spreadMethod`.split(/\s+/),
);
/** No quote, bracket, ampersand or backslash: a value can neither end its attribute nor hide a `url(`. */
const PLAIN_VALUE = /^[\w \t\r\n#.,%()+-]*$/;
const OWN_GRADIENT = /^url\(#[\w-]+\)$/;
const MAX_ELEMENTS = 3000;
const MAX_DEPTH = 16;

type Attributes = Record<string, string>;

function isSafe(name: string, value: string): boolean {
  if (!ATTRIBUTES.has(name) || !PLAIN_VALUE.test(value)) return false;
  return !/url/i.test(value) || ((name === 'fill' || name === 'stroke') && OWN_GRADIENT.test(value));
}

function writeAttributes({ style = '', ...given }: Attributes): string {
  const declared = style.split(';').map((rule) => rule.split(':', 2).map((side) => side.trim()));
  const all = new Map(
    [...Object.entries(given), ...declared].map(([name = '', value = '']) => [name, value.trim()]),
  );
  return [...all].map(([name, value]) => (isSafe(name, value) ? ` ${name}="${value}"` : '')).join('');
}

function viewBoxOf({ viewBox = '' }: Attributes, { width, height }: Size): string {
  const numbers = viewBox
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const usable = numbers.length === 4 && numbers.every(Number.isFinite) && numbers[2]! > 0 && numbers[3]! > 0;
  return (usable ? numbers : [0, 0, width, height]).join(' ');
}

/**
 * Writes a model's drawing anew from the shapes and gradients in it. Nothing else is carried over: no script,
 * style sheet, text, entity, link or embedded file, and nothing that repeats itself.
 */
export function cleanSvg(reply: string, size: Size): string {
  let root: Attributes | undefined;
  let body = '';
  let elements = 0;
  let shapes = 0;
  /** For each open element, its closing tag if it was kept. Empty before the drawing and after it. */
  const open: (string | null)[] = [];

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (!open.length) {
          if (name !== 'svg' || root) return;
          root = attributes;
          open.push('');
          return;
        }
        const isShape = SVG_SHAPES.includes(name);
        const fits = open.length < MAX_DEPTH && elements < MAX_ELEMENTS;
        const kept = open[open.length - 1] !== null && fits && (isShape || SVG_HELPERS.includes(name));
        open.push(kept ? `</${name}>` : null);
        if (!kept) return;
        elements++;
        shapes += Number(isShape);
        body += `<${name}${writeAttributes(attributes)}>`;
      },
      onclosetag() {
        body += open.pop() ?? '';
      },
    },
    { xmlMode: true },
  );
  parser.end(reply);
  if (!root || !shapes) throw new AppError('tools.errors.noDrawing');

  const frame = `width="${size.width}" height="${size.height}" viewBox="${viewBoxOf(root, size)}"`;
  const { width, height, x, y, ...inherited } = root;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" ${frame} preserveAspectRatio="xMidYMid slice">` +
    `<g${writeAttributes(inherited)}>${body}</g></svg>`
  );
}
