import type { JSX } from 'react';
import { formatPercent } from '../../services/sessions/statistics-format-service';
import { getAttendanceTone } from '../../services/sessions/statistics-service';
import type { AttendanceCounts } from '../../types/entities';
import Badge from './Badge';

interface PercentBadgeProps {
  counts: AttendanceCounts;
}

export default function PercentBadge({
  counts,
}: PercentBadgeProps): JSX.Element {
  return (
    <Badge label={formatPercent(counts)} tone={getAttendanceTone(counts)} />
  );
}
