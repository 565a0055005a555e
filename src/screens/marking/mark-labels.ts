import type { Mark } from '../../types/entities';

export const MARK_LABELS: Record<Mark, string> = {
  present: 'Present',
  absent: 'Absent',
  notCounted: 'Not counted',
};
