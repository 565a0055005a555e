import type { JSX } from 'react';
import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { splitHighlights } from '../../services/search/highlight-service';
import type { FieldName, MatchSpan } from '../../services/search/types';
import { FONT_FAMILIES } from '../../themes';

// A font change inside an Arabic word can disconnect its letters.
const ARABIC_LETTER = /[\u0620-\u06D3]/;

interface HighlightedTextProps {
  text: string;
  fieldName: FieldName;
  spans?: readonly MatchSpan[];
}

/** Inline content for a ThemedText: `text` with its search matches emphasized. */
export default function HighlightedText({
  text,
  fieldName,
  spans = [],
}: HighlightedTextProps): JSX.Element {
  const palette = usePalette();
  const highlightStyle = [
    { color: palette.successText },
    !ARABIC_LETTER.test(text) && styles.bold,
  ];
  return (
    <>
      {splitHighlights(text, fieldName, spans).map((segment, index) =>
        segment.isHighlighted ? (
          <Text key={index} style={highlightStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILIES.bold },
});
