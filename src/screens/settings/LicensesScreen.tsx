import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function LicensesScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="Licences" />
    </ScreenContainer>
  );
}
