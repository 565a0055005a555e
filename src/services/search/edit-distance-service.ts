import Fuse from 'fuse.js';

// fuse.js matches a pattern anywhere in a text. Padding anchors the pattern to
// an end of the word, because skipping the padding costs edits.
const PADDING = '  ';

function countPatternEdits(
  pattern: string,
  word: string,
  maxEditCount: number,
): number {
  // With ignoreLocation, the score is the edit count divided by the pattern length.
  const { isMatch, score } = Fuse.match(pattern, PADDING + word + PADDING, {
    ignoreLocation: true,
    isCaseSensitive: true,
    threshold: maxEditCount / pattern.length,
  });
  return isMatch ? Math.round(score * pattern.length) : Infinity;
}

/** The edits that turn `text` into `word`, or Infinity above `maxEditCount`. */
export function countWordEdits(
  text: string,
  word: string,
  maxEditCount: number,
): number {
  return countPatternEdits(PADDING + text + PADDING, word, maxEditCount);
}

/** The edits that turn `text` into a prefix of `word`, or Infinity above `maxEditCount`. */
export function countPrefixEdits(
  text: string,
  word: string,
  maxEditCount: number,
): number {
  return countPatternEdits(PADDING + text, word, maxEditCount);
}

/** `text` with each pair of adjacent letters swapped. fuse.js counts a swap as two edits. */
export function listTranspositions(text: string): string[] {
  return Array.from(
    { length: text.length - 1 },
    (_item, index) =>
      text.slice(0, index) +
      text[index + 1] +
      text[index] +
      text.slice(index + 2),
  );
}
