import fc from 'fast-check';
import { getReportFileName } from '../../../src/services/reports/report-file-service';
import { buildClass, buildStudent } from '../../support/builders';

function getFileName(className, studentName?, endMonth = '2027-04') {
  return getReportFileName({
    classGroup: buildClass({ name: className }),
    student: studentName && buildStudent(studentName),
    range: { startMonth: '2027-03', endMonth },
  });
}

test.each([
  ['Physics 11B', 'Physics 11B'],
  ['10/A: #1', '10 A 1'],
  ['../..\\50% "A"?', '50 A'],
  ['C++ (Year-2)', 'C++ (Year-2)'],
  ['भौतिकी ११', 'भौतिकी ११'],
  ['زیست\u200Cشناسی', 'زیست\u200Cشناسی'],
  ['❤️ ???', 'Attendance'],
])('the class %s is named %s', (className, expectedSubject) => {
  expect(getFileName(className)).toBe(
    `${expectedSubject} Mar 2027 - Apr 2027.pdf`,
  );
});

test("a student's report of one month names the student and the month once", () => {
  expect(getFileName('Physics 11B', 'Asha Rao', '2027-03')).toBe(
    'Asha Rao Physics 11B Mar 2027.pdf',
  );
});

test.each(['क', 'ش', '한', '𠮷'])(
  'maximum-length names of %s fit in 255 bytes',
  letter => {
    const fileName = getFileName(''.padEnd(80, letter), ''.padEnd(100, letter));
    expect(fileName).toMatch(
      new RegExp(`^[${letter} ]{20,} Mar 2027 - Apr 2027.pdf$`, 'u'),
    );
    expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(
      255,
    );
  },
);

test('any names give a safe file name of at most 255 bytes', () => {
  const name = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 100, size: 'max' }),
    fc.string({ unit: 'binary-ascii', minLength: 1 }),
  );
  fc.assert(
    fc.property(name, name, (className, studentName) => {
      const fileName = getFileName(className, studentName);
      expect(fileName).toMatch(/^[^ .][^/\\:*?"<>|#%\p{Cc}\p{Cs}]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
