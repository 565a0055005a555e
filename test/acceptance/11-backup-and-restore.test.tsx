import { screen } from '@testing-library/react-native';
import {
  launchApp,
  longPressControl,
  openClass,
  pressButton,
  pressControl,
  readStoredState,
} from '../support/app-driver';
import { buildMarkedRegister } from '../support/backup-builders';

async function deleteClass(className) {
  await longPressControl('button', new RegExp(`^${className} ·`));
  await pressButton('Delete');
  await pressButton('Delete');
}

test('a backup restores deleted classes with the same percentages', async () => {
  const adapters = await launchApp(buildMarkedRegister());
  const { filePicker, fileSystem } = adapters;
  await pressButton('Settings');
  await pressButton('Back up data');
  await pressButton('Save to a file');
  const [file] = filePicker.saveFile.mock.lastCall;

  await pressButton('Back');
  await deleteClass('Physics 11B');
  await pressControl('radio', 'Archived');
  await deleteClass('Chemistry 10A');
  expect(screen.getByText('No classes yet')).toBeOnTheScreen();

  filePicker.enqueueFile(file.name, fileSystem.readBytes(file.path));
  await pressButton('Settings');
  await pressButton('Restore data');
  await pressButton('Replace');

  expect(await readStoredState(adapters)).toMatchObject(buildMarkedRegister());
  await openClass();
  expect(
    screen.getByRole('button', { name: /^Asha,.*100%/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Ben,.*66\.7%/ }),
  ).toBeOnTheScreen();
});
