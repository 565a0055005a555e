import fc from 'fast-check';
import { buildSession, CLASS_ID } from './builders';

/** Includes ids that break plain-object keys, joined strings and unescaped JSON. */
export const STUDENT_IDS = ['a', 'b', 'a,b', '__proto__', '"]\\', '😀\uD800'];

export const dateArbitrary = fc
  .integer({ min: 10, max: 25 })
  .map(day => `2027-03-${day}`);

/** Several sessions of one class that share one `markedIds` array. */
const sessionGroupArbitrary = fc
  .tuple(
    fc.constantFrom(CLASS_ID, '__proto__'),
    fc.shuffledSubarray(STUDENT_IDS),
  )
  .chain(([classId, markedIds]) =>
    fc.array(
      fc
        .tuple(dateArbitrary, fc.subarray(markedIds))
        .map(([date, presentIds]) => ({
          ...buildSession(date, { classId }),
          presentIds,
          markedIds,
        })),
      { maxLength: 3 },
    ),
  );

export const sessionsArbitrary = fc
  .array(sessionGroupArbitrary)
  .map(groups => groups.flat());
