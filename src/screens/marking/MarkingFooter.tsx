import CheckCheck from 'lucide-react-native/icons/check-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmModal, PillButton, ScreenFooter } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import {
  clearMarks,
  countMarks,
  hasChangedMarks,
  markAllPresent,
  type MarksByStudentId,
} from '../../services/sessions/marking-service';
import { formatCount } from '../../utils/text-utils';
import { hideActionToast, showToast } from '../../utils/toast-utils';
import type { MarkingDay } from './useMarkingDay';

interface MarkingFooterProps {
  day: MarkingDay;
  /** Called after All present or Clear. */
  onMarkAll(): void;
  onSave(): void;
}

function getNobodyPresentMessage(marks: MarksByStudentId): string {
  const { marked } = countMarks(marks);
  return marked > 0
    ? `${formatCount(marked, 'student')} will be marked absent for this day.`
    : "Nobody is counted, so this day won't be marked.";
}

export default function MarkingFooter({
  day: { marksStore, isSaved, students },
  onMarkAll,
  onSave,
}: MarkingFooterProps): JSX.Element | null {
  const isCompact = useIsCompact();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);

  // Undo has no effect once the day is closed.
  useEffect(() => hideActionToast, []);

  function replaceMarks(marks: MarksByStudentId, message: string): void {
    const previousMarks = marksStore.getMarks();
    onMarkAll();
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

  function handleAllPresent(): void {
    replaceMarks(
      markAllPresent(marksStore.getMarks(), isSaved),
      'Marked all present',
    );
  }

  function handleClear(): void {
    replaceMarks(
      clearMarks(marksStore.getMarks(), marksStore.initialMarks),
      'Cleared all marks',
    );
  }

  function handleSave(): void {
    if (countMarks(marksStore.getMarks()).present === 0) {
      setIsConfirmOpen(true);
    } else {
      onSave();
    }
  }

  if (students.length === 0) {
    return null;
  }
  return (
    <>
      <ScreenFooter>
        <PillButton
          variant="secondary"
          icon={isCompact ? undefined : CheckCheck}
          label="All present"
          onPress={handleAllPresent}
        />
        <PillButton variant="secondary" label="Clear" onPress={handleClear} />
        <PillButton
          label="Save"
          style={!isCompact && styles.wideButton}
          onPress={handleSave}
        />
      </ScreenFooter>
      {isConfirmOpen && (
        <ConfirmModal
          icon={UserX}
          title="Save with nobody present?"
          message={getNobodyPresentMessage(marksStore.getMarks())}
          confirmLabel="Save anyway"
          onConfirm={onSave}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideButton: { minWidth: 88 },
});
