import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { ReportRequest } from '../../services/reports/report-data-service';
import { createReportFile } from '../../services/reports/report-file-service';
import { waitForPaint } from '../../utils/frame-utils';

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

  async function exportReport(request: ReportRequest): Promise<void> {
    setErrorMessage(null);
    await waitForPaint();
    const file = await createReportFile(adapters, request).catch(() =>
      setErrorMessage(RENDER_ERROR_MESSAGE),
    );
    // Leaving the screen cancels the export.
    if (file && navigation.isFocused()) {
      await adapters.shareSheet
        .shareFile(file)
        .catch(() => setErrorMessage(SHARE_ERROR_MESSAGE));
    }
  }

  return {
    isSharing: isRunning,
    errorMessage,
    shareReport: request => runTask(() => exportReport(request)),
  };
}
