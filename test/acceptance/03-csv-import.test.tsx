import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app-driver';
import { buildStudent } from '../support/builders';
import { previewFile, readStoredNames } from '../support/import-driver';

test('a CSV of 5 rows with 1 existing student adds 4 and skips 1', async () => {
  const adapters = await previewFile(
    'Name,Roll No\nAna,1\nBen,2\nCara,3\nDev,4\nElla,5',
    [buildStudent('Ben', { rollNo: '2' })],
  );
  expect(screen.getAllByText('Duplicate')).toHaveLength(1);

  await pressButton('Add 4 students');

  expect(screen.getByText('Added 4, skipped 1')).toBeOnTheScreen();
  expect(await readStoredNames(adapters)).toEqual([
    'Ben',
    'Ana',
    'Cara',
    'Dev',
    'Ella',
  ]);
});
