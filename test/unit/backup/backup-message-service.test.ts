import { InvalidBackupError } from '../../../src/services/backup/backup-error';
import {
  describeBackupFailure,
  formatLastBackup,
  formatRecordCounts,
} from '../../../src/services/backup/backup-message-service';
import { FileSizeError } from '../../../src/services/files/picked-file-service';
import {
  buildRegister,
  buildSession,
  buildStudent,
  buildTimestamp,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../support/builders';

test.each([
  ['No backup saved yet', null],
  ['Last backup today', buildTimestamp(TODAY, '00:05')],
  ['Last backup yesterday', buildTimestamp(YESTERDAY, '23:55')],
  ['Last backup 12 days ago', buildTimestamp('2027-03-13')],
  ['Last backup 26 Mar', buildTimestamp(TOMORROW)],
])('formatLastBackup returns "%s"', (expected, lastBackupAt) => {
  expect(formatLastBackup(lastBackupAt, TODAY)).toBe(expected);
});

test('formatRecordCounts uses singular nouns for counts of 1', () => {
  const register = buildRegister({
    students: [buildStudent('Asha')],
    sessions: [buildSession(TODAY, { present: ['Asha'] })],
  });
  expect(formatRecordCounts(register)).toBe(
    '1\u00A0class · 1\u00A0student · 1\u00A0day',
  );
});

test.each([
  ['too large to restore (max 100 MB)', new FileSizeError()],
  ['The cause.', new InvalidBackupError('The cause.')],
  ['enough free space', new Error('ENOSPC')],
])('describeBackupFailure reports "%s"', (expected, error) => {
  expect(describeBackupFailure(error).message).toContain(expected);
});
