import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ConfirmModal, Divider, ThemedText } from '../../components';
import { formatRecordCounts } from '../../services/backup/backup-message-service';
import { SPACING } from '../../themes';
import type { Register } from '../../types/entities';
import { formatDate, getLocalDate } from '../../utils/date-utils';
import FailureModal from './FailureModal';
import type { RestoreFlow } from './useRestore';

interface RegisterSummaryProps {
  label: string;
  register: Register | null;
}

function RegisterSummary({
  label,
  register,
}: RegisterSummaryProps): JSX.Element {
  return (
    <View accessible style={styles.summary}>
      <ThemedText variant="caption" color="textSecondary">
        {label}
      </ThemedText>
      <ThemedText variant="label">
        {register
          ? formatRecordCounts(register)
          : "Data that couldn't be opened"}
      </ThemedText>
    </View>
  );
}

interface RestoreModalProps {
  restore: RestoreFlow;
}

/** The open dialog of `restore`, if it has one. */
export default function RestoreModal({
  restore: { currentRegister, dialog, applyBackup, closeDialog },
}: RestoreModalProps): JSX.Element | null {
  if (dialog === null) {
    return null;
  }
  if (dialog.kind === 'failure') {
    return <FailureModal failure={dialog.failure} onClose={closeDialog} />;
  }

  const { backup } = dialog;
  const backupDate = formatDate(getLocalDate(backup.exportedAt), 'fullDate');
  return (
    <ConfirmModal
      isDestructive
      icon={ArchiveRestore}
      title="Replace all current data?"
      confirmLabel="Replace"
      onConfirm={() => applyBackup(backup)}
      onClose={closeDialog}
    >
      <Card>
        <RegisterSummary label="On this phone" register={currentRegister} />
        <Divider />
        <RegisterSummary
          label={`In the backup of ${backupDate}`}
          register={backup}
        />
      </Card>
    </ConfirmModal>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.md },
});
