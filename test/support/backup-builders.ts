import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
  buildTimestamp,
} from './builders';

/** Asha is on 3/3 and Ben on 2/3. Chen, who left an archived class, is on 0/1. */
export function buildMarkedRegister() {
  return buildRegister({
    classes: [
      buildClass(),
      buildClass({ id: 'class-2', name: 'Chemistry 10A', archived: true }),
    ],
    students: [
      buildStudent('Asha'),
      buildStudent('Ben', {
        enrollmentGaps: [{ startDate: '2027-02-01', endDate: '2027-02-28' }],
      }),
      buildStudent('Chen', {
        classId: 'class-2',
        withdrawalDate: '2027-03-02',
      }),
    ],
    sessions: [
      buildSession('2027-03-01', { present: ['Asha', 'Ben'] }),
      buildSession('2027-03-02', { present: ['Asha', 'Ben'] }),
      buildSession('2027-03-03', { present: ['Asha'], absent: ['Ben'] }),
      buildSession('2027-03-01', { absent: ['Chen'], classId: 'class-2' }),
    ],
  });
}

export function buildBackup(overrides = {}) {
  return {
    format: 'attendance-backup',
    version: 1,
    exportedAt: buildTimestamp('2027-03-13'),
    ...buildMarkedRegister(),
    ...overrides,
  };
}
