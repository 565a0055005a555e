import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import {
  Card,
  Divider,
  ScreenContainer,
  ScreenHeader,
  ScreenScrollView,
  ThemedIcon,
  ThemedText,
} from '../../components';
import { SPACING } from '../../themes';
import type { ScreenProps } from '../../types/routes';
import RolltickLogo from './RolltickLogo';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

export default function AboutScreen({
  navigation,
}: ScreenProps<'About'>): JSX.Element {
  return (
    <ScreenContainer>
      <ScreenHeader title="About" />
      <ScreenScrollView gap={SPACING.xl}>
        <View style={styles.identity}>
          <RolltickLogo size={88} />
          <ThemedText variant="display" style={styles.appName}>
            Rolltick
          </ThemedText>
          <ThemedText color="textSecondary">Version {version}</ThemedText>
        </View>
        <SettingsSection title="Privacy">
          <Card>
            <SettingsRow
              icon={<ThemedIcon icon={Smartphone} color="successText" />}
              title="Everything stays on this phone"
              caption="Classes, students and attendance leave it only when you export a report or a backup."
            />
            <Divider />
            <SettingsRow
              icon={<ThemedIcon icon={ShieldCheck} color="successText" />}
              title="No account, ads or tracking"
              caption="Rolltick never connects to the internet."
            />
            <Divider />
            <SettingsRow
              icon={<ThemedIcon icon={TriangleAlert} color="warningText" />}
              title="Uninstalling erases your data"
              caption="Before you uninstall or change phones, back up and keep the file somewhere else."
            />
          </Card>
        </SettingsSection>
        <Card>
          <SettingsRow
            icon={<ThemedIcon icon={ScrollText} color="successText" />}
            title="Open-source licences"
            caption="The software and font that Rolltick uses"
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.lg },
  appName: { marginTop: SPACING.md },
});
