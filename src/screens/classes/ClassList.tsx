import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  EmptyState,
  IconCircle,
  ScreenList,
  ThemedText,
} from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import { selectSession } from '../../redux';
import { SCREEN_GUTTER, SPACING } from '../../themes';
import type { ClassGroup, LocalDate } from '../../types/entities';
import ClassCard from './ClassCard';
import ClassMenu from './ClassMenu';
import CreateClassButton, {
  CREATE_BUTTON_CLEARANCE,
} from './CreateClassButton';
import SearchButton from './SearchButton';

const FILTER_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;

const EMPTY_TEXTS = {
  active: {
    title: 'No active classes',
    message:
      'Create a class with the + button, or bring one back from Archived.',
  },
  archived: {
    title: 'No archived classes',
    message:
      'When a term ends, press and hold a class to archive it. Its records are kept.',
  },
};

interface ClassListProps {
  classes: ClassGroup[];
  today: LocalDate;
}

export default function ClassList({
  classes,
  today,
}: ClassListProps): JSX.Element {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<'active' | 'archived'>('active');
  const [menuClass, setMenuClass] = useState<ClassGroup | null>(null);
  const visibleClasses = classes.filter(
    ({ archived }) => archived === (filter === 'archived'),
  );
  const markedCount = useStoreSelector(
    state =>
      visibleClasses.filter(({ id }) =>
        selectSession(state, { classId: id, date: today }),
      ).length,
  );

  function openClassForm(): void {
    setFilter('active');
    navigation.navigate('ClassForm', {});
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchButton />
        <View style={styles.filterRow}>
          <ChipGroup
            options={FILTER_OPTIONS}
            selectedValue={filter}
            onSelect={setFilter}
          />
          {filter === 'active' && visibleClasses.length > 0 && (
            <ThemedText
              variant="caption"
              color="textSecondary"
              align="right"
              style={styles.progress}
            >
              {markedCount} of {visibleClasses.length} marked today
            </ThemedText>
          )}
        </View>
      </View>
      <ScreenList
        key={filter}
        data={visibleClasses}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ClassCard
            classGroup={item}
            today={today}
            onOpenMenu={setMenuClass}
          />
        )}
        bottomSpace={CREATE_BUTTON_CLEARANCE}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconCircle icon={Archive} />}
            {...EMPTY_TEXTS[filter]}
          />
        }
      />
      <CreateClassButton onPress={openClassForm} />
      <ClassMenu classGroup={menuClass} onClose={() => setMenuClass(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_GUTTER },
  filterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 6,
  },
  progress: { flex: 1, paddingLeft: SPACING.sm, minWidth: 100 },
});
