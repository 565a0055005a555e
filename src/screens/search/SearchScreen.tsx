import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function SearchScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="Search" />
    </ScreenContainer>
  );
}
