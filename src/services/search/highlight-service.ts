import { foldText, removeSeparators } from './folding-service';
import type { FieldName, MatchSpan } from './types';

// A character with its marks and the consonants that a virama joins to it.
// Styling part of one breaks its glyph, and Hermes has no Intl.Segmenter.
const GRAPHEME_CLUSTER =
  /[^](?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0CCD\u0D4D]\p{L}|\p{M}|\u0E33|\u200D)*/gu;

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text`, the value of `fieldName`, into matched and unmatched segments. */
export function splitHighlights(
  text: string,
  fieldName: FieldName,
  spans: readonly MatchSpan[],
): TextSegment[] {
  const fieldSpans = spans.filter(span => span.fieldName === fieldName);
  if (fieldSpans.length === 0) {
    return [{ text, isHighlighted: false }];
  }

  const segments: TextSegment[] = [];
  let letterOffset = 0;
  for (const cluster of text.match(GRAPHEME_CLUSTER) ?? []) {
    const start = letterOffset;
    const end = start + removeSeparators(foldText(cluster)).length;
    const isHighlighted = fieldSpans.some(
      span => span.start < end && start < span.end,
    );
    const lastSegment = segments.at(-1);
    if (lastSegment?.isHighlighted === isHighlighted) {
      lastSegment.text += cluster;
    } else {
      segments.push({ text: cluster, isHighlighted });
    }
    letterOffset = end;
  }
  return segments;
}
