import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function AboutScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="About" />
    </ScreenContainer>
  );
}
