import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function StudentDetailScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="Student" />
    </ScreenContainer>
  );
}
