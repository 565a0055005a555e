import Archive from 'lucide-react-native/icons/archive';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components';
import { SPACING } from '../../themes';
import { formatCount } from '../../utils/text-utils';

interface ArchivedMatchesButtonProps {
  matchCount: number;
  onPress(): void;
}

export default function ArchivedMatchesButton({
  matchCount,
  onPress,
}: ArchivedMatchesButtonProps): JSX.Element {
  return (
    <PillButton
      icon={Archive}
      label={`Show ${formatCount(matchCount, 'archived match', 'archived matches')}`}
      variant="secondary"
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: SPACING.xs },
});
