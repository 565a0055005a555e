import { Children, type JSX, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';

/** Buttons share the row, and wrap when their labels need more width. */
export default function ButtonRow({
  children,
}: PropsWithChildren): JSX.Element {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
