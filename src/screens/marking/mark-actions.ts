import {
  clearMarks,
  hasChangedMarks,
  markAllPresent,
  toggleCounted,
  togglePresent,
  type MarksByStudentId,
} from '../../services/sessions/marking-service';
import type { Student } from '../../types/entities';
import { hideActionToast, showToast } from '../../utils/toast-utils';
import { MARK_LABELS } from './mark-labels';
import type { MarksStore } from './marks-store';
import type { MarkingDay } from './useMarkingDay';

function setMarksWithUndo(
  marksStore: MarksStore,
  marks: MarksByStudentId,
  message: string,
): void {
  const previousMarks = marksStore.getMarks();
  // A repeated tap must not replace the marks that Undo restores.
  if (hasChangedMarks(marks, previousMarks)) {
    marksStore.setMarks(marks);
    showToast({
      message,
      action: {
        label: 'Undo',
        onPress: () => marksStore.setMarks(previousMarks),
      },
    });
  }
}

export function applyTap(
  { marksStore, sessionKey: { date } }: MarkingDay,
  student: Student,
): void {
  // An earlier Undo would also revert this tap.
  hideActionToast();
  const { initialMarks } = marksStore;
  marksStore.setMarks(
    togglePresent(marksStore.getMarks(), student, { date, initialMarks }),
  );
}

export function applyLongPress(
  { marksStore }: MarkingDay,
  student: Student,
): void {
  const marks = toggleCounted(marksStore.getMarks(), student.id);
  const label = MARK_LABELS[marks.get(student.id)!];
  setMarksWithUndo(marksStore, marks, `${label}: ${student.name}`);
}

export function applyAllPresent({
  marksStore,
  students,
  isSaved,
  sessionKey: { date },
}: MarkingDay): void {
  const marks = markAllPresent(marksStore.getMarks(), students, {
    date,
    isSaved,
  });
  setMarksWithUndo(marksStore, marks, 'Marked all present');
}

export function applyClear({ marksStore }: MarkingDay): void {
  const marks = clearMarks(marksStore.getMarks(), marksStore.initialMarks);
  setMarksWithUndo(marksStore, marks, 'Cleared all marks');
}
