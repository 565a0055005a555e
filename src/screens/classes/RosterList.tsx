import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  Divider,
  EmptyState,
  IconCircle,
  NoMatchesState,
  ScreenList,
  SearchField,
  SectionLabel,
  StudentListItem,
} from '../../components';
import { BELOW_TARGET_LABEL, TARGET_PERCENT } from '../../constants/thresholds';
import { useStoreSelector } from '../../hooks/useStore';
import { useStudentSearch } from '../../hooks/useStudentSearch';
import { selectCountsByStudentId, selectRoster } from '../../redux';
import { isBlankQuery } from '../../services/search/search-service';
import {
  getStudentCounts,
  isBelowTarget,
} from '../../services/sessions/statistics-service';
import { isEnrolled } from '../../services/students/roster-service';
import { SPACING } from '../../themes';
import type { ClassGroup } from '../../types/entities';
import ClassOverview from './ClassOverview';

interface RosterListProps {
  classGroup: ClassGroup;
}

export default function RosterList({
  classGroup,
}: RosterListProps): JSX.Element {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<'all' | 'belowTarget'>('all');
  const roster = useStoreSelector(state => selectRoster(state, classGroup.id));
  const counts = useStoreSelector(state =>
    selectCountsByStudentId(state, classGroup.id),
  );
  const openStudent = useCallback(
    (studentId: string) => navigation.navigate('StudentDetail', { studentId }),
    [navigation],
  );

  // A search covers the whole class, and hides the overview and the filter so
  // that its results are above the keyboard.
  const isSearching = !isBlankQuery(query);
  const { matchedStudents, spansByStudentId } = useStudentSearch(roster, query);
  const enrolledStudents = roster.filter(isEnrolled);
  const withdrawnStudents = roster.filter(student => !isEnrolled(student));
  const belowTargetStudents = enrolledStudents.filter(student =>
    isBelowTarget(getStudentCounts(counts, student.id)),
  );
  const filteredStudents =
    filter === 'belowTarget'
      ? belowTargetStudents
      : [...enrolledStudents, ...withdrawnStudents];

  const header = (
    <View style={styles.header}>
      {!isSearching && (
        <ClassOverview
          classGroup={classGroup}
          belowTargetCount={belowTargetStudents.length}
        />
      )}
      <View style={styles.filters}>
        <SearchField
          label="Search this class"
          query={query}
          onChangeQuery={setQuery}
        />
        {!isSearching && (
          <ChipGroup
            options={[
              {
                value: 'all',
                label: `All ${enrolledStudents.length}`,
              },
              { value: 'belowTarget', label: BELOW_TARGET_LABEL },
            ]}
            selectedValue={filter}
            onSelect={setFilter}
          />
        )}
      </View>
    </View>
  );

  const emptyState = isSearching ? (
    <NoMatchesState />
  ) : (
    <EmptyState
      illustration={<IconCircle icon={CircleCheck} tone="success" />}
      title={`Nobody is below ${TARGET_PERCENT}%`}
      message="Students who fall behind will be listed here."
    />
  );

  return (
    <ScreenList
      data={isSearching ? matchedStudents : filteredStudents}
      scrollResetKey={query}
      // The search field is in this list, so scrolling must not blur it.
      keyboardDismissMode="none"
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <>
          {!isSearching && item === withdrawnStudents[0] && (
            <SectionLabel style={styles.sectionLabel}>Left</SectionLabel>
          )}
          <StudentListItem
            student={item}
            counts={getStudentCounts(counts, item.id)}
            spans={spansByStudentId.get(item.id)}
            onPress={openStudent}
          />
        </>
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  filters: { gap: 6 },
  sectionLabel: { marginTop: SPACING.xl },
});
