import type { LucideIcon } from 'lucide-react-native';
import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';
import ButtonRow from '../buttons/ButtonRow';
import PillButton from '../buttons/PillButton';
import IconCircle from '../icons/IconCircle';
import ThemedText from '../texts/ThemedText';
import BaseModal from './BaseModal';

interface ConfirmModalProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export default function ConfirmModal({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmModalProps): JSX.Element {
  return (
    <BaseModal placement="center" onClose={onClose}>
      {closeModal => (
        <>
          <IconCircle
            icon={icon}
            tone={isDestructive ? 'danger' : 'warning'}
            size={56}
          />
          <ThemedText role="heading" variant="title" align="center">
            {title}
          </ThemedText>
          {message !== undefined && (
            <ThemedText color="textSecondary" align="center">
              {message}
            </ThemedText>
          )}
          {children}
          <View style={styles.buttons}>
            <ButtonRow>
              <PillButton
                variant="secondary"
                label={cancelLabel}
                onPress={() => closeModal()}
              />
              <PillButton
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => closeModal(onConfirm)}
              />
            </ButtonRow>
          </View>
        </>
      )}
    </BaseModal>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACING.sm },
});
