import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, ScreenList, SectionLabel } from '../../components';
import {
  getRowKey,
  type ResultRow,
} from '../../services/search/result-row-service';
import { SPACING } from '../../themes';
import ClassResult from './ClassResult';
import StudentResult from './StudentResult';

interface SearchResultListProps {
  rows: ResultRow[];
  /** The list scrolls to the top when this changes. */
  query: string;
  header: JSX.Element | null;
}

interface RowSeparatorProps {
  leadingItem: ResultRow;
  trailingItem: ResultRow;
}

function RowSeparator({
  leadingItem,
  trailingItem,
}: RowSeparatorProps): JSX.Element | null {
  return leadingItem.type === 'student' && trailingItem.type === 'student' ? (
    <Divider />
  ) : null;
}

function renderRow({ item: row }: ListRenderItemInfo<ResultRow>): JSX.Element {
  switch (row.type) {
    case 'heading':
      return <SectionLabel style={styles.heading}>{row.title}</SectionLabel>;
    case 'class':
      return <ClassResult match={row.match} />;
    case 'student':
      return <StudentResult match={row.match} />;
  }
}

export default function SearchResultList({
  rows,
  query,
  header,
}: SearchResultListProps): JSX.Element {
  return (
    <ScreenList
      scrollResetKey={query}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={row => row.type}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
