import CheckCheck from 'lucide-react-native/icons/check-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmModal, PillButton, ScreenFooter } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import { hideActionToast } from '../../utils/toast-utils';
import { applyAllPresent, applyClear } from './mark-actions';
import { getSaveWarning, type SaveWarning } from './save-warning-utils';
import type { MarkingDay } from './useMarkingDay';

interface MarkingFooterProps {
  day: MarkingDay;
  highlightedStudentId: string | undefined;
  /** Called after All present or Clear. */
  onMarkAll(): void;
  onSave(): void;
}

export default function MarkingFooter({
  day,
  highlightedStudentId,
  onMarkAll,
  onSave,
}: MarkingFooterProps): JSX.Element | null {
  const isCompact = useIsCompact();
  const [warning, setWarning] = useState<SaveWarning | null>(null);

  // Undo has no effect once the day is closed.
  useEffect(() => hideActionToast, []);

  function handleAllPresent(): void {
    applyAllPresent(day);
    onMarkAll();
  }

  function handleClear(): void {
    applyClear(day);
    onMarkAll();
  }

  function handleSave(): void {
    const saveWarning = getSaveWarning(day, highlightedStudentId);
    if (saveWarning) {
      setWarning(saveWarning);
    } else {
      onSave();
    }
  }

  if (day.students.length === 0) {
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
      {warning && (
        <ConfirmModal
          {...warning}
          icon={UserX}
          confirmLabel="Save anyway"
          onConfirm={onSave}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wideButton: { minWidth: 88 },
});
