import moment from 'moment';
import { v4 as createUuid } from 'uuid';
import type {
  ClassGroup,
  LocalDate,
  Register,
  Session,
  Student,
  Timestamp,
} from '../../src/types/entities';
import { addDays } from '../../src/utils/date-utils';
import { generateNames } from './names';
import { createRandomSource, pickIndex, type RandomSource } from './random';

export interface ClassOptions {
  name: string;
  note?: string;
  archived?: boolean;
  studentCount: number;
  /** Ascending, with at least one date. */
  dates: LocalDate[];
  /** Defaults to the one-based position. */
  getRollNumber?(position: number): string | null;
  /** Maps a student index to the index in `dates` of their first session. */
  joinDateIndexes?: Record<number, number>;
  /** Maps a student index to the index in `dates` of their withdrawal. */
  withdrawalDateIndexes?: Record<number, number>;
  /** Maps an index in `dates` to a multiplier of that day's attendance. */
  rateFactors?: Record<number, number>;
}

/** The last `dateCount` dates up to `lastDate` that fall on `isoWeekdays`. */
export function listClassDates(
  lastDate: LocalDate,
  dateCount: number,
  isoWeekdays: number[] = [1, 2, 3, 4, 5],
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (
    let date = lastDate;
    dates.length < dateCount;
    date = addDays(date, -1)
  ) {
    if (isoWeekdays.includes(moment(date).isoWeekday())) {
      dates.unshift(date);
    }
  }
  return dates;
}

function generateId(getRandom: RandomSource): string {
  const random = Uint8Array.from({ length: 16 }, () =>
    pickIndex(getRandom, 256),
  );
  return createUuid({ random });
}

/** About one student in ten attends poorly. */
function generateAttendanceRate(getRandom: RandomSource): number {
  return getRandom() < 0.1
    ? 0.42 + getRandom() * 0.32
    : 0.86 + getRandom() * 0.14;
}

function getStartTimestamp(date: LocalDate): Timestamp {
  return new Date(`${date}T00:00`).toISOString();
}

function generateClass(
  options: ClassOptions,
  getRandom: RandomSource,
): Register {
  const { dates, getRollNumber = String } = options;
  const createdAt = getStartTimestamp(dates[0]);
  const classGroup: ClassGroup = {
    id: generateId(getRandom),
    name: options.name,
    note: options.note ?? null,
    archived: options.archived ?? false,
    createdAt,
    updatedAt: createdAt,
  };

  const names = generateNames(getRandom, options.studentCount);
  const enrolments = names.sort().map((name, index) => {
    const startIndex = options.joinDateIndexes?.[index] ?? 0;
    const endIndex = options.withdrawalDateIndexes?.[index] ?? dates.length;
    const student: Student = {
      id: generateId(getRandom),
      classId: classGroup.id,
      name,
      rollNo: getRollNumber(index + 1),
      createdAt: getStartTimestamp(dates[startIndex]),
      order: index,
      ...(endIndex < dates.length && { withdrawalDate: dates[endIndex] }),
    };
    return {
      student,
      startIndex,
      endIndex,
      rate: generateAttendanceRate(getRandom),
    };
  });

  const sessions = dates.map((date, index): Session => {
    const marked = enrolments.filter(
      ({ startIndex, endIndex }) => startIndex <= index && index < endIndex,
    );
    const rateFactor = options.rateFactors?.[index] ?? 1;
    const present = marked.filter(
      ({ rate }) => getRandom() < rate * rateFactor,
    );
    return {
      id: generateId(getRandom),
      classId: classGroup.id,
      date,
      presentIds: present.map(({ student }) => student.id),
      markedIds: marked.map(({ student }) => student.id),
      updatedAt: getStartTimestamp(date),
    };
  });

  const students = enrolments.map(({ student }) => student);
  return { classes: [classGroup], students, sessions };
}

export function generateRegister(
  classOptions: ClassOptions[],
  seed: number,
): Register {
  const getRandom = createRandomSource(seed);
  const registers = classOptions.map(options =>
    generateClass(options, getRandom),
  );
  return {
    classes: registers.flatMap(({ classes }) => classes),
    students: registers.flatMap(({ students }) => students),
    sessions: registers.flatMap(({ sessions }) => sessions),
  };
}
