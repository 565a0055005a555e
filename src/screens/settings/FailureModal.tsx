import FileX from 'lucide-react-native/icons/file-x';
import type { JSX } from 'react';
import {
  BaseModal,
  IconCircle,
  PillButton,
  ThemedText,
} from '../../components';
import type { FailureDescription } from '../../services/backup/backup-message-service';

interface FailureModalProps {
  failure: FailureDescription;
  onClose(): void;
}

export default function FailureModal({
  failure,
  onClose,
}: FailureModalProps): JSX.Element {
  return (
    <BaseModal placement="center" onClose={onClose}>
      {closeModal => (
        <>
          <IconCircle icon={FileX} tone="danger" size={56} />
          <ThemedText role="heading" variant="title" align="center">
            {failure.title}
          </ThemedText>
          <ThemedText align="center">{failure.message}</ThemedText>
          <ThemedText variant="caption" color="textSecondary" align="center">
            Your data hasn't been changed.
          </ThemedText>
          <PillButton
            variant="secondary"
            label="OK"
            onPress={() => closeModal()}
          />
        </>
      )}
    </BaseModal>
  );
}
