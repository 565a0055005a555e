import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  restartApp,
} from '../support/app-driver';
import { buildRegister, buildStudent } from '../support/builders';
import {
  getCounter,
  getListedMarks,
  getStudentToggle,
  launchMarking,
  longPressStudent,
  toggleStudent,
} from '../support/marking-driver';

const register = buildRegister({
  students: [
    buildStudent('Asha', { rollNo: '1' }),
    buildStudent('Ben', { rollNo: '2' }),
    buildStudent('Chen', { rollNo: '3' }),
  ],
});

const listStudentNames = () => Object.keys(getListedMarks());

describe.each(['list', 'grid'])('in the %s layout', layout => {
  beforeEach(async () => {
    await launchMarking(register);
    if (layout === 'grid') {
      await pressButton('Show as grid');
    }
  });

  test('a tap marks only that student present', async () => {
    await toggleStudent('Ben');
    expect(getListedMarks()).toEqual({
      Asha: 'Absent',
      Ben: 'Present',
      Chen: 'Absent',
    });
  });

  test('a long press removes the student from the total', async () => {
    await longPressStudent('Ben');
    expect(getCounter()).toHaveTextContent('0/2');
  });

  test('the accessibility action sets Not counted', async () => {
    fireEvent(getStudentToggle('Ben'), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await flushUpdates();
    expect(getListedMarks().Ben).toBe('Not counted');
  });

  test.each(['ben', '2'])(
    'the query "%s" lists the matching student',
    async query => {
      await enterText('Name or roll no.', query);
      expect(listStudentNames()).toEqual(['Ben']);
    },
  );

  test('the absent filter lists only absent students', async () => {
    await toggleStudent('Asha');
    await longPressStudent('Ben');
    await pressControl('checkbox', 'Absent 1');
    expect(listStudentNames()).toEqual(['Chen']);
  });
});

describe('with one student present', () => {
  const EXPECTED_MARKS = { Asha: 'Present', Ben: 'Absent', Chen: 'Absent' };

  beforeEach(async () => {
    await launchMarking(register);
    await toggleStudent('Asha');
  });

  test.each(['All present', 'Clear'])('Undo reverts %s', async buttonName => {
    await pressButton(buttonName);
    await pressButton('Undo');
    expect(getListedMarks()).toEqual(EXPECTED_MARKS);
  });

  test('Undo reverts a double tap on Clear', async () => {
    await pressButton('Clear');
    await pressButton('Clear');
    await pressButton('Undo');
    expect(getListedMarks()).toEqual(EXPECTED_MARKS);
  });

  test('Undo reverts a long press', async () => {
    await longPressStudent('Asha');
    await pressButton('Undo');
    expect(getListedMarks()).toEqual(EXPECTED_MARKS);
  });

  test('a later tap hides Undo', async () => {
    await pressButton('All present');
    await toggleStudent('Ben');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('switching the layout keeps the marks', async () => {
    await pressButton('Show as grid');
    expect(getListedMarks()).toEqual(EXPECTED_MARKS);
  });

  test('the counter includes students that the query hides', async () => {
    await enterText('Name or roll no.', 'ben');
    await toggleStudent('Ben');
    expect(getCounter()).toHaveTextContent('2/3');
  });

  test.each([
    ['All present', 'Present'],
    ['Clear', 'Absent'],
  ])(
    '%s clears the filters and marks the whole class',
    async (buttonName, mark) => {
      await pressControl('checkbox', 'Absent 2');
      await enterText('Name or roll no.', 'ben');
      await pressButton(buttonName);
      expect(getListedMarks()).toEqual({ Asha: mark, Ben: mark, Chen: mark });
    },
  );

  test('a student tapped under the absent filter stays listed', async () => {
    await pressControl('checkbox', 'Absent 2');
    await toggleStudent('Ben');
    expect(getListedMarks()).toEqual({ Ben: 'Present', Chen: 'Absent' });
  });

  test('a query without results shows "No matches"', async () => {
    await enterText('Name or roll no.', 'zzzz');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

test('the layout is remembered after a restart', async () => {
  const adapters = await launchMarking(register);
  await pressButton('Show as grid');
  await restartApp(adapters);
  await pressButton('Mark Physics 11B');
  expect(
    screen.getByRole('button', { name: 'Show as list' }),
  ).toBeOnTheScreen();
});
