import type { RequestLine } from '@/services/translation/request';
import type { Responder } from '../types';

type Language = 'en' | 'si' | 'ta';

/** Sentences of the sample, model-translated. */
const KNOWN: Record<string, Record<Language, string>> = {
  'අද අපි බලන්නේ අලුත් phone එක.': {
    en: 'Today we are looking at the new phone.',
    si: 'අද අපි නව දුරකථනය විමසා බලමු.',
    ta: 'இன்று புதிய போனைப் பார்க்கிறோம்.',
  },
  'මේකේ camera quality නම් සුපිරි.': {
    en: 'Its camera quality is superb.',
    si: 'මෙහි කැමරාවේ ගුණාත්මකභාවය විශිෂ්ටය.',
    ta: 'இதன் கேமரா தரம் அருமை.',
  },
  'battery එක දවස් දෙකක් තියෙනවා.': {
    en: 'The battery lasts two days.',
    si: 'බැටරිය දින දෙකක් පවතී.',
    ta: 'பேட்டரி இரண்டு நாட்கள் நீடிக்கும்.',
  },
  'මම ඊයේ online order කළා.': {
    en: 'I ordered it online yesterday.',
    si: 'මම ඊයේ මාර්ගගතව ඇණවුම් කළෙමි.',
    ta: 'நேற்று ஆன்லைனில் ஆர்டர் செய்தேன்.',
  },
  'ශ්‍රී ලංකාවේ price ටිකක් වැඩියි.': {
    en: 'It costs a bit more in Sri Lanka.',
    si: 'ශ්‍රී ලංකාවේ මිල මඳක් වැඩිය.',
    ta: 'இலங்கையில் விலை கொஞ்சம் அதிகம்.',
  },
  'ප්‍රශ්න තියෙනවා නම් comment කරන්න.': {
    en: 'Comment if you have questions.',
    si: 'ප්‍රශ්න ඇත්නම් අදහස් දක්වන්න.',
    ta: 'கேள்விகள் இருந்தால் கமெண்ட் செய்யுங்கள்.',
  },
};

const FILLER: Record<Language, string[]> = {
  en: 'this is only a stand-in for the real translation'.split(' '),
  si: 'මේක ඇත්ත පරිවර්තනය වෙනුවට දාපු ආදේශකයක් විතරයි'.split(' '),
  ta: 'இது உண்மையான மொழிபெயர்ப்புக்கு பதிலான மாதிரி மட்டுமே'.split(' '),
};

/** It knows no other sentence, so it keeps the names and numbers and says so in place of each other word. */
function translate(text: string, language: Language): string {
  const filler = FILLER[language];
  const words = text
    .split(' ')
    .map((word, at) =>
      /\d|.[A-Z]/.test(word) || (at > 0 && /^[A-Z]/.test(word))
        ? word.replace(/[\u0B80-\u0DFF\u200D]/g, '')
        : filler[at % filler.length],
    );
  return KNOWN[text]?.[language] ?? words.join(' ');
}

export const responder: Responder = {
  matches: ({ body }) => JSON.stringify(body.generationConfig?.responseJsonSchema ?? {}).includes('"begins"'),

  answer({ body }) {
    const into = /^Translate into .*/m.exec(body.systemInstruction!.parts[0]!.text)![0];
    const language = into.includes('Tamil script') ? 'ta' : into.includes('Sinhala script') ? 'si' : 'en';
    const { lines } = JSON.parse(body.contents[0]!.parts[0]!.text!) as { lines: RequestLine[] };
    const items = lines.flatMap((line) =>
      'id' in line
        ? { id: line.id, begins: line.text.split(' ', 3).join(' '), text: translate(line.text, language) }
        : [],
    );
    return { parts: [{ text: JSON.stringify(items) }] };
  },
};
