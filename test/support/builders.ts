/** A Thursday. The clock of every test is on this date unless the test sets it. */
export const TODAY = '2027-03-25';
export const YESTERDAY = '2027-03-24';
export const TOMORROW = '2027-03-26';

export const CLASS_ID = 'class-1';

/** The timestamp of a local date and time. */
export function buildTimestamp(date, time = '09:00') {
  return new Date(`${date}T${time}`).toISOString();
}

const TERM_START = buildTimestamp('2027-01-04');

export function buildClass(overrides = {}) {
  return {
    id: CLASS_ID,
    name: 'Physics 11B',
    note: null,
    archived: false,
    createdAt: TERM_START,
    updatedAt: TERM_START,
    ...overrides,
  };
}

/** The id defaults to `name`, so sessions can list students by name. */
export function buildStudent(name, overrides = {}) {
  return {
    id: name,
    classId: CLASS_ID,
    name,
    rollNo: null,
    createdAt: TERM_START,
    order: 0,
    ...overrides,
  };
}

/** "Student 1" onwards, with roll numbers from 1. */
export function buildStudents(studentCount) {
  return Array.from({ length: studentCount }, (_item, index) =>
    buildStudent(`Student ${index + 1}`, {
      rollNo: String(index + 1),
      order: index,
    }),
  );
}

export function buildSession(
  date,
  { present = [], absent = [], classId = CLASS_ID },
) {
  return {
    id: `${classId}/${date}`,
    classId,
    date,
    presentIds: present,
    markedIds: [...present, ...absent],
    updatedAt: buildTimestamp(date),
  };
}

export function buildRegister({
  classes = [buildClass()],
  students = [],
  sessions = [],
} = {}) {
  return { classes, students, sessions };
}
