import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function ClassCalendarScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="Calendar" />
    </ScreenContainer>
  );
}
