import { foldText, removeSeparators, splitWords } from './folding-service';
import { getRollNumberKey } from './roll-number-service';
import type { FieldName, IndexedField } from './types';

/** "maryjane" for "mary-jane lee". */
function listCompoundWords(foldedText: string): string[] {
  return foldedText
    .split(' ')
    .filter(token => token.includes('-'))
    .map(removeSeparators);
}

export function buildField(fieldName: FieldName, text: string): IndexedField {
  const foldedText = foldText(text);
  const words = splitWords(foldedText);
  const wordBoundaries = [0];
  words.forEach((word, index) =>
    wordBoundaries.push(wordBoundaries[index] + word.length),
  );
  const isRollNumber = fieldName === 'rollNo';
  return {
    fieldName,
    lowerCaseText: text.toLowerCase(),
    letters: words.join(''),
    wordBoundaries,
    fuzzyWords: isRollNumber ? [] : words.concat(listCompoundWords(foldedText)),
    rollNumberKey: isRollNumber ? getRollNumberKey(foldedText) : null,
  };
}
