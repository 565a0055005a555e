import type { JSX } from 'react';
import { StatisticsCard } from '../../components';
import { BELOW_TARGET_LABEL } from '../../constants/thresholds';
import { useStoreSelector } from '../../hooks/useStore';
import { selectClassSessions } from '../../redux';
import { formatPercent } from '../../services/sessions/statistics-format-service';
import { sumSessionCounts } from '../../services/sessions/statistics-service';
import type { ClassGroup } from '../../types/entities';
import ArchivedBanner from './ArchivedBanner';
import ClassActionTiles from './ClassActionTiles';
import MarkTodayButton from './MarkTodayButton';

interface ClassOverviewProps {
  classGroup: ClassGroup;
  belowTargetCount: number;
}

export default function ClassOverview({
  classGroup,
  belowTargetCount,
}: ClassOverviewProps): JSX.Element {
  const sessions = useStoreSelector(state =>
    selectClassSessions(state, classGroup.id),
  );
  return (
    <>
      {classGroup.archived && <ArchivedBanner classGroup={classGroup} />}
      <StatisticsCard
        statistics={[
          {
            label: 'Attendance',
            value: formatPercent(sumSessionCounts(sessions)),
          },
          { label: 'Days marked', value: sessions.length },
          {
            label: BELOW_TARGET_LABEL,
            value: belowTargetCount,
            color: belowTargetCount > 0 ? 'warningText' : 'text',
          },
        ]}
      />
      <MarkTodayButton classGroup={classGroup} />
      <ClassActionTiles classId={classGroup.id} />
    </>
  );
}
