import { hasDigit } from './folding-service';

const NUMBER_OR_LETTERS = /\d+|[^\d -]+/g;
const LEADING_ZEROS = /^0+(?=\d)/;

/**
 * Equal for roll numbers that differ only in leading zeros and separators:
 * "21-cs-41" for 21CS041 and 21/CS/41. Null for a text without a digit.
 */
export function getRollNumberKey(foldedText: string): string | null {
  if (!hasDigit(foldedText)) {
    return null;
  }
  const parts = foldedText.match(NUMBER_OR_LETTERS) ?? [];
  return parts.map(part => part.replace(LEADING_ZEROS, '')).join('-');
}
