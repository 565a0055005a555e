import type { Register } from '../../src/types/entities';
import { addDays, getToday } from '../../src/utils/date-utils';
import { generateRegister, listClassDates } from './register-generator';

const SAMPLE_SEED = 12;

const DATA_SET_SIZES = {
  typical: { classCount: 8, studentCount: 40, sessionCount: 200 },
  large: { classCount: 40, studentCount: 80, sessionCount: 200 },
  largeClass: { classCount: 1, studentCount: 500, sessionCount: 220 },
};

export type DataSetName = keyof typeof DATA_SET_SIZES;

/** Classes named "Class 1" onwards, marked up to yesterday. */
export function createDataSet(name: DataSetName, seed: number): Register {
  const { classCount, studentCount, sessionCount } = DATA_SET_SIZES[name];
  const dates = listClassDates(addDays(getToday(), -1), sessionCount);
  const classOptions = Array.from({ length: classCount }, (_item, index) => ({
    name: `Class ${index + 1}`,
    studentCount,
    dates,
  }));
  return generateRegister(classOptions, seed);
}

/** One teacher's term, with two of four active classes marked today. */
function createSampleRegister(): Register {
  const today = getToday();
  const yesterday = addDays(today, -1);
  return generateRegister(
    [
      {
        name: 'Physics 11B',
        note: 'Section B',
        studentCount: 40,
        dates: listClassDates(yesterday, 48),
        joinDateIndexes: { 4: 36 },
        rateFactors: { 20: 0.7, 34: 0.45, 42: 0.7 },
      },
      {
        name: 'Chemistry 12A',
        note: 'Lab group',
        studentCount: 32,
        dates: [...listClassDates(yesterday, 43), today],
        getRollNumber: position => `26CH${String(position).padStart(3, '0')}`,
      },
      {
        name: 'Maths 10C',
        note: 'Room 14',
        studentCount: 45,
        dates: [...listClassDates(yesterday, 47), today],
      },
      {
        name: 'Evening Tuition',
        note: 'Mon, Wed and Fri',
        studentCount: 10,
        dates: listClassDates(yesterday, 27, [1, 3, 5]),
        getRollNumber: () => null,
        joinDateIndexes: { 2: 15 },
        withdrawalDateIndexes: { 6: 18 },
      },
      {
        name: 'Physics 10A',
        note: 'Last term',
        archived: true,
        studentCount: 36,
        dates: listClassDates(addDays(today, -100), 52),
      },
    ],
    SAMPLE_SEED,
  );
}

/** The benchmark data set called `name`, or the sample term for any other name. */
export function createRegisterByName(name: string): Register {
  return Object.hasOwn(DATA_SET_SIZES, name)
    ? createDataSet(name as DataSetName, SAMPLE_SEED)
    : createSampleRegister();
}
