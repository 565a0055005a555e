import { useAdapters } from '../../hooks/useAdapters';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { overwriteStorage } from '../../redux';
import type { Register } from '../../types/entities';
import { waitForPaint } from '../../utils/frame-utils';
import { showSaveErrorToast, showToast } from '../../utils/toast-utils';
import { useRestore, type RestoreFlow } from './useRestore';

interface RecoveryFlow {
  isReloading: boolean;
  restore: RestoreFlow;
  retryLoad(): void;
  eraseData(): void;
}

/** Writes to storage directly, because no store exists after a failed load. */
export function useRecovery(reloadStore: () => Promise<boolean>): RecoveryFlow {
  const { storage } = useAdapters();
  const { isRunning, runTask } = useExclusiveTask();
  const restore = useRestore(null, replaceData);

  async function replaceData(register?: Register): Promise<void> {
    await overwriteStorage(storage, register);
    if (!(await reloadStore())) {
      throw new Error('Storage is unreadable after overwriteStorage');
    }
  }

  async function retryLoad(): Promise<void> {
    await waitForPaint();
    if (!(await reloadStore())) {
      showToast({
        message: "Still couldn't open your data. Try restarting your phone.",
        isError: true,
      });
    }
  }

  return {
    isReloading: isRunning,
    restore,
    retryLoad: () => runTask(retryLoad),
    eraseData: () => runTask(() => replaceData().catch(showSaveErrorToast)),
  };
}
