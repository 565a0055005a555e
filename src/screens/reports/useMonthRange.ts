import { useState } from 'react';
import {
  getShortcutRange,
  type MonthRange,
  type RangeShortcut,
} from '../../services/reports/month-range-service';
import type { LocalMonth } from '../../types/entities';

interface MonthRangeState {
  range: MonthRange;
  /** Null after a bound is picked manually. */
  shortcut: RangeShortcut | null;
  setSelection(selection: RangeShortcut | MonthRange): void;
}

/** Stores the shortcut itself, because two shortcuts can give the same range. */
export function useMonthRange(
  currentMonth: LocalMonth,
  firstMarkedMonth: LocalMonth | undefined,
): MonthRangeState {
  const [selection, setSelection] = useState<RangeShortcut | MonthRange>(
    'thisMonth',
  );
  if (typeof selection !== 'string') {
    return { range: selection, shortcut: null, setSelection };
  }
  const range = getShortcutRange(selection, currentMonth, firstMarkedMonth);
  return { range, shortcut: selection, setSelection };
}
