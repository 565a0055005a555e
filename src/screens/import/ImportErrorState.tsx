import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type JSX } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyState, IconCircle } from '../../components';
import {
  MAX_IMPORT_FILE_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_UNPACKED_MEGABYTES,
} from '../../constants/limits';
import type {
  ImportError,
  ImportErrorCode,
} from '../../services/import/import-error';

/** `explanation` continues a sentence that starts with the file name. */
const ERROR_TEXTS: Record<
  ImportErrorCode,
  { title: string; explanation: string }
> = {
  parseError: {
    title: "Couldn't read this file",
    explanation:
      'may be damaged, locked with a password, or not a CSV or Excel file.',
  },
  noDataRows: {
    title: 'No students in this file',
    explanation:
      'has no list of names. In an Excel file, put the list on the first sheet.',
  },
  invalidEncoding: {
    title: 'This file is not UTF-8',
    explanation:
      'would import with garbled names. Open it in your spreadsheet app and save it as "CSV UTF-8" or .xlsx.',
  },
  rowLimitExceeded: {
    title: `File too large (max ${MAX_IMPORT_ROW_COUNT} rows)`,
    explanation: 'has too many rows. Copy this class into a file of its own.',
  },
  fileSizeExceeded: {
    title: `File too large (max ${MAX_IMPORT_FILE_MEGABYTES} MB)`,
    explanation: `is over ${MAX_IMPORT_FILE_MEGABYTES} MB, or over ${MAX_IMPORT_UNPACKED_MEGABYTES} MB once unpacked. Copy the names and roll numbers into a new file.`,
  },
};

interface ImportErrorStateProps {
  error: ImportError;
  /** Null when the picker failed before it reported a name. */
  fileName: string | null;
}

export default function ImportErrorState({
  error,
  fileName,
}: ImportErrorStateProps): JSX.Element {
  const { title } = ERROR_TEXTS[error.code];
  const explanation = error.quoteRowNumber
    ? `has a stray quotation mark (") in row ${error.quoteRowNumber}. Remove it and try again.`
    : ERROR_TEXTS[error.code].explanation;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <EmptyState
      illustration={<IconCircle icon={FileX} tone="danger" />}
      title={title}
      message={`${fileName ?? 'The file'} ${explanation} Nothing was added.`}
    />
  );
}
