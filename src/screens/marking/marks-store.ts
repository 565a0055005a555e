import { useSyncExternalStore } from 'react';
import type { MarksByStudentId } from '../../services/sessions/marking-service';

/**
 * The unsaved marks of the open day. They are outside React state so that a tap
 * renders its own row and the counter, and not the whole screen.
 */
export interface MarksStore {
  /** The marks without any unsaved change. */
  initialMarks: MarksByStudentId;
  getMarks(): MarksByStudentId;
  setMarks(marks: MarksByStudentId): void;
  addListener(listener: () => void): () => void;
}

export function createMarksStore(
  initialMarks: MarksByStudentId,
  draftMarks: MarksByStudentId = initialMarks,
): MarksStore {
  const listeners = new Set<() => void>();
  let currentMarks = draftMarks;
  return {
    initialMarks,
    getMarks: () => currentMarks,
    setMarks(marks) {
      currentMarks = marks;
      listeners.forEach(listener => listener());
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Renders again only when the selected value changes. */
export function useMarksSelector<Value extends string | number | boolean>(
  marksStore: MarksStore,
  selectValue: (marks: MarksByStudentId) => Value,
): Value {
  return useSyncExternalStore(marksStore.addListener, () =>
    selectValue(marksStore.getMarks()),
  );
}
