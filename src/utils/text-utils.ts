// ZWNJ and ZWJ are not listed: Persian and Indic spelling depends on them.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

// Includes control characters, and a ZWNJ or ZWJ that follows no letter.
const WHITE_SPACE_RUNS = /(?:^|[\s\p{Cc}])[\s\p{Cc}\u200C-\u200D]*/gu;

// Without a match, the text is printable ASCII that only needs trimming.
const NON_ASCII_OR_DOUBLE_SPACE = /[^ -~]| {2}/;

// Hermes constructs a collator for each localeCompare call, so one is shared.
const naturalCollator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'accent',
});

/** Converts to NFC, removes invisible characters and collapses white space. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_OR_DOUBLE_SPACE.test(text)) {
    return text.trim();
  }
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITE_SPACE_RUNS, ' ')
    .trim()
    .normalize('NFC');
}

/** Ignores case, and orders digit sequences by numeric value: 2, 12, A2, A10. */
export function compareNaturalOrder(first: string, second: string): number {
  return naturalCollator.compare(first, second);
}

/** "1 student", "2 students". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export const DETAIL_SEPARATOR = ' · ';

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(
  ...parts: Array<string | null | undefined | false>
): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** The first letter or digit of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .split(' ')
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
