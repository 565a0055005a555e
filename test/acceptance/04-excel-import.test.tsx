import { screen } from '@testing-library/react-native';
import { writeWorkbook } from '../../dev/data/class-list-generator';
import { pressButton } from '../support/app-driver';
import { buildStudents } from '../support/builders';
import { previewFile } from '../support/import-driver';

test('all 30 names in the first sheet of an .xlsx appear in the roster', async () => {
  const grid = buildStudents(30).map(({ name }) => [name]);
  await previewFile(
    writeWorkbook({ First: grid, Second: [['Student 31']] }),
    [],
    'list.xlsx',
  );

  await pressButton('Add 30 students');

  expect(screen.getAllByRole('button', { name: /^Student \d+,/ })).toHaveLength(
    30,
  );
});
