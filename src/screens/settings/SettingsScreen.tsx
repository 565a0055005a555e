import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function SettingsScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="Settings" />
    </ScreenContainer>
  );
}
