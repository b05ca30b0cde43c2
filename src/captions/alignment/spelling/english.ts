import { phonesNamed, type Phone } from './sounds';

const table = (entries: string) =>
  new Map(entries.split(/\s*[,\n]\s*/).map((entry) => entry.split('=') as [string, string]));

/** Words that running speech shortens. */
const WEAK_FORMS = table(`a=ax, an=ax n, and=ax n d, the=dh ax, of=ax v, to=t ax, in=ih n, is=ih z, it=ih t
  as=ax z, at=ax t, was=w ax z, for=f er, or=er, are=er, were=w er, you=y uw, your=y er, he=h iy, she=sh iy
  we=w iy, me=m iy, be=b iy, his=h ih z, her=h er, has=h ae z, have=h ae v, had=h ae d, that=dh ae t, i=ay
  with=w ih dh, from=f r ax m, but=b ah t, can=k ax n, would=w uw d, could=k uw d, should=sh uw d, them=dh eh m
  than=dh ax n, they=dh ey, their=dh eh r, there=dh eh r, been=b ih n, will=w ih l, if=ih f, my=m ay, on=aa n`);

const IRREGULAR = table(`one=w ah n, once=w ah n s, two=t uw, do=d uw, does=d ah z, done=d ah n, who=h uw
  whom=h uw m, whose=h uw z, whole=h ao l, what=w ah t, where=w eh r, said=s eh d, says=s eh z, this=dh ih s
  these=dh iy z, those=dh ao z, then=dh eh n, though=dh ao, thus=dh ah s, through=f r uw, any=eh n iy
  many=m eh n iy, some=s ah m, come=k ah m, none=n ah n, gone=g aa n, give=g ih v, live=l ih v, love=l ah v
  move=m uw v, people=p iy p ax l, eye=ay, eyes=ay z, hour=aw er, our=aw er, how=h aw, now=n aw, yes=y eh s
  us=ah s, yeah=y eh ae, ok=ao k ey, okay=ao k ey, into=ih n t uw, great=g r ey t, four=f ao r, put=p uw t
  because=b ih k ah z, again=ax g eh n, only=ao n l iy, dont=d ao n t, im=ay m, ive=ay v, youre=y er
  theyre=dh eh r, thats=dh ae t s, theres=dh eh r z, every=eh v r iy, very=v eh r iy, mr=m ih s t er
  mrs=m ih s ih z, dr=d aa k t er, heart=h aa r t, laugh=l ae f, friend=f r eh n d, women=w ih m ax n`);

const LETTER_NAMES =
  `ey,b iy,s iy,d iy,iy,eh f,jh iy,ey ch,ay,jh ey,k ey,eh l,eh m,eh n,ao,p iy,k y uw,aa r,eh s,t iy,y uw,v iy,d ah b ax l y uw,eh k s,w ay,z eh d`.split(
    ',',
  );

/** What follows a vowel that a silent e, or an ending in its place, makes long. */
const LONG = '(?=[^aeiouxwr](e[sd]?|ely|ements?|eful|ing)$|[^aeiouxwr]i[aou])';
const AFTER_VOWEL = '(?<=[aeiouy].*)';

