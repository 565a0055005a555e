import type { JSX } from 'react';
import { version } from '../../../package.json';
import {
  Card,
  ChipGroup,
  ScreenContainer,
  ScreenHeader,
  ScreenScrollView,
  StatisticsCard,
} from '../../components';
import { useMutation } from '../../hooks/useMutation';
import { useStoreSelector } from '../../hooks/useStore';
import { selectSettings, updateSettings } from '../../redux';
import { SPACING } from '../../themes';
import type { ScreenProps } from '../../types/routes';
import BackupCard from './BackupCard';
import RolltickLogo from './RolltickLogo';
import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';
import { useRegister } from './useRegister';

const RECORD_LABELS = [
  { key: 'classes', singular: 'Class', plural: 'Classes' },
  { key: 'students', singular: 'Student', plural: 'Students' },
  { key: 'sessions', singular: 'Day marked', plural: 'Days marked' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): JSX.Element {
  const runMutation = useMutation();
  const register = useRegister();
  const settings = useStoreSelector(selectSettings);
  const statistics = RECORD_LABELS.map(({ key, singular, plural }) => {
    const value = register[key].length;
    return { value, label: value === 1 ? singular : plural };
  });

  return (
    <ScreenContainer>
      <ScreenHeader title="Settings" />
      <ScreenScrollView gap={SPACING.xl}>
        <SettingsSection title="Your data">
          <StatisticsCard statistics={statistics} />
          <BackupCard register={register} />
        </SettingsSection>
        <SettingsSection title="Appearance">
          <ChipGroup
            options={APPEARANCE_OPTIONS}
            selectedValue={settings.appearance}
            onSelect={appearance => runMutation(updateSettings({ appearance }))}
          />
        </SettingsSection>
        <SettingsSection title="App">
          <Card>
            <SettingsRow
              icon={<RolltickLogo size={44} />}
              title="About"
              caption={`Rolltick ${version} · Privacy and licences`}
              onPress={() => navigation.navigate('About')}
            />
          </Card>
        </SettingsSection>
      </ScreenScrollView>
    </ScreenContainer>
  );
}
