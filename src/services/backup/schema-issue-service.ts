import type { z } from 'zod';
import { BACKUP_VERSION } from './backup-schemas';

export const WRONG_FORMAT_MESSAGE =
  'This is a different kind of file. Look for one named "Rolltick backup" with a date.';

const NEWER_VERSION_MESSAGE =
  'This backup is from a newer version of Rolltick. Update the app and try again.';

const FIELD_LABELS: Record<PropertyKey, string> = {
  version: 'version',
  exportedAt: 'date',
  classes: 'list of classes',
  students: 'list of students',
  sessions: 'list of days',
  id: 'ID',
  classId: 'class',
  name: 'name',
  note: 'note',
  archived: 'archive status',
  rollNo: 'roll number',
  order: 'position',
  withdrawalDate: 'leaving date',
  enrollmentGaps: 'list of periods away',
  date: 'date',
  presentIds: 'list of present students',
  markedIds: 'list of marked students',
  createdAt: 'creation date',
  updatedAt: 'edit date',
};

/** `subject` names the record for the user, as in "student 3 in this file". */
export function describeRecordIssue(
  issue: z.core.$ZodIssue,
  subject: string,
): string {
  const fieldName = issue.path.at(0);
  if (fieldName === undefined) {
    return `The details of ${subject} are missing.`;
  }
  const problem =
    issue.code === 'too_big'
      ? `too long (max ${issue.maximum} characters)`
      : 'missing or not valid';
  return `The ${FIELD_LABELS[fieldName]} of ${subject} is ${problem}.`;
}

/** `issue` must come from a parse with `reportInput`. */
export function describeEnvelopeIssue(issue: z.core.$ZodIssue): string {
  const fieldName = issue.path.at(0);
  if (fieldName === undefined || fieldName === 'format') {
    return WRONG_FORMAT_MESSAGE;
  }
  if (fieldName === 'version' && Number(issue.input) > BACKUP_VERSION) {
    return NEWER_VERSION_MESSAGE;
  }
  return `This backup's ${FIELD_LABELS[fieldName]} is missing or not valid.`;
}
