import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import {
  EmptyState,
  IconCircle,
  PillButton,
  ScreenContainer,
  ScreenScrollView,
} from '../../components';

interface RecoveryScreenProps {
  /** Reads storage again. Resolves to whether the store was loaded. */
  onReload(): Promise<boolean>;
}

export default function RecoveryScreen({
  onReload,
}: RecoveryScreenProps): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconCircle icon={TriangleAlert} tone="danger" />}
          title="Couldn't open your data"
          message="Nothing has been changed or erased."
        >
          <PillButton label="Try again" onPress={onReload} />
        </EmptyState>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
