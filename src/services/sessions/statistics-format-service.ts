import type { AttendanceCounts } from '../../types/entities';
import { calculatePercent } from './statistics-service';

/** "28.8%", "100%", or "—" when nothing is marked. */
export function formatPercent(counts: AttendanceCounts): string {
  const percent = calculatePercent(counts);
  return percent === null ? '—' : `${percent}%`;
}

export function formatFraction({ present, marked }: AttendanceCounts): string {
  return `${present}/${marked}`;
}
