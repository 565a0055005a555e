import { useMemo, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BackButton,
  Chip,
  ScreenContainer,
  SearchField,
} from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import { selectRegisterSearch } from '../../redux';
import { listResultRows } from '../../services/search/result-row-service';
import { SCREEN_GUTTER, SPACING } from '../../themes';
import ArchivedMatchesButton from './ArchivedMatchesButton';
import SearchEmptyState from './SearchEmptyState';
import SearchResultList from './SearchResultList';

export default function SearchScreen(): JSX.Element {
  const [query, setQuery] = useState('');
  const [includesArchived, setIncludesArchived] = useState(false);
  const searchRegister = useStoreSelector(selectRegisterSearch);
  const matches = useMemo(
    () => searchRegister(query, includesArchived),
    [searchRegister, query, includesArchived],
  );
  const rows = useMemo(() => listResultRows(matches), [matches]);

  const archivedMatchesButton =
    matches.archivedMatchCount > 0 ? (
      <ArchivedMatchesButton
        matchCount={matches.archivedMatchCount}
        onPress={() => setIncludesArchived(true)}
      />
    ) : null;

  return (
    <ScreenContainer>
      <View style={styles.header}>
        <BackButton />
        <View style={styles.field}>
          <SearchField
            label="Class, name or roll no."
            query={query}
            autoFocus
            onChangeQuery={setQuery}
          />
        </View>
      </View>
      <View style={styles.filters}>
        <Chip
          label="Include archived"
          isSelected={includesArchived}
          onPress={() => setIncludesArchived(!includesArchived)}
        />
      </View>
      {rows.length > 0 ? (
        <SearchResultList
          rows={rows}
          query={query}
          header={archivedMatchesButton}
        />
      ) : (
        <SearchEmptyState
          query={query}
          archivedMatchesButton={archivedMatchesButton}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingRight: SCREEN_GUTTER,
  },
  field: { flex: 1 },
  filters: {
    alignItems: 'flex-start',
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.xs,
  },
});
