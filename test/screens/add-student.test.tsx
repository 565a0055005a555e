import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  flushUpdates,
  launchApp,
  openClass,
  pressButton,
  pressHardwareBack,
  readStoredState,
} from '../support/app-driver';
import { buildRegister, buildStudents, YESTERDAY } from '../support/builders';
import { enterStudent, ROLL_NUMBER_LABEL } from '../support/student-driver';

const ADD_ANOTHER = 'Save and add another';
const CLASS_FULL = 'Class is full (max 500 students)';

async function openAddStudent(students = []) {
  const adapters = await launchApp(buildRegister({ students }));
  await openClass();
  await pressButton('Add student');
  return adapters;
}

async function readStoredStudents(adapters) {
  return (await readStoredState(adapters)).students;
}

test('Save stores the trimmed fields and returns to Class Detail', async () => {
  const adapters = await openAddStudent();
  await enterStudent('  Asha   Rao ', ' 3 ');
  await pressButton('Save');
  expect(screen.getByLabelText(/^Asha Rao, Roll 3/)).toBeOnTheScreen();
  expect(await readStoredStudents(adapters)).toMatchObject([
    { name: 'Asha Rao', rollNo: '3' },
  ]);
});

test.each([
  ['Name is empty', '   ', ''],
  ['Name is too long (max 100 characters)', 'a'.repeat(101), ''],
  ['Roll number is too long (max 20 characters)', 'Asha', '1'.repeat(21)],
])('"%s" is shown inline', async (expectedError, name, rollNo) => {
  const adapters = await openAddStudent();
  await enterStudent(name, rollNo);
  await pressButton('Save');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(await readStoredStudents(adapters)).toEqual([]);
});

test('Stay in the discard prompt keeps the input', async () => {
  await openAddStudent();
  await enterStudent('Asha');
  await pressHardwareBack();
  await pressButton('Stay');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
});

describe(ADD_ANOTHER, () => {
  async function addFirstStudent(rollNo = '3') {
    await openAddStudent();
    await enterStudent('Asha', rollNo);
    await pressButton(ADD_ANOTHER);
  }

  test('clears the name and confirms the student', async () => {
    await addFirstStudent();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(
      screen.getByText('Added Asha · 1 student in this class'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['3', '4'],
    ['21CS009', '21CS010'],
    ['12A', ''],
  ])('after roll number "%s" suggests "%s"', async (rollNo, expected) => {
    await addFirstStudent(rollNo);
    expect(screen.getByLabelText(ROLL_NUMBER_LABEL)).toHaveDisplayValue(
      expected,
    );
  });

  test('the next student is saved with the suggestion', async () => {
    await addFirstStudent();
    await enterText('Name', 'Ben');
    await pressButton('Save');
    expect(screen.getByLabelText(/^Ben, Roll 4/)).toBeOnTheScreen();
  });

  test('a second press on the cleared form shows no error', async () => {
    await addFirstStudent();
    await pressButton(ADD_ANOTHER);
    expect(screen.queryByText('Name is empty')).toBeNull();
  });

  test.each(['Save', 'Back'])('%s closes the cleared form', async label => {
    await addFirstStudent();
    await pressButton(label);
    expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
  });
});

describe.each(['Save', ADD_ANOTHER])('submitting with %s', label => {
  test('a failed write keeps the input for a retry', async () => {
    const adapters = await openAddStudent();
    await enterStudent('Asha', '3');
    adapters.storage.injectWriteFailure();
    await pressButton(label);
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(await readStoredStudents(adapters)).toEqual([]);

    await pressButton(label);
    expect(await readStoredStudents(adapters)).toMatchObject([
      { name: 'Asha', rollNo: '3' },
    ]);
  });

  test.each(['Save', ADD_ANOTHER])(
    'a press on %s before the next render is ignored',
    async secondLabel => {
      const adapters = await openAddStudent();
      await enterStudent('Asha');
      await act(async () => {
        fireEvent.press(screen.getByRole('button', { name: label }));
        fireEvent.press(screen.getByRole('button', { name: secondLabel }));
      });
      await flushUpdates();
      expect(await readStoredStudents(adapters)).toHaveLength(1);
      expect(screen.queryByText('Classes')).toBeNull();
    },
  );

  test.each([
    ['Cancel', 1],
    ['Add anyway', 2],
  ])(
    '%s on a duplicate leaves %i stored',
    async (buttonName, expectedCount) => {
      const adapters = await openAddStudent(buildStudents(1));
      await enterStudent('STUDENT 1', '1');
      await pressButton(label);
      expect(
        screen.getByText(/has Student 1 with roll number 1/),
      ).toBeOnTheScreen();
      await pressButton(buttonName);
      expect(await readStoredStudents(adapters)).toHaveLength(expectedCount);
    },
  );
});

test('the same name with another roll number is not a duplicate', async () => {
  const adapters = await openAddStudent(buildStudents(1));
  await enterStudent('Student 1', '2');
  await pressButton('Save');
  expect(await readStoredStudents(adapters)).toHaveLength(2);
});

describe('the limit of 500', () => {
  async function addLastStudent() {
    const adapters = await openAddStudent(buildStudents(499));
    await enterStudent('Asha');
    await pressButton(ADD_ANOTHER);
    return adapters;
  }

  test('the 500th student is stored', async () => {
    const adapters = await addLastStudent();
    expect(await readStoredStudents(adapters)).toHaveLength(500);
  });

  test('the form is replaced after the 500th student', async () => {
    await addLastStudent();
    expect(screen.getByText(CLASS_FULL)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('includes students who have left', async () => {
    const students = buildStudents(500);
    students[0].withdrawalDate = YESTERDAY;
    await openAddStudent(students);
    expect(screen.getByText(CLASS_FULL)).toBeOnTheScreen();
  });
});
