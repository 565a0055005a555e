import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  PressableSurface,
  ThemedIcon,
  ThemedText,
} from '../../components';
import { ROW_STYLE, SPACING } from '../../themes';

interface LicenseListItemProps {
  name: string;
  /** The SPDX identifier. */
  license: string;
  text: string;
  isExpanded: boolean;
  onPress(): void;
}

export default function LicenseListItem({
  name,
  license,
  text,
  isExpanded,
  onPress,
}: LicenseListItemProps): JSX.Element {
  return (
    <View>
      <PressableSurface
        aria-label={`${name}, ${license}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.titles}>
          <ThemedText variant="label">{name}</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {license}
          </ThemedText>
        </View>
        <ThemedIcon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="textSecondary"
          size={20}
        />
      </PressableSurface>
      {isExpanded && (
        <Card style={styles.textCard}>
          <ThemedText variant="caption">{text}</ThemedText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, paddingVertical: SPACING.md },
  titles: { flex: 1 },
  textCard: { marginBottom: SPACING.md, paddingVertical: SPACING.lg },
});
