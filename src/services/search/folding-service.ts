// Indic and Thai vowel signs are not listed, because they distinguish names.
const IGNORED_CHARACTERS = new RegExp(
  [
    '[\\u0300-\\u036F]', // Latin, Greek and Cyrillic accents
    '[\\u0591-\\u05BD\\u05BF-\\u05C7]', // Hebrew points
    '[\\u064B-\\u065F\\u0670\\u0640]', // Arabic vowel marks, hamza and tatweel
    '[\\u093C\\u09BC\\u0A3C]', // Nukta
    '[\\uFE00-\\uFE0F\\u00AD\\u200B-\\u200F]', // Invisible formatting
  ].join('|'),
  'g',
);

// Unicode classifies the apostrophes U+02B9 to U+02BF as letters.
const PUNCTUATION = /[^\p{L}\p{M}\p{N} ]|[\u02B9-\u02BF]/gu;

// Chinese and Korean names have no spaces, so each syllable counts as a word.
const SYLLABLE = /[\u3400-\u9FFF\uAC00-\uD7A3]/;

/** Letters that Unicode does not decompose, and what is typed for each. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ɛ: 'e',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  ɔ: 'o',
  œ: 'oe',
  þ: 'th',
  '\u0671': '\u0627', // Alef wasla to alef
  '\u0629': '\u0647', // Teh marbuta to heh
  '\u06C1': '\u0647', // Urdu heh to heh
  '\u0649': '\u064A', // Alef maksura to yeh
  '\u06CC': '\u064A', // Persian yeh to yeh
  '\u06A9': '\u0643', // Persian kaf to kaf
};

/** Zero in Arabic, Persian, Devanagari, Bengali and Thai digits. */
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const KATAKANA = /[\u30A1-\u30F6]/;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

// On Android, each normalize call crosses into Java.
const foldedCharacterCache = new Map<string, string>();

function replaceVariant(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_CODES.find(zero => code >= zero && code <= zero + 9);
  if (zeroCode) {
    return String(code - zeroCode);
  }
  if (KATAKANA.test(character)) {
    return String.fromCharCode(code + KATAKANA_TO_HIRAGANA_OFFSET);
  }
  return LETTER_REPLACEMENTS[character] ?? character;
}

function foldCharacter(character: string): string {
  let folded = foldedCharacterCache.get(character);
  if (folded === undefined) {
    const baseCharacters = character
      .replace(SYLLABLE, '-$&-')
      .normalize('NFKD')
      .replace(IGNORED_CHARACTERS, '')
      // The round trip through upper case maps ß to ss, ı to i and ς to σ.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(PUNCTUATION, '-');
    folded = Array.from(baseCharacters, replaceVariant).join('');
    foldedCharacterCache.set(character, folded);
  }
  return folded;
}

/**
 * Removes case and accents, and replaces punctuation with "-". Each character
 * is folded independently, so an offset in the result maps back to `text`.
 */
export function foldText(text: string): string {
  return text.replace(/[^a-z0-9 ]/gu, foldCharacter);
}

export function splitWords(foldedText: string): string[] {
  return foldedText.match(/[^ -]+/g) ?? [];
}

export function removeSeparators(foldedText: string): string {
  return splitWords(foldedText).join('');
}

export function hasDigit(foldedText: string): boolean {
  return /\d/.test(foldedText);
}

/** Counts a Hangul syllable, which folding decomposes, as one letter. */
export function countLetters(foldedWord: string): number {
  return Array.from(foldedWord.normalize('NFC')).length;
}
