import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';

export default function ExportReportScreen(): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="Export PDF" />
    </ScreenContainer>
  );
}
