import {
  createStudents,
  deleteStudent,
  saveDraft,
  selectClassSessions,
  selectEnrolledCount,
  selectStudentById,
  updateStudent,
} from '../../../src/redux';
import {
  buildRegister,
  buildStudent,
  buildStudents,
  CLASS_ID,
  TODAY,
  TOMORROW,
} from '../../support/builders';
import {
  expectRejection,
  launchStore,
  OTHER_CLASS_ID,
  REGISTER,
  TODAY_FIELDS,
} from './store-fixture';

const CHEN = { name: 'Chen', rollNo: '3' };
const DIYA = { name: 'Diya', rollNo: null };

let store;

beforeEach(async () => {
  ({ store } = await launchStore());
});

describe('createStudents', () => {
  test('continues after the highest order, also after a deletion', async () => {
    await store.dispatch(deleteStudent('Asha'));
    await store.dispatch(createStudents(CLASS_ID, [CHEN, DIYA]));
    expect(store.getState().students.slice(-2)).toMatchObject([
      { ...CHEN, classId: CLASS_ID, order: 2 },
      { ...DIYA, classId: CLASS_ID, order: 3 },
    ]);
  });

  test('fills a class to exactly 500, whatever other classes hold', async () => {
    await store.dispatch(createStudents(CLASS_ID, buildStudents(498)));
    expect(selectEnrolledCount(store.getState(), CLASS_ID)).toBe(500);
  });

  test.each([
    ['enrolled students', undefined],
    ['students who have left', TODAY],
  ])('adds neither of 2 students to 499 %s', async (_title, withdrawalDate) => {
    const students = buildStudents(499).map(student => ({
      ...student,
      withdrawalDate,
    }));
    await expectRejection(
      await launchStore(buildRegister({ students })),
      createStudents(CLASS_ID, [CHEN, DIYA]),
      'studentCount=501 exceeds 500',
    );
  });
});

describe('withdrawal', () => {
  const getStudent = () => selectStudentById(store.getState(), 'Asha');
  const editStudent = fields =>
    store.dispatch(
      updateStudent('Asha', { name: 'Asha', rollNo: null, ...fields }),
    );

  beforeEach(() => editStudent({ hasLeft: true }));

  test('is dated today', () => {
    expect(getStudent().withdrawalDate).toBe(TODAY);
  });

  test('keeps every mark', () => {
    expect(store.getState().sessions).toEqual(REGISTER.sessions);
  });

  test('lowers the enrolled count', () => {
    expect(selectEnrolledCount(store.getState(), CLASS_ID)).toBe(1);
  });

  test('keeps its date when the student is edited later', async () => {
    jest.setSystemTime(new Date(`${TOMORROW}T10:00`));
    await editStudent({ ...CHEN, hasLeft: true });
    expect(getStudent()).toMatchObject({ ...CHEN, withdrawalDate: TODAY });
  });

  test('becomes an enrollment gap when the student rejoins on a later day', async () => {
    jest.setSystemTime(new Date('2027-04-10T10:00'));
    await editStudent({ hasLeft: false });
    expect(getStudent().enrollmentGaps).toEqual([
      { startDate: TODAY, endDate: '2027-04-09' },
    ]);
  });

  test('is removed when the student rejoins on the same day', async () => {
    await editStudent({ hasLeft: false });
    expect(getStudent()).toStrictEqual(buildStudent('Asha'));
  });
});

describe('deleteStudent', () => {
  beforeEach(() => store.dispatch(saveDraft(TODAY_FIELDS)));

  test('removes the id from sessions and drafts', async () => {
    await store.dispatch(deleteStudent('Ben'));
    expect(selectClassSessions(store.getState(), CLASS_ID)).toMatchObject([
      { presentIds: ['Asha'], markedIds: ['Asha'] },
    ]);
    expect(store.getState().drafts).toMatchObject([
      { presentIds: [], markedIds: ['Asha'] },
    ]);
  });

  test('removes the sessions and drafts that count no other student', async () => {
    await store.dispatch(deleteStudent('Asha'));
    await store.dispatch(deleteStudent('Ben'));
    expect(store.getState()).toMatchObject({
      sessions: [{ classId: OTHER_CLASS_ID }],
      drafts: [],
    });
  });
});
