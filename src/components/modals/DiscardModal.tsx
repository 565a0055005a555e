import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import type { DiscardPrompt } from '../../hooks/useUnsavedChanges';
import ConfirmModal from './ConfirmModal';

export default function DiscardModal({
  onDiscard,
  onClose,
}: DiscardPrompt): JSX.Element {
  return (
    <ConfirmModal
      isDestructive
      icon={TriangleAlert}
      title="Discard changes?"
      message="What you changed here hasn't been saved."
      cancelLabel="Stay"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
