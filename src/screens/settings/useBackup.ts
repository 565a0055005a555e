import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useStoreDispatch } from '../../hooks/useStore';
import { updateSettings } from '../../redux';
import { writeBackupFile } from '../../services/backup/backup-file-service';
import {
  describeBackupFailure,
  type FailureDescription,
} from '../../services/backup/backup-message-service';
import type { OutputFile } from '../../types/adapters';
import type { Register } from '../../types/entities';
import { getCurrentTimestamp } from '../../utils/date-utils';
import { waitForPaint } from '../../utils/frame-utils';
import { logError } from '../../utils/log-utils';
import { showToast } from '../../utils/toast-utils';

interface BackupFlow {
  isBusy: boolean;
  failure: FailureDescription | null;
  saveBackup(): void;
  shareBackup(): void;
  clearFailure(): void;
}

export function useBackup(register: Register): BackupFlow {
  const { filePicker, fileSystem, shareSheet } = useAdapters();
  const dispatch = useStoreDispatch();
  const { isRunning, runTask } = useExclusiveTask();
  const [failure, setFailure] = useState<FailureDescription | null>(null);

  function runBackup(exportFile: (file: OutputFile) => Promise<void>): void {
    runTask(async () => {
      await waitForPaint();
      try {
        await exportFile(
          await writeBackupFile(fileSystem, register, getCurrentTimestamp()),
        );
      } catch (error) {
        logError(error);
        setFailure(describeBackupFailure(error));
      }
    });
  }

  async function saveFile(file: OutputFile): Promise<void> {
    if (!(await filePicker.saveFile(file))) {
      return;
    }
    try {
      await dispatch(updateSettings({ lastBackupAt: getCurrentTimestamp() }));
      showToast({ message: 'Backup saved' });
    } catch (error) {
      logError(error);
      // The usual save error would suggest that the file is missing.
      showToast({
        message: "Backup saved, but the last backup date couldn't be updated",
        isError: true,
      });
    }
  }

  return {
    isBusy: isRunning,
    failure,
    saveBackup: () => runBackup(saveFile),
    // Leaves lastBackupAt unchanged, because Android's share result is unreliable.
    shareBackup: () => runBackup(file => shareSheet.shareFile(file)),
    clearFailure: () => setFailure(null),
  };
}
