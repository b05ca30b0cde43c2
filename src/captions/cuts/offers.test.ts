import { createWord } from '../words';
import { findFillers, findRepeatedTakes } from '.';

/** Words of 300 ms, in which `|` stands for a pause. */
function speech(text) {
  let timeMs = 0;
  return text.split(' ').flatMap((word) => {
    timeMs += word === '|' ? 600 : 300;
    return word === '|' ? [] : createWord({ text: word, startMs: timeMs - 300, endMs: timeMs });
  });
}
const listed = (offers) => offers.map(({ text, sure }) => (sure ? text : `${text} (ask)`));

test.each([
  ['So um, this is, uh, erm the phone.', ['um,', 'uh, erm']],
  ['It was, like, huge, you know, and I like it.', ['like, (ask)', 'you know, (ask)']],
  ['Do you know the 35 mm lens? Uh-huh. We went to the ER.', []],
  ['අහ් මේ phone එක ම්ම් හොඳයි', ['අහ්', 'ම්ම්']],
  ['අද අපි | මේ... යන්නේ ගාල්ලට. ඉතින් අපි ගියා.', ['මේ... (ask)']],
  ['අම්මා මම ආ පාර දැක්කා', []],
])('fillers in: %s', (text, expected) => expect(listed(findFillers(speech(text)))).toEqual(expected));

test.each([
  ['Today we visit | Today we visit Galle.', ['Today we visit']],
  ['This phone costs fifty, sorry. This phone costs sixty thousand.', ['This phone costs fifty, sorry.']],
  [
    'Hello. Welcome to my channel. | Welcome to my channel. | Welcome to my channel. Let us go.',
    ['Welcome to my channel.', 'Welcome to my channel.'],
  ],
  ['අද අපි බලන්නේ අලු... අද අපි බලන්නේ අලුත් phone එක.', ['අද අපි බලන්නේ අලු...']],
  [
    'මේකේ camera එක සුපිරි. අයියෝ ආයෙත් | මේකේ camera එක සුපිරි. battery එකත් හොඳයි.',
    ['මේකේ camera එක සුපිරි. අයියෝ ආයෙත්'],
  ],
  ['So the train was um packed | the train was packed today.', ['So the train was um packed (ask)']],
  [
    'This phone has a great camera. This phone has a great battery.',
    ['This phone has a great camera. (ask)'],
  ],
  ['We filmed in Kandy, we filmed in Galle.', ['We filmed in Kandy, (ask)']],
  ['I like tea. I like coffee. Thank you. Thank you.', []],
  ['The price is low, and the camera is good. The price of the case is not.', []],
])('repeated takes in: %s', (text, expected) =>
  expect(listed(findRepeatedTakes(speech(text)))).toEqual(expected),
);
