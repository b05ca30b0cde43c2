import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { cleanSvg } from './cleanSvg';

const SIZE = { width: 100, height: 200 };
const RECT = '<rect width="5" height="5"></rect>';
const bodyOf = (reply) => /slice"><g>(.*)<\/g><\/svg>$/s.exec(cleanSvg(reply, SIZE))[1];

test('keeps shapes, gradients and styles, and fits the drawing to the size', () => {
  const reply = `Sure!\n<svg width="9" viewBox="0,0,10,20" fill="none"><linearGradient id="a"><stop offset="50%"/></linearGradient>
    <path d="M0 0l1-2.5e1z" fill="red" style="fill: url(#a); stroke:rgb(1, 2, 3)"/></svg> Enjoy <b>it</b>`;
  expect(cleanSvg(reply, SIZE)).toBe(
    '<svg xmlns="http://www.w3.org/2000/svg" width="100" height="200" viewBox="0 0 10 20" preserveAspectRatio="xMidYMid slice">' +
      '<g fill="none"><linearGradient id="a"><stop offset="50%"></stop></linearGradient>' +
      '<path d="M0 0l1-2.5e1z" fill="url(#a)" stroke="rgb(1, 2, 3)"></path></g></svg>',
  );
});

test.each([
  '<script>run()</script>',
  '<style>@import "other.css"</style>',
  '<image href="other.png"/>',
  '<use href="#self" id="self"/>',
  '<foreignObject><rect/></foreignObject>',
  '<a href="other.html"><circle r="1"/></a>',
  '<text>&secret;</text>',
  '<svg><rect/></svg>',
])('drops %s', (element) => expect(bodyOf(`<svg>${element}${RECT}</svg>`)).toBe(RECT));

test.each([
  'onload="run()"',
  'href="other.svg"',
  'fill="url(other.svg#a)"',
  'fill="&#117;rl(other.svg)"',
  'style="fill: URL(other.svg)"',
  'style="fill: \\75rl(other.svg)"',
  `fill='red" onload="run()'`,
])('drops the attribute %s', (attribute) => {
  expect(bodyOf(`<svg><rect ${attribute} width="5" height="5"/></svg>`)).toBe(RECT);
});

test.each(['I cannot draw that.', '<svg></svg>', '<svg><text>Hello</text></svg>', RECT])(
  'refuses %s',
  (reply) => {
    expect(() => cleanSvg(reply, SIZE)).toThrow('noDrawing');
  },
);

test('bounds a flood of shapes and of nesting', () => {
  expect(bodyOf(`<svg>${RECT.repeat(10_000)}</svg>`)).toBe(RECT.repeat(3000));
  expect(bodyOf(`<svg>${RECT}${'<g>'.repeat(5000)}`).match(/<g>/g)).toHaveLength(15);
});

test('gives well-formed XML for any jumble', () => {
  const scraps = [
    '<g>',
    '</g>',
    '<g/>',
    '<rect ',
    'x="1"',
    'x="',
    '/>',
    '>',
    '<',
    '</svg>',
    '<svg>',
    '</p>',
    '<!--',
    '&',
    '\f',
    '\u00a0',
    '"',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...scraps), { size: 'medium' }), (jumble) => {
      const svg = cleanSvg(`<svg>${RECT}${jumble.join('')}`, SIZE);
      expect(() => new SaxesParser().write(svg).close()).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});
