import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { PressableSurface, ThemedIcon, ThemedText } from '../../components';
import { MIN_TOUCH_SIZE, ROW_STYLE, SPACING } from '../../themes';
import ColumnChooserModal, {
  type ColumnChoiceProps,
} from './ColumnChooserModal';

/** Shows the selected columns, and opens the chooser. */
export default function ColumnField(props: ColumnChoiceProps): JSX.Element {
  const { label, options, selectedColumns } = props;
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const summary =
    selectedColumns
      .map(column => options.find(option => option.column === column)?.label)
      .join(' + ') || 'None';

  return (
    <>
      <PressableSurface
        aria-label={`${label}: ${summary}`}
        onPress={() => setIsChooserOpen(true)}
        style={styles.row}
      >
        <ThemedText>{label}</ThemedText>
        <ThemedText
          variant="label"
          color={selectedColumns.length > 0 ? 'successText' : 'textSecondary'}
          align="right"
          numberOfLines={2}
          style={styles.summary}
        >
          {summary}
        </ThemedText>
        <ThemedIcon icon={ChevronDown} color="textSecondary" size={18} />
      </PressableSurface>
      {isChooserOpen && (
        <ColumnChooserModal
          {...props}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm },
  summary: { flex: 1 },
});
