import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { JSX } from 'react';
import {
  Banner,
  DiscardModal,
  ScreenContainer,
  ScreenFooter,
} from '../../components';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { deleteSession, saveSession } from '../../redux';
import {
  countMarks,
  getSessionIds,
  hasChangedMarks,
} from '../../services/sessions/marking-service';
import { formatFraction } from '../../services/sessions/statistics-format-service';
import type { ClassGroup, LocalDate } from '../../types/entities';
import { formatRelativeDate, getToday } from '../../utils/date-utils';
import { showToast } from '../../utils/toast-utils';
import MarkingControls from './MarkingControls';
import MarkingFooter from './MarkingFooter';
import MarkingHeader from './MarkingHeader';
import MarkingRoster from './MarkingRoster';
import { useMarksSelector } from './marks-store';
import { useMarkingDay } from './useMarkingDay';
import { useMarkingFilter } from './useMarkingFilter';
import { useStoredDraft } from './useStoredDraft';

interface DayEditorProps {
  classGroup: ClassGroup;
  date: LocalDate;
  highlightedStudentId: string | undefined;
  onChangeDate(date: LocalDate): void;
}

export default function DayEditor({
  classGroup,
  date,
  highlightedStudentId,
  onChangeDate,
}: DayEditorProps): JSX.Element {
  const navigation = useNavigation();
  const day = useMarkingDay(classGroup, date);
  const { sessionKey, marksStore } = day;
  const filter = useMarkingFilter(day);
  const hasChanges = useMarksSelector(marksStore, marks =>
    hasChangedMarks(marks, marksStore.initialMarks),
  );
  const { discardPrompt, confirmDiscard, commitAndExit } =
    useUnsavedChanges(hasChanges);
  const discardDraft = useStoredDraft(day, hasChanges);

  function exitWithToast(message: string): void {
    navigation.goBack();
    showToast({ message });
  }

  function handleSave(): void {
    const marks = marksStore.getMarks();
    const counts = countMarks(marks);
    commitAndExit(saveSession({ ...sessionKey, ...getSessionIds(marks) }), () =>
      exitWithToast(
        counts.marked > 0
          ? `Saved ${formatRelativeDate(date, getToday())} · ${formatFraction(counts)} present`
          : 'Day left unmarked',
      ),
    );
  }

  function handleDelete(): void {
    commitAndExit(deleteSession(sessionKey), () =>
      exitWithToast('Day deleted'),
    );
  }

  function handleSelectDate(selectedDate: LocalDate): void {
    if (selectedDate !== date) {
      confirmDiscard(() => onChangeDate(selectedDate));
    }
  }

  return (
    <ScreenContainer>
      <MarkingHeader
        day={day}
        classGroup={classGroup}
        onDelete={handleDelete}
      />
      <MarkingControls
        day={day}
        filter={filter}
        onSelectDate={handleSelectDate}
      />
      <MarkingRoster
        day={day}
        filter={filter}
        highlightedStudentId={highlightedStudentId}
      />
      {day.isReadOnly ? (
        <ScreenFooter>
          <Banner
            icon={Archive}
            tone="warning"
            message="Archived, so it can't be changed"
          />
        </ScreenFooter>
      ) : (
        <MarkingFooter
          day={day}
          highlightedStudentId={highlightedStudentId}
          onMarkAll={filter.clearFilter}
          onSave={handleSave}
        />
      )}
      {discardPrompt && (
        <DiscardModal
          onDiscard={() => {
            discardDraft();
            discardPrompt.onDiscard();
          }}
          onClose={discardPrompt.onClose}
        />
      )}
    </ScreenContainer>
  );
}
