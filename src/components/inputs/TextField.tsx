import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';
import StatusMessage from '../texts/StatusMessage';
import ThemedText from '../texts/ThemedText';
import InputBox, { type InputBoxProps } from './InputBox';

interface TextFieldProps extends InputBoxProps {
  label: string;
  error?: string;
}

export default function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): JSX.Element {
  return (
    <View style={styles.field}>
      <ThemedText variant="caption" weight="semiBold" color="textSecondary">
        {label}
      </ThemedText>
      <InputBox
        aria-label={label}
        hasError={error !== undefined}
        submitBehavior="submit"
        style={styles.input}
        {...inputProps}
      />
      {error !== undefined && (
        <StatusMessage icon={CircleAlert} tone="danger" message={error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: { minHeight: 54 },
});
