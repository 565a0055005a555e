import { Appearance } from 'react-native';
import { systemAppearance } from '../../../src/native/system-appearance';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('appearance=%s sets colorScheme=%s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  systemAppearance.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
