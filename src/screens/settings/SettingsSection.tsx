import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../components';
import { SPACING } from '../../themes';

interface SettingsSectionProps extends PropsWithChildren {
  title: string;
}

export default function SettingsSection({
  title,
  children,
}: SettingsSectionProps): JSX.Element {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
