import { countMarks } from '../../services/sessions/marking-service';
import { formatCount } from '../../utils/text-utils';
import type { MarkingDay } from './useMarkingDay';

export interface SaveWarning {
  title: string;
  message: string;
}

/** Returns a warning when saving would record absences that are probably unintended. */
export function getSaveWarning(
  { marksStore, isSaved }: MarkingDay,
  highlightedStudentId: string | undefined,
): SaveWarning | null {
  const marks = marksStore.getMarks();
  const { present, marked } = countMarks(marks);
  const message =
    marked > 0
      ? `${formatCount(marked - present, 'student')} will be marked absent for this day.`
      : "Nobody is counted, so this day won't be marked.";
  if (present === 0) {
    return { title: 'Save with nobody present?', message };
  }

  // A day opened from one student's calendar is still saved for the whole class.
  const isOnlyHighlightedPresent =
    present === 1 &&
    highlightedStudentId !== undefined &&
    marks.get(highlightedStudentId) === 'present';
  return !isSaved && marked > 1 && isOnlyHighlightedPresent
    ? { title: 'Save with only one present?', message }
    : null;
}
