import type { LocalDate, Student } from '../../types/entities';
import { addDays, getEndOfDay, isDateInRange } from '../../utils/date-utils';

/** Keeps the date of a student who has already left. */
export function withdrawStudent(student: Student, today: LocalDate): Student {
  return { ...student, withdrawalDate: student.withdrawalDate ?? today };
}

/** Records the gap, so that a day in it that is marked later adds no absence. */
export function reenrollStudent(
  { withdrawalDate, ...student }: Student,
  today: LocalDate,
): Student {
  if (withdrawalDate === undefined || withdrawalDate >= today) {
    return student;
  }
  const gap = { startDate: withdrawalDate, endDate: addDays(today, -1) };
  return {
    ...student,
    enrollmentGaps: [...(student.enrollmentGaps ?? []), gap],
  };
}

export function isInEnrollmentGap(
  { enrollmentGaps = [] }: Student,
  date: LocalDate,
): boolean {
  return enrollmentGaps.some(gap => isDateInRange(date, gap));
}

export function isAddedAfter(
  student: Student,
  epochMilliseconds: number,
): boolean {
  return Date.parse(student.createdAt) > epochMilliseconds;
}

/** Whether `date` is before the student was added, or in an enrollment gap. */
export function isOutsideEnrollment(
  student: Student,
  date: LocalDate,
): boolean {
  return (
    isAddedAfter(student, getEndOfDay(date).getTime()) ||
    isInEnrollmentGap(student, date)
  );
}
