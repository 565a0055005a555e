import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../themes';
import PressableSurface from '../buttons/PressableSurface';
import ThemedIcon from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';
import BaseModal from './BaseModal';
import ModalHeader from './ModalHeader';

interface MenuItem {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  /** Called after `onClose`. */
  onSelect(): void;
}

interface MenuModalProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  onClose(): void;
}

export default function MenuModal({
  title,
  subtitle,
  items,
  onClose,
}: MenuModalProps): JSX.Element {
  return (
    <BaseModal placement="bottom" onClose={onClose}>
      {closeModal => (
        <>
          <ModalHeader title={title} subtitle={subtitle} />
          <View style={styles.items}>
            {items.map(({ icon, label, color, onSelect }) => (
              <PressableSurface
                key={label}
                aria-label={label}
                onPress={() => closeModal(onSelect)}
                style={styles.item}
              >
                <ThemedIcon icon={icon} color={color} />
                <ThemedText variant="label" color={color} style={styles.label}>
                  {label}
                </ThemedText>
              </PressableSurface>
            ))}
          </View>
        </>
      )}
    </BaseModal>
  );
}

const styles = StyleSheet.create({
  items: { marginVertical: -SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 52,
  },
  label: { flex: 1 },
});
