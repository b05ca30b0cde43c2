export type Wording = 'english' | 'everyday' | 'mixed' | 'formal';

interface Lines {
  hooks: [string, string, string];
  sentences: string[];
  ending: string;
  shots: string[];
  description: string;
}

const SINHALA_SHOTS = ['කැමරාව දිහා බලලා කතා කරන්න', 'අතේ තියෙන දේ ළඟින් පෙන්වන්න', 'ජනේලය ළඟ ඉඳන් දුර දසුනක්'];

/** What the stand-in's scripts are made of, whatever their topic. */
export const SCRIPT_LINES: Record<Wording, Lines> = {
  english: {
    hooks: [
      'Why do your videos look so dark?',
      "You don't need a new phone for this.",
      'Last week I nearly deleted my channel.',
    ],
    sentences: [
      'Start beside a window in the morning.',
      'Soft light makes any face look better.',
      'Wipe the lens before you record.',
      'It takes two seconds.',
      'Now put the phone level with your eyes.',
      'A pile of books will hold it still.',
      'Turn off the fan while you talk.',
      'People forgive a poor picture.',
      'They never forgive poor sound.',
      'Say one thing, and say it early.',
      'Then watch it back once.',
    ],
    ending: 'Try it today, and tell me how it went.',
    shots: ['Talk straight to the camera', 'Close-up of your hands', 'Wide shot beside the window'],
    description: 'Small changes that make a phone video look and sound better.',
  },
  everyday: {
    hooks: ['ඔයාගේ වීඩියෝ ඇයි මෙච්චර කළුවර?', 'මේකට අලුත් දුරකථනයක් ඕනේ නෑ.', 'ගිය සතියේ මට ලොකු වැරැද්දක් වුණා.'],
    sentences: [
      'උදේ පාන්දර ජනේලයක් ළඟට යන්න.',
      'ඒ එළියට මූණ ලස්සනට පේනවා.',
      'පටන් ගන්න කලින් කාචය පිහදාන්න.',
      'ඒකට යන්නේ තත්පර දෙකයි.',
      'දැන් කැමරාව ඇස් මට්ටමට තියන්න.',
      'පොත් ගොඩක් උඩ තිබ්බත් ඇති.',
      'කතා කරද්දී විදුලි පංකාව නවත්වන්න.',
      'සද්දේ හොඳ නැත්නම් කවුරුත් බලන්නේ නෑ.',
      'වැදගත්ම දේ මුලින්ම කියන්න.',
      'ඊට පස්සේ ආයෙත් බලන්න.',
      'ප්‍රශ්නේ එතනින් ඉවරයි.',
    ],
    ending: 'අදම කරලා බලලා මට කියන්න.',
    shots: SINHALA_SHOTS,
    description: 'දුරකථනයෙන් ලස්සන වීඩියෝවක් හදන ලේසි විදිහ.',
  },
  mixed: {
    hooks: ['ඔයාගේ videos ඇයි මෙච්චර dark?', 'මේකට අලුත් phone එකක් ඕනේ නෑ.', 'ගිය සතියේ මම channel එක මකන්න හැදුවා.'],
    sentences: [
      'උදේ පාන්දර ජනේලයක් ළඟට යන්න.',
      'ඒ light එකට මූණ ලස්සනට පේනවා.',
      'Record කරන්න කලින් lens එක පිහදාන්න.',
      'ඒකට යන්නේ තත්පර දෙකයි.',
      'දැන් phone එක ඇස් මට්ටමට තියන්න.',
      'Tripod නැත්නම් පොත් ගොඩක් ඇති.',
      'කතා කරද්දී fan එක off කරන්න.',
      'Sound හොඳ නැත්නම් කවුරුත් බලන්නේ නෑ.',
      'වැදගත්ම point එක මුලින්ම කියන්න.',
      'ඊට පස්සේ ආයෙත් check කරන්න.',
      'ප්‍රශ්නේ එතනින් ඉවරයි.',
    ],
    ending: 'අදම try කරලා comment එකක් දාන්න.',
    shots: SINHALA_SHOTS,
    description: 'Phone එකෙන් ලස්සන video එකක් හදන ලේසි විදිහ.',
  },
  formal: {
    hooks: ['ඔබේ වීඩියෝ අඳුරු වන්නේ ඇයි?', 'මේ සඳහා නව උපකරණ අවශ්‍ය නොවේ.', 'පසුගිය සතියේ මම පාඩමක් උගත්තෙමි.'],
    sentences: [
      'අපි උදෑසන කවුළුවක් අසලට ගියෙමු.',
      'එම ආලෝකය ඉතා මෘදු විය.',
      'පළමුව කාචය පිරිසිදු කරන ලදී.',
      'මම එය ඔබට පෙන්වමි.',
      'කැමරාව ඇස් මට්ටමින් තැබුවෙමු.',
      'පැහැදිලි ශබ්දය ඉතා වැදගත් වන්නේය.',
      'ප්‍රධාන කරුණ මුලින් පවසමි.',
    ],
    ending: 'ඔබේ අදහස් අප වෙත යොමු කරන්න.',
    shots: SINHALA_SHOTS,
    description: 'දුරකථනයකින් උසස් වීඩියෝවක් නිර්මාණය කරන ආකාරය.',
  },
};
