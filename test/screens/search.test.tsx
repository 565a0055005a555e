import { screen } from '@testing-library/react-native';
import { selectCountsByStudentId } from '../../src/redux';
import { lightPalette } from '../../src/themes';
import {
  enterText,
  launchApp,
  openClass,
  openStudent,
  pressButton,
  pressHardwareBack,
} from '../support/app-driver';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
  buildStudents,
  YESTERDAY,
} from '../support/builders';

const SEARCH_FIELD = 'Class, name or roll no.';
const HIGHLIGHT_STYLE = { color: lightPalette.successText };

const REGISTER = buildRegister({
  classes: [
    buildClass(),
    buildClass({ id: 'history', name: 'History 9', archived: true }),
  ],
  students: [
    buildStudent('José García', { rollNo: '5' }),
    buildStudent('Omar Haddad', { withdrawalDate: YESTERDAY }),
    buildStudent('Josh Silva', { classId: 'history' }),
  ],
  sessions: [buildSession(YESTERDAY, { present: ['José García'] })],
});

async function openSearch(query, register = REGISTER) {
  await launchApp(register);
  await pressButton('Search classes and students');
  await enterText(SEARCH_FIELD, query);
}

test('the field requests focus when Search opens', async () => {
  await openSearch('');
  expect(screen.getByLabelText(SEARCH_FIELD)).toHaveProp('autoFocus', true);
});

test('clearing the query shows the empty state', async () => {
  await openSearch('jose');
  await pressButton('Clear search');
  expect(screen.getByText('Find a class or student')).toBeOnTheScreen();
});

test('a query without matches shows "No matches"', async () => {
  await openSearch('zzzz');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  expect(screen.queryByText(/archived match/)).toBeNull();
});

test('a student row shows the class, roll number and percentage', async () => {
  await openSearch('garcia');
  expect(
    screen.getByRole('button', { name: /^José García,/ }),
  ).toHaveTextContent(/Physics 11B · Roll 5.*100%/);
});

test('the matched text of an accented name is highlighted', async () => {
  await openSearch('garci');
  expect(screen.getByText('Garcí')).toHaveStyle(HIGHLIGHT_STYLE);
});

test('returning from Student Detail keeps the query', async () => {
  await openSearch('garcia');
  await openStudent('José García');
  expect(screen.queryByLabelText(SEARCH_FIELD)).toBeNull();
  expect(screen.getByText('José García')).toBeOnTheScreen();
  await pressHardwareBack();
  expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('garcia');
});

test('a class result opens Class Detail', async () => {
  await openSearch('phisics');
  await openClass();
  expect(screen.getByLabelText('Search this class')).toBeOnTheScreen();
});

test('a student who has left is labelled', async () => {
  await openSearch('omar');
  expect(screen.getByText('Left')).toBeOnTheScreen();
});

test('"No matches" offers the archived matches, which are labelled', async () => {
  await openSearch('silva');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  await pressButton('Show 1 archived match');
  expect(
    screen.getByRole('button', { name: /^Josh Silva,/ }),
  ).toHaveTextContent(/Archived/);
});

test('an exact archived match is offered above active typo matches', async () => {
  await openSearch('josh');
  expect(screen.getByText('José García')).toBeOnTheScreen();
  expect(screen.getByText('Show 1 archived match')).toBeOnTheScreen();
});

test('attendance is totalled only for the classes of mounted rows', async () => {
  selectCountsByStudentId.resetRecomputations();
  await openSearch(
    'student',
    buildRegister({
      classes: [buildClass(), buildClass({ id: 'zoology', name: 'Zoology' })],
      students: [
        ...buildStudents(300),
        buildStudent('Student Z', { classId: 'zoology' }),
      ],
    }),
  );
  expect(screen.getByText('Students · 301')).toBeOnTheScreen();
  expect(selectCountsByStudentId.recomputations()).toBe(1);
});

test('"Search this class" corrects a typo and highlights the word', async () => {
  await launchApp(REGISTER);
  await openClass();
  await enterText('Search this class', 'gracia');
  expect(screen.getByText('García')).toHaveStyle(HIGHLIGHT_STYLE);
  expect(screen.queryByText('Omar Haddad')).toBeNull();
});
