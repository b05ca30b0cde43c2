import fc from 'fast-check';
import { readPart } from './reply';

const comesBack = (spoken, given) => readPart(JSON.stringify({ spoken, shot: spoken }), 'english', given);

const OWN = [
  ...['(5:55)', '7:30 - 9:00', '[10:15]', '3*4*5 feet', '(077) 123 4567', '+94 (0)77-123-4567', 'Rs.50,120'],
  ...[
    '@_kusal_',
    'my_shop_name',
    '#1',
    '# of days',
    '1. Wash',
    '- buy',
    '> 5',
    '<b>',
    '`code`',
    '**sale**',
    '~~Rs. 90~~',
  ],
  ...[
    '(smiles)',
    '*laughs*',
    '(close up of the stove)',
    'Host: me',
    'Part 2: rice',
    '{{name}}',
    '[[x]]',
    '[a](b)',
  ],
  ...[
    'good 🎉',
    '2500යි',
    '(සිනාසෙමින්)',
    'ශ්‍රී',
    'wait ...',
    'a , b',
    '50% / 25%',
    'kade.lk/a_b_c',
    '⟦x⟧',
    '\uE002x',
  ],
];

test.each(OWN)('the user’s %j comes back unchanged, wherever it stands', (own) => {
  for (const spoken of [own, `${own} is it.`, `See ${own}.`, `Look.\n${own}\nDone.`])
    expect(comesBack(spoken, `Note\n${own}`)).toEqual({ spoken, shot: spoken });
});

test('what the user wrote is never altered', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'ab1209 ක්‍ර*_#@()[]{}<>:-–.,!?/+%$~`|\\=&;"\'🎉'),
    minLength: 1,
  });
  const line = fc
    .array(fc.oneof(typed, fc.constantFrom(...OWN)), { minLength: 1, maxLength: 5 })
    .map((pieces) => pieces.join(' ').replace(/ +/g, ' ').trim())
    .filter(Boolean);
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 3 }), (lines) => {
      const own = lines.join('\n');
      expect(comesBack(own, own)).toEqual({ spoken: own, shot: own });
      expect(comesBack(`Hello there.\n${own}\nGoodbye now.`, own).spoken).toContain(own);
    }),
    { seed: 16, numRuns: 1000 },
  );
});

test('the model’s own marks around it still go', () => {
  const given = 'Open 7:30 - 9:00\n- Size 3*4*5\nAsk @_kusal_ for [price]';
  const reply =
    '[0:00-0:05] Host: (smiles) We open **7:30 - 9:00**.\n- It is **3*4*5**, says @_kusal_, at [[price]].';
  expect(comesBack(reply, given).spoken).toBe(
    'We open 7:30 - 9:00.\nIt is 3*4*5, says @_kusal_, at [price].',
  );
});

test.each([
  ['Call (077) 123 4567', 'Call 077 123 4567 or +94 77 123 4567.'],
  ['Rs.50,120', 'Small is Rs. 50 and large is Rs. 120.'],
  ['Rs.50,120', 'It is Rs. 50,120, yes 50120 rupees.'],
])('%s is not invented when it is written another way', (given, spoken) => {
  expect(comesBack(spoken, given).spoken).toBe(spoken);
});
