import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type JSX } from 'react';
import {
  ConfirmModal,
  EmptyState,
  IconCircle,
  PillButton,
  ScreenContainer,
  ScreenScrollView,
  TextButton,
} from '../../components';
import RestoreButton from './RestoreButton';
import { useRecovery } from './useRecovery';

interface RecoveryScreenProps {
  /** Reads storage again. Resolves to whether the store was loaded. */
  onReload(): Promise<boolean>;
}

export default function RecoveryScreen({
  onReload,
}: RecoveryScreenProps): JSX.Element {
  const { isReloading, restore, retryLoad, eraseData } = useRecovery(onReload);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const isRestoring = restore.busyLabel !== null;
  return (
    <ScreenContainer>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconCircle icon={TriangleAlert} tone="danger" />}
          title="Couldn't open your data"
          message="Nothing has been changed or erased. Try again, or restore your latest backup."
        >
          <PillButton
            label="Try again"
            isBusy={isReloading}
            isDisabled={isRestoring}
            onPress={retryLoad}
          />
          <RestoreButton restore={restore} />
          {!isRestoring && (
            <TextButton
              label="Start again with no data"
              color="dangerText"
              onPress={() => setIsConfirmingErase(true)}
            />
          )}
        </EmptyState>
      </ScreenScrollView>
      {isConfirmingErase && (
        <ConfirmModal
          isDestructive
          icon={Trash}
          title="Start again with no data?"
          message="This erases every class, student and day of attendance on this phone. It can't be undone."
          confirmLabel="Erase"
          onConfirm={eraseData}
          onClose={() => setIsConfirmingErase(false)}
        />
      )}
    </ScreenContainer>
  );
}
