import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { MAX_IMPORT_FILE_MEGABYTES } from '../../constants/limits';
import { useAdapters } from '../../hooks/useAdapters';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { ImportError } from '../../services/import/import-error';
import {
  convertToImportError,
  loadClassList,
  type ClassList,
} from '../../services/import/import-service';
import { waitForPaint } from '../../utils/frame-utils';
import { logError } from '../../utils/log-utils';

export type PromptState =
  | { status: 'idle' }
  | { status: 'loading'; fileName: string }
  | { status: 'failed'; fileName: string | null; error: ImportError };

type ImportFileState =
  | PromptState
  | {
      status: 'loaded';
      fileId: string;
      fileName: string;
      classList: ClassList;
    };

interface ImportFile {
  fileState: ImportFileState;
  /** Keeps the current state when the picker is cancelled. */
  chooseFile(): void;
}

export function useImportFile(): ImportFile {
  const { filePicker, fileSystem } = useAdapters();
  const { runTask } = useExclusiveTask();
  const [fileState, setFileState] = useState<ImportFileState>({
    status: 'idle',
  });

  async function pickAndLoadFile(): Promise<void> {
    let fileName: string | null = null;
    try {
      const file = await filePicker.pickFile(
        'spreadsheet',
        MAX_IMPORT_FILE_MEGABYTES,
      );
      if (!file) {
        return;
      }
      fileName = file.name;
      setFileState({ status: 'loading', fileName });
      await waitForPaint();
      const classList = await loadClassList(fileSystem, file);
      setFileState({
        status: 'loaded',
        fileId: createUuid(),
        fileName,
        classList,
      });
    } catch (error) {
      logError(error);
      setFileState({
        status: 'failed',
        fileName,
        error: convertToImportError(error),
      });
    }
  }

  return { fileState, chooseFile: () => runTask(pickAndLoadFile) };
}
