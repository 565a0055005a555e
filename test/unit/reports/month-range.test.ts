import {
  getShortcutRange,
  setRangeBound,
} from '../../../src/services/reports/month-range-service';

test.each([
  ['startMonth', '2026-11', '2026-11', '2027-02'],
  ['startMonth', '2027-03', '2027-03', '2027-03'],
  ['endMonth', '2027-03', '2027-01', '2027-03'],
  ['endMonth', '2026-12', '2026-12', '2026-12'],
])(
  'setting %s of January to February to %s gives %s to %s',
  (bound, month, startMonth, endMonth) => {
    const range = { startMonth: '2027-01', endMonth: '2027-02' };
    expect(setRangeBound(range, bound, month)).toEqual({
      startMonth,
      endMonth,
    });
  },
);

test.each([
  ['thisMonth', '2025-06', '2027-01', '2027-01'],
  ['lastMonth', '2025-06', '2026-12', '2026-12'],
  ['allMonths', '2025-06', '2025-06', '2027-01'],
  ['allMonths', undefined, '2027-01', '2027-01'],
  ['allMonths', '2027-02', '2027-01', '2027-01'],
])(
  'in January 2027, %s with a first mark in %s is %s to %s',
  (shortcut, firstMarkedMonth, startMonth, endMonth) => {
    expect(getShortcutRange(shortcut, '2027-01', firstMarkedMonth)).toEqual({
      startMonth,
      endMonth,
    });
  },
);
