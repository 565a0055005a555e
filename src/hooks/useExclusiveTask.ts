import { useCallback, useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Runs `task`, or does nothing while an earlier task is running. */
  runTask(task: () => Promise<unknown>): Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update renders.
  const isLocked = useRef(false);

  const runTask = useCallback(async (task: () => Promise<unknown>) => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }, []);

  return { isRunning, runTask };
}
