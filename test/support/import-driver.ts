import {
  launchApp,
  openClass,
  pressButton,
  readStoredState,
} from './app-driver';
import { buildRegister } from './builders';

export async function openImport(students = []) {
  const adapters = await launchApp(buildRegister({ students }));
  await openClass();
  await pressButton('Import');
  return adapters;
}

/** Opens Import in a class of `students`, and picks a file with `content`. */
export async function previewFile(
  content,
  students = [],
  fileName = 'list.csv',
) {
  const adapters = await openImport(students);
  adapters.filePicker.enqueueFile(fileName, content);
  await pressButton('Choose file');
  return adapters;
}

export async function readStoredNames(adapters) {
  const { students } = await readStoredState(adapters);
  return students.map(({ name }) => name);
}
