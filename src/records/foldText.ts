const CHARACTER_TO_FOLD = /[^\x20-\x5F\x61-\x7E]/;

// Latin and Greek accents. Cyrillic letters keep theirs, because й and и are different letters.
const ACCENTED_LETTER = /([^\u0400-\u052F])[\u0300-\u036F]+/g;

// Hebrew points, Arabic vowel points, hamza marks and tatweel, and invisible formatting characters.
// Indic and Thai vowel signs and kana voicing marks are absent: they spell a different name.
const IGNORED_CHARACTER =
  /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u0610-\u061A\u064B-\u065F\u0670\u0640\u00AD\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

const APOSTROPHE = /[`´‘’‛ʹʻʼʾʿ′׳]/g;

/** Lowercase letters that Unicode does not decompose, and what they are searched as. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ə: 'e',
  ǝ: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  ƒ: 'f',
  ɣ: 'g',
  ɨ: 'i',
  ƙ: 'k',
  ɲ: 'n',
  ʉ: 'u',
  ʋ: 'v',
  ƴ: 'y',
  ς: 'σ',
  ё: 'е',
  ٱ: 'ا',
};

/** The code point of the digit zero in each script, which its other nine digits follow. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1946, 0x19d0, 0x1a80, 0x1a90,
  0x1b50, 0x1bb0, 0x1c40, 0x1c50, 0xa620, 0xa8d0, 0xa900, 0xa9d0, 0xa9f0, 0xaa50, 0xabf0, 0xff10,
];
const ASCII_DIGITS = new Map(
  ZERO_CODE_POINTS.flatMap((zero) =>
    Array.from(
      '0123456789',
      (digit, offset) => [String.fromCharCode(zero + offset), digit] as const,
    ),
  ),
);

/** Returns a function that replaces each character that is a key of `replacements`. */
function createReplacer(replacements: ReadonlyMap<string, string>) {
  const pattern = new RegExp(`[${[...replacements.keys()].join('')}]`, 'g');
  return (text: string) => text.replace(pattern, (key) => replacements.get(key) ?? key);
}

export const toAsciiDigits = createReplacer(ASCII_DIGITS);

const replaceLettersAndDigits = createReplacer(
  new Map([...Object.entries(LETTER_REPLACEMENTS), ...ASCII_DIGITS]),
);

/** Returns the form of `text` in which search and sorting compare it. */
export function foldText(text: string): string {
  if (!CHARACTER_TO_FOLD.test(text)) return text.toLowerCase();

  const withoutAccents = text
    .replace(APOSTROPHE, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED_LETTER, '$1');
  if (!CHARACTER_TO_FOLD.test(withoutAccents)) return withoutAccents;

  const withoutMarks = withoutAccents.replace(IGNORED_CHARACTER, '');
  // Composing again keeps a kana with a voicing mark from matching the same kana without one.
  return replaceLettersAndDigits(withoutMarks.normalize('NFC'));
}
