import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  longPressControl,
  pressButton,
  pressControl,
} from './app-driver';

function getTogglePattern(studentName) {
  return new RegExp(`^${studentName},`);
}

/** Launches the app and opens today from the class card. */
export async function launchMarking(register) {
  const adapters = await launchApp(register);
  await pressButton(/^(Mark|Edit today in) Physics 11B/);
  return adapters;
}

export function getStudentToggle(studentName) {
  return screen.getByRole('checkbox', { name: getTogglePattern(studentName) });
}

export function toggleStudent(studentName) {
  return pressControl('checkbox', getTogglePattern(studentName));
}

export function longPressStudent(studentName) {
  return longPressControl('checkbox', getTogglePattern(studentName));
}

/** Maps the name of each listed student to "Present", "Absent" or "Not counted". */
export function getListedMarks() {
  const labels = screen
    .queryAllByLabelText(/, (Present|Absent|Not counted)$/)
    .map(toggle => toggle.props.accessibilityLabel.split(', '));
  return Object.fromEntries(labels.map(parts => [parts[0], parts.at(-1)]));
}

export function getCounter() {
  return screen.getByLabelText(/^\d+ of \d+ present$/);
}

export async function selectDate(date) {
  await pressButton(/^Change date/);
  await enterText('Date', date);
}
