import { useState } from 'react';
import { MAX_BACKUP_FILE_MEGABYTES } from '../../constants/limits';
import { useAdapters } from '../../hooks/useAdapters';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { readBackupFile } from '../../services/backup/backup-file-service';
import {
  describeRestoreFailure,
  type FailureDescription,
} from '../../services/backup/backup-message-service';
import type { BackupFile } from '../../services/backup/backup-schemas';
import type { Register } from '../../types/entities';
import { waitForPaint } from '../../utils/frame-utils';
import { logError } from '../../utils/log-utils';
import { showSaveErrorToast, showToast } from '../../utils/toast-utils';

type RestoreDialog =
  | { kind: 'confirmation'; backup: BackupFile }
  | { kind: 'failure'; failure: FailureDescription };

export interface RestoreFlow {
  /** The data that a restore replaces. Null when storage is unreadable. */
  currentRegister: Register | null;
  /** Null while idle. */
  busyLabel: string | null;
  dialog: RestoreDialog | null;
  pickBackup(): void;
  applyBackup(backup: BackupFile): void;
  closeDialog(): void;
}

/** `replaceData` must reject, and change nothing, when its write fails. */
export function useRestore(
  currentRegister: Register | null,
  replaceData: (register: Register) => Promise<void>,
): RestoreFlow {
  const { filePicker, fileSystem } = useAdapters();
  const { isRunning, runTask } = useExclusiveTask();
  const [taskLabel, setTaskLabel] = useState('');
  const [dialog, setDialog] = useState<RestoreDialog | null>(null);

  async function pickBackup(): Promise<void> {
    setTaskLabel('Opening backup…');
    try {
      const file = await filePicker.pickFile(
        'backup',
        MAX_BACKUP_FILE_MEGABYTES,
      );
      if (file) {
        await waitForPaint();
        const backup = await readBackupFile(fileSystem, file);
        setDialog({ kind: 'confirmation', backup });
      }
    } catch (error) {
      logError(error);
      setDialog({ kind: 'failure', failure: describeRestoreFailure(error) });
    }
  }

  // Reports through toasts, because replacing the data can unmount the caller.
  async function applyBackup(backup: BackupFile): Promise<void> {
    setTaskLabel('Restoring…');
    await waitForPaint();
    try {
      await replaceData(backup);
      showToast({ message: 'Backup restored' });
    } catch (error) {
      logError(error);
      showSaveErrorToast();
    }
  }

  return {
    currentRegister,
    busyLabel: isRunning ? taskLabel : null,
    dialog,
    pickBackup: () => runTask(pickBackup),
    applyBackup: backup => runTask(() => applyBackup(backup)),
    closeDialog: () => setDialog(null),
  };
}
