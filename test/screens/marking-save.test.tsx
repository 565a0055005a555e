import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  launchApp,
  openClass,
  openStudent,
  pressButton,
  readStoredState,
  restartApp,
} from '../support/app-driver';
import {
  buildRegister,
  buildSession,
  buildStudent,
  buildStudents,
  buildTimestamp,
  TODAY,
  YESTERDAY,
} from '../support/builders';
import {
  getListedMarks,
  launchMarking,
  longPressStudent,
  selectDate,
  toggleStudent,
} from '../support/marking-driver';

const students = [buildStudent('Asha'), buildStudent('Ben')];
const register = buildRegister({ students });

test('40 students with 3 absent take 6 taps from launch', async () => {
  const adapters = await launchApp(
    buildRegister({ students: buildStudents(40) }),
  );

  await pressButton('Mark Physics 11B');
  await pressButton('All present');
  await toggleStudent('Student 3');
  await toggleStudent('Student 17');
  await toggleStudent('Student 40');
  await pressButton('Save');

  await restartApp(adapters);
  expect(screen.getByText('37/40')).toBeOnTheScreen();
});

describe('saving with no student present', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await launchMarking(register);
    await pressButton('Save');
  });

  test('stores nothing when it is cancelled', async () => {
    await pressButton('Cancel');
    expect((await readStoredState(adapters)).sessions).toEqual([]);
  });

  test('marks everyone absent when it is confirmed', async () => {
    await pressButton('Save anyway');
    expect(screen.getByText('0/2')).toBeOnTheScreen();
  });
});

test('saving with no student counted leaves the day unmarked', async () => {
  const adapters = await launchMarking(register);
  await longPressStudent('Asha');
  await longPressStudent('Ben');
  await pressButton('Save');
  await pressButton('Save anyway');
  expect((await readStoredState(adapters)).sessions).toEqual([]);
});

describe('a double tap on Save', () => {
  async function saveFromClassDetail(tapCount) {
    const { storage } = await launchApp(register);
    await openClass();
    await pressButton('Mark attendance');
    await toggleStudent('Asha');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
        fireEvent.press(saveButton);
        await jest.advanceTimersByTimeAsync(0);
      }
    });
    await flushUpdates();
    return storage.writeCount;
  }

  test('writes as often as a single tap', async () => {
    const singleTapWriteCount = await saveFromClassDetail(1);
    expect(await saveFromClassDetail(2)).toBe(singleTapWriteCount);
  });

  test('goes back one screen', async () => {
    await saveFromClassDetail(2);
    expect(screen.getByLabelText('Days marked: 1')).toBeOnTheScreen();
  });
});

describe.each([0, 1])('after a failure of write %i', writeIndex => {
  let adapters;

  beforeEach(async () => {
    adapters = await launchMarking(register);
    await toggleStudent('Asha');
    adapters.storage.injectWriteFailure(writeIndex);
    await pressButton('Save');
  });

  test('the error is shown', () => {
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  test('the marks stay on screen', () => {
    expect(getListedMarks()).toEqual({ Asha: 'Present', Ben: 'Absent' });
  });

  test('a retry stores the session', async () => {
    await pressButton('Save');
    expect((await readStoredState(adapters)).sessions).toMatchObject([
      { date: TODAY, presentIds: ['Asha'] },
    ]);
  });
});

describe('a saved day', () => {
  beforeEach(() =>
    launchMarking(
      buildRegister({
        students,
        sessions: [
          buildSession(YESTERDAY, { present: ['Asha', 'Ben'] }),
          buildSession(TODAY, { present: ['Asha'], absent: ['Ben'] }),
        ],
      }),
    ),
  );

  test('has the title "Editing"', () => {
    expect(screen.getByRole('heading', { name: 'Editing' })).toBeOnTheScreen();
  });

  test('counts in no figure after it is deleted', async () => {
    await pressButton('Delete this day');
    await pressButton('Delete');
    await openClass();
    expect(screen.getByLabelText('Days marked: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Attendance: 100%')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Ben, 1\/1, 100%/)).toBeOnTheScreen();
  });
});

test('correcting a day before a student joined keeps their counts', async () => {
  await launchMarking(
    buildRegister({
      students: [
        buildStudent('Asha'),
        buildStudent('Ben', { createdAt: buildTimestamp(YESTERDAY, '08:00') }),
      ],
      sessions: [
        buildSession('2027-03-01', { absent: ['Asha'] }),
        buildSession(YESTERDAY, { present: ['Asha', 'Ben'] }),
      ],
    }),
  );
  await selectDate('2027-03-01');
  await pressButton('All present');
  await pressButton('Save');
  await openClass();
  expect(screen.getByLabelText(/^Ben, 1\/1, 100%/)).toBeOnTheScreen();
});

test("marking only the calendar's student on a new day states the absences first", async () => {
  await launchApp(register);
  await openClass();
  await openStudent('Asha');
  await pressButton(/^Saturday 20 March/);
  await toggleStudent('Asha');
  await pressButton('Save');
  expect(
    screen.getByText('1 student will be marked absent for this day.'),
  ).toBeOnTheScreen();
});
