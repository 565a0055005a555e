import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  PressableSurface,
  ThemedIcon,
  ThemedText,
} from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { ImportRow } from '../../services/import/import-types';
import { formatRollNumber } from '../../services/students/roster-service';
import { ROW_STYLE, SPACING } from '../../themes';
import { joinDetails } from '../../utils/text-utils';

const STATUS_BADGES = {
  ok: null,
  duplicate: { label: 'Duplicate', tone: 'warning' },
  invalid: { label: 'Invalid', tone: 'danger' },
} as const;

interface ImportRowItemProps {
  row: ImportRow;
  onToggle(row: ImportRow): void;
}

function ImportRowItem({ row, onToggle }: ImportRowItemProps): JSX.Element {
  const isCompact = useIsCompact();
  const name = row.name || 'No name';
  const details = joinDetails(formatRollNumber(row.rollNo), row.reason);
  const badge = STATUS_BADGES[row.status];

  return (
    <PressableSurface
      role="checkbox"
      aria-label={joinDetails(
        name,
        `Row ${row.rowNumber}`,
        badge?.label,
        details,
      )}
      aria-checked={row.isSelected}
      disabled={!row.isSelectable}
      onPress={() => onToggle(row)}
      style={styles.row}
    >
      <ThemedText
        variant="caption"
        color="textSecondary"
        align="center"
        style={styles.rowNumber}
      >
        {row.rowNumber}
      </ThemedText>
      <View style={isCompact ? styles.stackedContent : styles.inlineContent}>
        <View style={styles.texts}>
          <ThemedText
            variant="label"
            color={row.isSelected ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {name}
          </ThemedText>
          {details !== '' && (
            <ThemedText
              variant="caption"
              color={!badge && row.reason ? 'warningText' : 'textSecondary'}
            >
              {details}
            </ThemedText>
          )}
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {row.isSelectable && (
        <ThemedIcon
          icon={row.isSelected ? CircleCheck : Circle}
          color={row.isSelected ? 'success' : 'outline'}
        />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, minHeight: 56, paddingVertical: SPACING.sm },
  rowNumber: { minWidth: 20 },
  inlineContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  texts: { flexShrink: 1, maxWidth: '100%' },
});

export default memo(ImportRowItem);
