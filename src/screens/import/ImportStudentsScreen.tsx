import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function ImportStudentsScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="Import students" />
    </ScreenContainer>
  );
}
