import { enterText, openStudent, pressButton } from './app-driver';

export const ROLL_NUMBER_LABEL = 'Roll number (optional)';

export async function enterStudent(name, rollNo = '') {
  await enterText('Name', name);
  await enterText(ROLL_NUMBER_LABEL, rollNo);
}

/** Starts on Class Detail. */
export async function openEditStudent(studentName) {
  await openStudent(studentName);
  await pressButton('Edit student');
}
