import { fireEvent, screen } from '@testing-library/react-native';
import { writeWorkbook } from '../../dev/data/class-list-generator';
import {
  flushUpdates,
  pressButton,
  pressControl,
  pressHardwareBack,
} from '../support/app-driver';
import { buildStudents } from '../support/builders';
import {
  openImport,
  previewFile,
  readStoredNames,
} from '../support/import-driver';

const CLASS_LIST = 'Roll,Name,Village\n1,Ana,Alto\n2,Ben,Brook';

describe('choosing a file', () => {
  test('cancelling the picker keeps the preview', async () => {
    await previewFile(CLASS_LIST);
    await pressButton('Change');
    expect(screen.getByText('Add 2 students')).toBeOnTheScreen();
  });

  test('another file replaces the preview and its selection', async () => {
    const { filePicker } = await previewFile(CLASS_LIST);
    await pressControl('checkbox', /^Ana/);
    filePicker.enqueueFile('other.csv', 'Name\nCara');
    await pressButton('Change');
    expect(screen.getByRole('checkbox', { name: /^Cara/ })).toBeChecked();
  });

  test('shows a busy state while the file is read', async () => {
    const { filePicker, fileSystem } = await openImport();
    filePicker.enqueueFile('list.csv', CLASS_LIST);
    jest.spyOn(fileSystem, 'readBase64').mockReturnValue(new Promise(() => {}));
    await pressButton('Choose file');
    expect(screen.getByRole('button', { name: 'Reading…' })).toBeBusy();
  });

  test('names the sheet and the first row of the table', async () => {
    await previewFile(
      writeWorkbook({
        '7B': [['Class list'], [], ['Name'], ['Ana']],
        '7C': [],
      }),
    );
    expect(
      screen.getByText('Sheet "7B" · Table starts at row 3'),
    ).toBeOnTheScreen();
  });

  test.each([
    ["Couldn't read this file", Uint8Array.of(0, 1, 2)],
    [/quotation mark \("\) in row 2/, 'Name\n"Ana\nBen'],
    ['No students in this file', 'Roll,Name'],
    ['This file is not UTF-8', Buffer.from('Name\nRamón', 'latin1')],
    ['File too large (max 2000 rows)', 'Ana\n'.repeat(2001)],
    ['File too large (max 5 MB)', 'a'.repeat(5 * 2 ** 20 + 1)],
  ])('shows %s and deletes the cached copy', async (text, content) => {
    const { fileSystem } = await previewFile(content);
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByText('Choose another file')).toBeOnTheScreen();
    expect(fileSystem.files.size).toBe(0);
  });

  test('a picker failure is a read error', async () => {
    const { filePicker } = await openImport();
    filePicker.pickFile.mockRejectedValueOnce(new Error('Copy failed'));
    await pressButton('Choose file');
    expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('joins name columns in selection order', async () => {
    await previewFile(CLASS_LIST);
    await pressButton('Name: Name');
    await pressControl('checkbox', 'Name');
    await pressControl('checkbox', 'Village');
    await pressControl('checkbox', 'Name');
    await pressButton('Done');
    expect(screen.getByText('Alto Ana')).toBeOnTheScreen();
  });

  test('the roll number column can be removed', async () => {
    await previewFile(CLASS_LIST);
    await pressButton('Roll number: Roll');
    await pressControl('radio', 'None');
    expect(screen.getByLabelText('Ana · Row 2')).toBeOnTheScreen();
  });

  test('the header switch restores a name that resembles a title', async () => {
    await previewFile('Eva Class\nAna Ruiz\nBen Okoro');
    await pressControl('switch', 'First row is header');
    expect(screen.getByText('Add 3 students')).toBeOnTheScreen();
  });

  test('a chip filters rows by status', async () => {
    await previewFile(`${CLASS_LIST}\n1,ANA\n3,`);
    await pressControl('radio', 'Duplicate 1');
    expect(screen.getByRole('checkbox')).toHaveTextContent(/Same as row 2/);
  });

  test('explains the class limit', async () => {
    await previewFile(CLASS_LIST, buildStudents(499));
    expect(screen.getByText(/so 1 student won't be added/)).toBeOnTheScreen();
  });

  test('asks before discarding a changed selection', async () => {
    await previewFile(CLASS_LIST);
    await pressControl('checkbox', /^Ana/);
    await pressHardwareBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('omits a deselected row and includes a selected duplicate', async () => {
    const adapters = await previewFile('Name\nAna\nBen\nBen');
    await pressControl('checkbox', /^Ana/);
    await pressControl('checkbox', /Same as row 3/);
    await pressButton('Add 2 students');
    expect(await readStoredNames(adapters)).toEqual(['Ben', 'Ben']);
  });

  test('a double tap adds each student once', async () => {
    const adapters = await previewFile(CLASS_LIST);
    fireEvent.press(screen.getByText('Add 2 students'));
    fireEvent.press(screen.getByText('Add 2 students'));
    await flushUpdates();
    expect(await readStoredNames(adapters)).toEqual(['Ana', 'Ben']);
  });

  test('the same file again adds no student', async () => {
    const { filePicker } = await previewFile(CLASS_LIST);
    await pressButton('Add 2 students');
    await pressButton('Import');
    filePicker.enqueueFile('list.csv', CLASS_LIST);
    await pressButton('Choose file');
    expect(
      screen.getByRole('button', { name: 'No students to add' }),
    ).toBeDisabled();
  });

  test('a failed write keeps the preview for a retry', async () => {
    const adapters = await previewFile(CLASS_LIST);
    adapters.storage.injectWriteFailure();
    await pressButton('Add 2 students');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    await pressButton('Add 2 students');
    expect(await readStoredNames(adapters)).toEqual(['Ana', 'Ben']);
  });
});
