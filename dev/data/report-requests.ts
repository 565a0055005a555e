import {
  MAX_CLASS_NAME_LENGTH,
  MAX_CLASS_NOTE_LENGTH,
  MAX_ROLL_NUMBER_LENGTH,
  MAX_STUDENT_NAME_LENGTH,
} from '../../src/constants/limits';
import type { ReportRequest } from '../../src/services/reports/report-data-service';
import { sortStudents } from '../../src/services/students/roster-service';
import { getMonth } from '../../src/utils/date-utils';
import { generateRegister, listClassDates } from './register-generator';

const LAST_DATE = '2027-03-31';
const ALL_ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const NAMES_BY_SCRIPT = {
  latin: 'María de los Ángeles Wolfeschlegelsteinhausen ',
  upperCase: 'MOHAMMED WAQAR AHMED CHOWDHURY ',
  arabic: 'عبد الرحمن بن محمد الشمسي ',
  devanagari: 'श्रीमती लक्ष्मीनारायण त्रिपाठी ',
  tamil: 'வெங்கடநரசிம்மராஜு கண்ணன் ',
  cyrillic: 'Щербакова Жанна Юрьевна ',
  chinese: '欧阳明月',
};

/** A class marked on each of the `dayCount` days up to 31 March 2027. */
export function createReportRequest(
  studentCount: number,
  dayCount: number,
  seed: number = 1,
): ReportRequest {
  const dates = listClassDates(LAST_DATE, dayCount, ALL_ISO_WEEKDAYS);
  const { classes, students, sessions } = generateRegister(
    [{ name: 'Physics 11B', note: 'Section B', studentCount, dates }],
    seed,
  );
  return {
    classGroup: classes[0],
    roster: sortStudents(students),
    sessions,
    range: { startMonth: getMonth(dates[0]), endMonth: getMonth(LAST_DATE) },
    exportDate: LAST_DATE,
  };
}

/** Fills every text field to its maximum length, cycling through `names`. */
export function maximizeTextLengths(
  request: ReportRequest,
  names: string[] = Object.values(NAMES_BY_SCRIPT),
): ReportRequest {
  return {
    ...request,
    classGroup: {
      ...request.classGroup,
      name: ''.padEnd(MAX_CLASS_NAME_LENGTH, names[0]),
      note: ''.padEnd(MAX_CLASS_NOTE_LENGTH, names[0]),
    },
    roster: request.roster.map((student, index) => ({
      ...student,
      name: ''.padEnd(MAX_STUDENT_NAME_LENGTH, names[index % names.length]),
      rollNo: String(index + 1).padStart(MAX_ROLL_NUMBER_LENGTH, '2027MW0'),
    })),
  };
}
