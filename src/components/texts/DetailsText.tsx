import { Fragment, type JSX } from 'react';
import type { FieldName, MatchSpan } from '../../services/search/types';
import { DETAIL_SEPARATOR } from '../../utils/text-utils';
import HighlightedText from './HighlightedText';
import ThemedText from './ThemedText';

// Keeps the details in order when one is in a right-to-left script.
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF]/;

interface Detail {
  /** A detail without text is omitted. */
  text: string | null | undefined;
  prefix?: string;
  /** The searchable field of which `text` is the value. */
  fieldName?: FieldName;
}

interface DetailsTextProps {
  details: Detail[];
  spans?: readonly MatchSpan[];
}

/** A caption of details separated by middle dots, with search matches emphasized. */
export default function DetailsText({
  details,
  spans,
}: DetailsTextProps): JSX.Element {
  const visibleDetails = details.flatMap(({ text, ...detail }) =>
    text ? { ...detail, text } : [],
  );
  const directionMark = visibleDetails.some(({ text }) =>
    RIGHT_TO_LEFT_CHARACTER.test(text),
  )
    ? LEFT_TO_RIGHT_MARK
    : null;
  return (
    <ThemedText variant="caption" color="textSecondary">
      {visibleDetails.map(({ text, prefix, fieldName }, index) => (
        <Fragment key={index}>
          {directionMark}
          {index > 0 && DETAIL_SEPARATOR}
          {prefix}
          {fieldName ? (
            <HighlightedText text={text} fieldName={fieldName} spans={spans} />
          ) : (
            text
          )}
        </Fragment>
      ))}
    </ThemedText>
  );
}
