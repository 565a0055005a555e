import { createAlternation, parsePhrases, splitWords } from '../cell-utils';
import { HEADER_SYNONYMS } from './header-synonyms';
import { STOP_WORDS, STUDENT_WORDS } from './header-words';

export type SynonymKind = keyof typeof HEADER_SYNONYMS;

// Possessives, elided articles and gender endings: "'s", "l'", "/a".
const AFFIXES = /['’]s\b|\bl['’]|\/(a|in)\b/gi;

const stopWords = new Set(parsePhrases(STOP_WORDS));
const studentWords = parsePhrases(STUDENT_WORDS);
const studentWord = createAlternation(STUDENT_WORDS);
const studentAffix = new RegExp(`^${studentWord}|${studentWord}$`);

export function splitHeaderWords(text: string): string[] {
  return splitWords(
    text.replace(AFFIXES, ' ').replace(/#|n\.?°/gi, ' no '),
  ).filter(word => !stopWords.has(word));
}

const kindsBySynonym = new Map(
  Object.entries(HEADER_SYNONYMS).flatMap(([kind, synonyms]) =>
    synonyms
      .split(',')
      .map(
        synonym =>
          [splitHeaderWords(synonym).join(''), kind as SynonymKind] as const,
      ),
  ),
);

function removeAffix(text: string, affix: string): string | null {
  if (text.startsWith(affix)) {
    return text.slice(affix.length);
  }
  return text.endsWith(affix) ? text.slice(0, -affix.length) : null;
}

/** Looks up `words` as one synonym, with or without a word for "student". */
export function findKind(words: string[]): SynonymKind | undefined {
  const key = words.join('');
  if (kindsBySynonym.has(key) || !studentAffix.test(key)) {
    return kindsBySynonym.get(key);
  }
  // Several words can match: "studentsurname" starts with "student" and "students".
  const kind = studentWords
    .flatMap(word => removeAffix(key, word) ?? [])
    .map(remainder => kindsBySynonym.get(remainder || 'name'))
    .find(Boolean);
  return kind === 'id' || kind === 'number' ? 'studentId' : kind;
}

export function isStudentWord(word: string): boolean {
  return studentWords.includes(word);
}

export function hasStudentWord(text: string): boolean {
  return studentAffix.test(splitHeaderWords(text).join(''));
}
