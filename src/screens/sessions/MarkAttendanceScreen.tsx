import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function MarkAttendanceScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="Mark attendance" />
    </ScreenContainer>
  );
}
