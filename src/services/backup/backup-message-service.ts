import moment from 'moment';
import { MAX_BACKUP_FILE_MEGABYTES } from '../../constants/limits';
import type { LocalDate, Register, Timestamp } from '../../types/entities';
import { formatRelativeDate, getLocalDate } from '../../utils/date-utils';
import { formatCount, joinDetails } from '../../utils/text-utils';
import { FileSizeError } from '../files/picked-file-service';
import { InvalidBackupError } from './backup-error';

export interface FailureDescription {
  title: string;
  message: string;
}

/** "4 classes · 126 students · 163 days". */
export function formatRecordCounts({
  classes,
  students,
  sessions,
}: Register): string {
  if (classes.length === 0) {
    return 'No classes';
  }
  const counts = [
    formatCount(classes.length, 'class', 'classes'),
    formatCount(students.length, 'student'),
    formatCount(sessions.length, 'day'),
  ];
  // No-break spaces keep each count on the same line as its noun.
  return joinDetails(...counts.map(text => text.replace(' ', '\u00A0')));
}

export function formatLastBackup(
  lastBackupAt: Timestamp | null,
  today: LocalDate,
): string {
  if (lastBackupAt === null) {
    return 'No backup saved yet';
  }
  const date = getLocalDate(lastBackupAt);
  const dayCount = moment.utc(today).diff(moment.utc(date), 'days');
  return dayCount > 1
    ? `Last backup ${dayCount} days ago`
    : `Last backup ${formatRelativeDate(date, today)}`;
}

export function describeRestoreFailure(error: unknown): FailureDescription {
  const title = 'Not a valid backup';
  if (error instanceof InvalidBackupError) {
    return { title, message: error.userMessage };
  }
  if (error instanceof FileSizeError) {
    return {
      title,
      message: `This file is too large (max ${MAX_BACKUP_FILE_MEGABYTES} MB).`,
    };
  }
  return {
    title: "Couldn't read this file",
    message: 'Check that it has finished downloading to this phone.',
  };
}

export function describeBackupFailure(error: unknown): FailureDescription {
  const title = "Couldn't back up";
  if (error instanceof InvalidBackupError) {
    return {
      title,
      message: `The backup couldn't be restored later. ${error.userMessage}`,
    };
  }
  if (error instanceof FileSizeError) {
    return {
      title,
      message: `The backup would be too large to restore (max ${MAX_BACKUP_FILE_MEGABYTES} MB). Export old classes as PDFs and delete them, then try again.`,
    };
  }
  return {
    title,
    message: 'Check that there is enough free space, then try again.',
  };
}
