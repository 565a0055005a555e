import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { nativeModules } from '../../fakes/fake-native-modules';
import { flushUpdates } from '../../support/app-driver';
import { nativeAdapters } from '../../../src/native/native-adapters';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [registeredName, getRootComponent] = registerComponent.mock.lastCall;

async function launchNativeApp() {
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await flushUpdates();
}

test('registers the component that both native projects start', () => {
  expect(registeredName).toBe('Rolltick');
});

test('hides the splash screen on the home screen', async () => {
  await launchNativeApp();
  expect(screen.getByText('No classes yet')).toBeOnTheScreen();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
});

test('hides the splash screen on the recovery screen', async () => {
  jest.spyOn(nativeAdapters.storage, 'getString').mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  await launchNativeApp();
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
});
