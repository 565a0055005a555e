import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  flushUpdates,
  launchApp,
  openClass,
  pressButton,
  pressControl,
  readStoredState,
  restartApp,
} from '../support/app-driver';
import {
  buildRegister,
  buildSession,
  buildStudent,
  TODAY,
} from '../support/builders';
import { enterStudent, openEditStudent } from '../support/student-driver';

const SAVE_ERROR = "Couldn't save, try again";
const HAS_LEFT = 'Has left this class';

async function launchEditStudent(studentName = 'Asha', ashaOverrides = {}) {
  const adapters = await launchApp(
    buildRegister({
      students: [
        buildStudent('Asha', { rollNo: '1', ...ashaOverrides }),
        buildStudent('Ben', { rollNo: '2' }),
        buildStudent('Chen', { rollNo: '3' }),
      ],
      sessions: [
        buildSession('2027-03-22', { present: ['Asha'] }),
        buildSession('2027-03-23', { present: ['Ben'], absent: ['Asha'] }),
        buildSession('2027-03-24', { present: ['Ben'] }),
      ],
    }),
  );
  await openClass();
  await openEditStudent(studentName);
  return adapters;
}

async function readStoredStudent(adapters, studentId = 'Asha') {
  const { students } = await readStoredState(adapters);
  return students.find(({ id }) => id === studentId);
}

describe('editing', () => {
  test('Student Detail shows the new fields with the same marks', async () => {
    await launchEditStudent();
    await enterStudent('Asha Rao', '9');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Asha Rao' })).toBeOnTheScreen();
    expect(screen.getByText('Physics 11B · Roll 9')).toBeOnTheScreen();
    expect(screen.getByText('1/2 days')).toBeOnTheScreen();
  });

  test('a cleared roll number is stored as null', async () => {
    const adapters = await launchEditStudent();
    await enterStudent('Asha', '');
    await pressButton('Save');
    expect((await readStoredStudent(adapters)).rollNo).toBeNull();
  });

  test('a change of case is not a duplicate of the same student', async () => {
    const adapters = await launchEditStudent();
    await enterText('Name', 'ASHA');
    await pressButton('Save');
    expect((await readStoredStudent(adapters)).name).toBe('ASHA');
  });

  test("a classmate's fields are saved only after confirmation", async () => {
    const adapters = await launchEditStudent();
    await enterStudent('Ben', '2');
    await pressButton('Save');
    expect((await readStoredStudent(adapters)).name).toBe('Asha');
    await pressButton('Save anyway');
    expect((await readStoredStudent(adapters)).name).toBe('Ben');
  });

  test('a failed write keeps the input and the stored student', async () => {
    const adapters = await launchEditStudent();
    const originalStudent = await readStoredStudent(adapters);
    await enterText('Name', 'Asha Rao');
    await pressControl('switch', HAS_LEFT);
    adapters.storage.injectWriteFailure();
    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha Rao');
    expect(screen.getByRole('switch')).toBeChecked();
    expect(await readStoredStudent(adapters)).toEqual(originalStudent);
  });

  test('a double tap on Save goes back once', async () => {
    await launchEditStudent();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();
    expect(screen.getByText('1/2 days')).toBeOnTheScreen();
  });
});

describe(HAS_LEFT, () => {
  const WITHDRAWAL = { withdrawalDate: '2027-03-24' };

  async function toggleAndSave() {
    await pressControl('switch', HAS_LEFT);
    await pressButton('Save');
    await pressButton('Back');
  }

  test('stores today as the withdrawal date', async () => {
    const adapters = await launchEditStudent();
    await toggleAndSave();
    expect((await readStoredStudent(adapters)).withdrawalDate).toBe(TODAY);
  });

  test('lists the student last under Left, with their percentage', async () => {
    const adapters = await launchEditStudent();
    await toggleAndSave();
    // Tree order equals display order only before FlashList recycles a row.
    await restartApp(adapters);
    await openClass();
    expect(screen.root).toHaveTextContent(/Ben.*Chen.*Left.*Asha.*50%/);
  });

  test('removes the student from the count and from Below 75%', async () => {
    await launchEditStudent();
    await toggleAndSave();
    expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Below 75%: 0')).toBeOnTheScreen();
  });

  test('switching it off adds no absence for the gap', async () => {
    await launchEditStudent('Asha', WITHDRAWAL);
    await toggleAndSave();
    expect(screen.queryByText('Left')).toBeNull();
    expect(screen.getByText('Roll 1 · 1/2')).toBeOnTheScreen();
  });

  test('a later edit keeps the withdrawal date', async () => {
    const adapters = await launchEditStudent('Asha', WITHDRAWAL);
    await enterText('Name', 'Asha Rao');
    await pressButton('Save');
    expect(await readStoredStudent(adapters)).toMatchObject({
      name: 'Asha Rao',
      ...WITHDRAWAL,
    });
  });

  test('an unsaved switch opens the discard prompt', async () => {
    await launchEditStudent();
    await pressControl('switch', HAS_LEFT);
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function confirmDelete() {
    await pressButton('Delete student');
    await pressButton('Delete');
  }

  test.each([
    ['Asha', /^This removes the student and their marks for 2 days\./],
    ['Chen', /^This removes the student\./],
  ])('the prompt for %s matches %s', async (studentName, expectedMessage) => {
    await launchEditStudent(studentName);
    await pressButton('Delete student');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('Cancel keeps the student', async () => {
    const adapters = await launchEditStudent();
    await pressButton('Delete student');
    await pressButton('Cancel');
    expect(await readStoredStudent(adapters)).toBeDefined();
  });

  test('removes the student and their marks from storage', async () => {
    const adapters = await launchEditStudent();
    await confirmDelete();
    const { students, sessions } = await readStoredState(adapters);
    expect(students.map(({ id }) => id)).toEqual(['Ben', 'Chen']);
    expect(sessions.map(({ markedIds }) => markedIds)).toEqual([
      ['Ben'],
      ['Ben'],
    ]);
  });

  test('returns to Class Detail, even with unsaved input', async () => {
    await launchEditStudent();
    await enterText('Name', 'Asha Rao');
    await confirmDelete();
    expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
  });

  test('a day without remaining students is not marked', async () => {
    await launchEditStudent();
    await confirmDelete();
    await pressButton('Calendar');
    expect(
      screen.getByLabelText('Monday 22 March, not marked'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Days marked: 2')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|0\/0/)).toBeNull();
  });

  test('a failed write keeps the student for a retry', async () => {
    const adapters = await launchEditStudent();
    adapters.storage.injectWriteFailure();
    await confirmDelete();
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(await readStoredStudent(adapters)).toBeDefined();

    await confirmDelete();
    expect(await readStoredStudent(adapters)).toBeUndefined();
  });
});
