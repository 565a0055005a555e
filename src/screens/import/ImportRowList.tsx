import ListFilter from 'lucide-react-native/icons/list-filter';
import Users from 'lucide-react-native/icons/users';
import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  ChipGroup,
  Divider,
  EmptyState,
  IconCircle,
  ScreenList,
  ThemedText,
} from '../../components';
import { CLASS_FULL_MESSAGE } from '../../constants/limits';
import type {
  ImportRow,
  ImportStatus,
} from '../../services/import/import-types';
import { SPACING } from '../../themes';
import { formatCount } from '../../utils/text-utils';
import ImportRowItem from './ImportRowItem';

type StatusFilter = ImportStatus | 'all';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'ok', label: 'New' },
  { value: 'duplicate', label: 'Duplicate' },
  { value: 'invalid', label: 'Invalid' },
] as const;

function filterRows(rows: ImportRow[], filter: StatusFilter): ImportRow[] {
  return filter === 'all' ? rows : rows.filter(row => row.status === filter);
}

interface ImportRowListProps {
  rows: ImportRow[];
  header: ReactNode;
  onToggleRow(row: ImportRow): void;
}

export default function ImportRowList({
  rows,
  header,
  onToggleRow,
}: ImportRowListProps): JSX.Element {
  const [filter, setFilter] = useState<StatusFilter>('all');
  const visibleRows = filterRows(rows, filter);
  const filterOptions = FILTERS.map(({ value, label }) => ({
    value,
    label: `${label} ${filterRows(rows, value).length}`,
  }));
  const excessCount = rows.filter(
    row => row.reason === CLASS_FULL_MESSAGE,
  ).length;

  return (
    <ScreenList
      data={visibleRows}
      keyExtractor={row => String(row.candidateIndex)}
      renderItem={({ item }) => (
        <ImportRowItem row={item} onToggle={onToggleRow} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {excessCount > 0 && (
            <Banner
              icon={Users}
              tone="warning"
              message={`${CLASS_FULL_MESSAGE}, so ${formatCount(excessCount, 'student')} won't be added.`}
            />
          )}
          <View>
            <ChipGroup
              options={filterOptions}
              selectedValue={filter}
              onSelect={setFilter}
            />
            {visibleRows.some(row => row.isSelectable) && (
              <ThemedText variant="caption" color="textSecondary">
                Tap a row to add it or leave it out.
              </ThemedText>
            )}
          </View>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          illustration={<IconCircle icon={ListFilter} size={64} />}
          title="No rows of this kind"
          message="Tap All to see every row in the file."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
