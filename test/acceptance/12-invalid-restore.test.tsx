import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../support/app-driver';
import { buildMarkedRegister } from '../support/backup-builders';

test('a random JSON file is not a valid backup and changes nothing', async () => {
  const { filePicker, storage } = await launchApp(buildMarkedRegister());
  const initialValues = new Map(storage.values);

  filePicker.enqueueFile('recipe.json', '{"title":"Soup","servings":4}');
  await pressButton('Settings');
  await pressButton('Restore data');
  expect(screen.getByText('Not a valid backup')).toBeOnTheScreen();

  await pressButton('OK');
  expect(screen.getByLabelText('Students: 3')).toBeOnTheScreen();
  expect(storage.values).toEqual(initialValues);
});
