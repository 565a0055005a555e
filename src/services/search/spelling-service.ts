/** Spellings that alternate in romanized names: Geetha and Gita, Sophia and Sofia. */
const EQUIVALENT_SPELLINGS: Record<string, string> = {
  ee: 'i',
  oo: 'u',
  ou: 'u',
  ph: 'f',
  c: 'k',
  q: 'k',
  w: 'v',
  x: 'ks',
  y: 'i',
  z: 's',
};
const SPELLING_PATTERN = new RegExp(
  Object.keys(EQUIVALENT_SPELLINGS).join('|'),
  'g',
);
const CONSONANT_WITH_H = /([bdgkst])h/g;
const DOUBLE_LETTER = /([a-z])\1/g;

// Devanagari writes a nasal before a consonant either way: आनन्द and आनंद.
const HALF_NASAL = /[ङञणनम]\u094D/g;
const ANUSVARA = '\u0902';

/** Equal for the alternative spellings of a name. */
export function getSpellingKey(foldedWord: string): string {
  return foldedWord
    .replace(SPELLING_PATTERN, spelling => EQUIVALENT_SPELLINGS[spelling])
    .replace(CONSONANT_WITH_H, '$1')
    .replace(DOUBLE_LETTER, '$1')
    .replace(HALF_NASAL, ANUSVARA);
}
