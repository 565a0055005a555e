import { groupByKey } from '../../utils/array-utils';
import { hasDigit } from './folding-service';
import { getSpellingKey } from './spelling-service';

/** A shorter spelling key matches only an equal key. */
const SPELLING_PREFIX_LENGTH = 3;

interface Spelling {
  word: string;
  spellingKey: string;
}

/** The distinct words of an index that a typo can match. */
export interface Vocabulary {
  wordsByFirstLetter: Map<string, string[]>;
  wordsBySecondLetter: Map<string, string[]>;
  spellingsByKeyPrefix: Map<string, Spelling[]>;
}

export function buildVocabulary(words: string[]): Vocabulary {
  const letterWords = words.filter(word => !hasDigit(word));
  return {
    wordsByFirstLetter: groupByKey(letterWords, word => word[0]),
    wordsBySecondLetter: groupByKey(letterWords, word => word[1]),
    spellingsByKeyPrefix: groupByKey(
      letterWords.map(word => ({ word, spellingKey: getSpellingKey(word) })),
      ({ spellingKey }) => spellingKey.slice(0, SPELLING_PREFIX_LENGTH),
    ),
  };
}

/** The words whose spelling key starts with `keyPrefix`. */
export function listSpellings(
  { spellingsByKeyPrefix }: Vocabulary,
  keyPrefix: string,
): Spelling[] {
  const spellings =
    spellingsByKeyPrefix.get(keyPrefix.slice(0, SPELLING_PREFIX_LENGTH)) ?? [];
  return spellings.filter(({ spellingKey }) =>
    spellingKey.startsWith(keyPrefix),
  );
}

/** Each letter of `text` that `word` lacks needs an edit. Much cheaper than fuse.js. */
function isWithinMissingLetterLimit(
  word: string,
  text: string,
  maxEditCount: number,
): boolean {
  let missingCount = 0;
  for (
    let index = 0;
    index < text.length && missingCount <= maxEditCount;
    index += 1
  ) {
    missingCount += word.includes(text[index]) ? 0 : 1;
  }
  return missingCount <= maxEditCount;
}

/** The words to pass to fuse.js. One of their first two letters is among those of `text`. */
export function listSimilarWords(
  { wordsByFirstLetter, wordsBySecondLetter }: Vocabulary,
  text: string,
  maxEditCount: number,
): string[] {
  const words = [text[0], text[1]].flatMap(letter => [
    ...(wordsByFirstLetter.get(letter) ?? []),
    ...(wordsBySecondLetter.get(letter) ?? []),
  ]);
  const similarWords = words.filter(
    word =>
      word.length >= text.length - maxEditCount &&
      isWithinMissingLetterLimit(word, text, maxEditCount),
  );
  return [...new Set(similarWords)];
}