/** Spellings and their sounds. At each letter, the first rule that fits applies. */
// prettier-ignore
const RULES: [spelling: string, sounds: string][] = [
  ['augh', 'ao'], ['a[iy](?=r)', 'eh'], ['a[iy]', 'ey'], ['a[uw](?![aeiou])', 'ao'], ['aa', 'aa'],
  ['al(?=k)', 'ao'], ['a(?=l[lstmw])', 'ao'], ['a(?=r[eiy])', 'eh'], [`${AFTER_VOWEL}ar(?=d?s?$)`, 'er'],
  ['a(?=r)', 'aa'], [`${AFTER_VOWEL}a(?=ges?$|ble|l$|lly|n[tc]?e?s?$|s?$)`, 'ax'], [`a${LONG}`, 'ey'],
  ['^a(?=[^aeioun][aeiou]..)', 'ax'], ['(?<=w)a|ah$', 'aa'], ['a', 'ae'],
  ['(?<=m)b$', ''], ['bb?', 'b'],
  ['ch(?=r)|(?<=s)ch|ck', 'k'], ['ch', 'ch'], ['ci(?=[aeo])', 'sh'], ['cc(?=[ei])', 'k s'], ['c(?=[eiy])', 's'],
  ['cc?', 'k'], ['dg', 'jh'], ['dd?', 'd'],
  ['eigh', 'ey'], ['ear(?=[^aeiousd])', 'er'], ['ea(?=d|th|lth|vy|sure)', 'eh'], ['e[eai]|ey$', 'iy'],
  ['ey', 'ey'], ['e[wu]', 'uw'], [`${AFTER_VOWEL}(?<=[td])ed$`, 'ih d'], [`${AFTER_VOWEL}(?<=[pkfsxhc])ed$`, 't'],
  [`${AFTER_VOWEL}ed$`, 'd'], [`${AFTER_VOWEL}(?<=[szxcg]|[cs]h)es$`, 'ih z'],
  [`${AFTER_VOWEL}e(?=s?$|ly$|ments?$|ful|less|ness)`, ''], ['e(?=re$)', 'ih'], ['err', 'eh r'], ['er', 'er'],
  [`e$|e${LONG}`, 'iy'], ['(?<=^[bdr]|^pr)e(?=[^aeiou][aeiou].)|^e(?=[xn]...)', 'ih'], [`${AFTER_VOWEL}e`, 'ax'], ['e', 'eh'],
  ['ff?', 'f'], ['^gh', 'g'], ['gh|g(?=n(s|ed)?$)', ''], ['gu(?=[aeiy])|g(?=et|ir|iv|in)', 'g'], ['g(?=[eiy])', 'jh'], ['gg?', 'g'],
  ['h(?![aeiouy])', ''], ['h', 'h'],
  ['igh', 'ay'], ['(?<=^[^aeiou]+)ie(?=[sd]?$)', 'ay'], ['ie', 'iy'], ['i(?=re)', 'ay'], ['ir', 'er'],
  [`${AFTER_VOWEL}i(?=ve|ce$)`, 'ih'], ['i(?=[^aeiouxwr](e[sd]?|ely|ing)$|[nl]d$|gn)', 'ay'], ['i(?=[aou]|$)', 'iy'], ['i', 'ih'],
  ['j', 'jh'], ['^kn', 'n'], ['kk?', 'k'], ['(?<=[^aeioulr])le(?=[sd]?$)', 'ax l'], ['ll?', 'l'],
  ['mn$|mm?', 'm'], ['ng(?![ei]|l)|ng(?=ing)|nn?', 'n'],
  ['ough(?=t)', 'ao'], ['(?<=[nrt])ough', 'ah f'], ['ough', 'ao'], ['oo(?=r)|ou(?=r)|oa', 'ao'], ['oo', 'uw'], ['o[iy]', 'oy'],
  ['ou(?=s$|sly)', 'ax'], ['ou(?=[bp]l|ng|ch)', 'ah'], ['ow(?=n|er|d)|ou', 'aw'], ['ow', 'ao'],
  [`(?<=w)or(?=[^e])|${AFTER_VOWEL}or(?=s?$)`, 'er'], [`o(?=r|l[dlt]|st|$)|o${LONG}`, 'ao'], ['o(?=th|ve|n[et])', 'ah'],
  [`${AFTER_VOWEL}o|(?<=^c)o(?=[nm]....)`, 'ax'], ['o(?=[^aeiou][aeiou])', 'ao'], ['o', 'aa'],
  ['ph', 'f'], ['^ps', 's'], ['pp?', 'p'], ['que$', 'k'], ['qu', 'k w'], ['q', 'k'], ['rr?', 'r'],
  ['sh|ss?i(?=[oa]n)|ss?(?=ure|ual)', 'sh'], ['ss|sc(?=[ei])', 's'], ['(?<=[ptkf]e?|[ui])s$', 's'],
  ['(?<=[aeiouy])s(?=[aeiouy])|s$', 'z'], ['s', 's'],
  ['tch|t(?=ur[ea]|ua)', 'ch'], ['(?<=.)ti(?=[oa]|en)', 'sh'], ['(?<=[aeiour])th(?=e)|^th(?=e[mry])', 'dh'], ['th', 'f'],
  ['(?<=s)t(?=le|en$)', ''], ['tt?', 't'],
  ['ur(?!e.)', 'er'], ['u[ei]', 'uw'], ['(?<=^|[bcfhmp])u(?=[^aeioun][aeiou]|ni)', 'y uw'],
  ['(?<=[pbf])u(?=l|sh)|u(?=[^aeioun][aeiou]|[aeo]|$)', 'uw'], ['u', 'ah'],
  ['v', 'v'], ['wr', 'r'], ['wh?', 'w'], ['^x', 'z'], ['x', 'k s'],
  ['y(?=[aeou])', 'y'], ['(?<=^[^aeiou]+)y(?=$|ing)', 'ay'], ['y$', 'iy'], ['y', 'ih'], ['zz?', 'z'],
];
const MATCHERS = RULES.map(([spelling, sounds]) => ({ pattern: new RegExp(spelling, 'y'), sounds }));

function soundOut(word: string): string {
  const found: string[] = [];
  for (let at = 0; at < word.length;) {
    const rule = MATCHERS.find(({ pattern }) => {
      pattern.lastIndex = at;
      return pattern.test(word);
    })!;
    found.push(rule.sounds);
    at = rule.pattern.lastIndex;
  }
  return found.join(' ');
}

const phones = (names: string, stretch: number) =>
  (names.match(/\w+/g) ?? []).flatMap((name) => phonesNamed(name === 'g' ? 'b' : name, stretch));

const WEAK_STRETCH = 0.8;
const FILLER_STRETCH = 3;

/** The likely sounds of a run of the letters A to Z. */
export function englishPhones(letters: string): Phone[] {
  const word = letters.toLowerCase();
  if (/^(u+h+|a+h+|e+r+|u+h*m+|e+r+m+|h*m+h*m+|hm)$/.test(word)) {
    return phones(`${/^[uae]/.test(word) ? 'ah' : ''} ${word.endsWith('m') ? 'm' : ''}`, FILLER_STRETCH);
  }
  const weak = WEAK_FORMS.get(word);
  if (weak) return phones(weak, WEAK_STRETCH);
  const isSpelledOut = word.length <= 5 && !/[aeiouy]/.test(word);
  const names =
    IRREGULAR.get(word) ??
    (isSpelledOut
      ? [...word].map((letter) => LETTER_NAMES[letter.charCodeAt(0) - 97]).join(' ')
      : soundOut(word));
  // The sounds of a long word are each shorter than those of a short one.
  return phones(names, Math.max(0.9, 1.2 - 0.025 * word.length));
}
