import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { ReportRequest } from '../../services/reports/report-data-service';
import { createReportFile } from '../../services/reports/report-file-service';
import { waitForPaint } from '../../utils/frame-utils';
import { logError } from '../../utils/log-utils';

const RENDER_ERROR_MESSAGE =
  "Couldn't create the PDF. Try again, or choose fewer months.";
const SHARE_ERROR_MESSAGE = "Couldn't share the PDF, try again";

interface ReportSharing {
  isSharing: boolean;
  errorMessage: string | null;
  shareReport(request: ReportRequest): Promise<void>;
}

export function useReportSharing(): ReportSharing {
  const adapters = useAdapters();
  const navigation = useNavigation();
  const { isRunning, runTask } = useExclusiveTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleError(error: unknown, message: string): void {
    logError(error);
    setErrorMessage(message);
  }

  async function exportReport(request: ReportRequest): Promise<void> {
    setErrorMessage(null);
    await waitForPaint();
    const file = await createReportFile(adapters, request).catch(error =>
      handleError(error, RENDER_ERROR_MESSAGE),
    );
    // Leaving the screen cancels the export.
    if (file && navigation.isFocused()) {
      await adapters.shareSheet
        .shareFile(file)
        .catch(error => handleError(error, SHARE_ERROR_MESSAGE));
    }
  }

  return {
    isSharing: isRunning,
    errorMessage,
    shareReport: request => runTask(() => exportReport(request)),
  };
}
