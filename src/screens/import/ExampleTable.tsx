import { Fragment, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, ThemedText } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { SPACING } from '../../themes';

const EXAMPLE_NAMES = ['Aarav Mehta', 'Aisha Khan', 'Ben Carter'];

export default function ExampleTable(): JSX.Element {
  const palette = usePalette();
  return (
    <Card
      accessible
      role="img"
      aria-label="Example: a table of roll numbers and names"
      style={styles.table}
    >
      <View style={[styles.row, { backgroundColor: palette.successSurface }]}>
        <ThemedText
          variant="control"
          color="successText"
          style={styles.rollCell}
        >
          Roll no.
        </ThemedText>
        <ThemedText
          variant="control"
          color="successText"
          style={styles.nameCell}
        >
          Name
        </ThemedText>
      </View>
      {EXAMPLE_NAMES.map((name, index) => (
        <Fragment key={name}>
          <Divider />
          <View style={styles.row}>
            <ThemedText
              variant="control"
              weight="regular"
              style={styles.rollCell}
            >
              {index + 1}
            </ThemedText>
            <ThemedText
              variant="control"
              weight="regular"
              style={styles.nameCell}
            >
              {name}
            </ThemedText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { width: 250, paddingHorizontal: 0 },
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  rollCell: { flex: 1 },
  nameCell: { flex: 2 },
});
