import {
  deleteDraft,
  deleteSession,
  saveDraft,
  saveSession,
  selectCountsByStudentId,
  selectDraft,
  selectLatestDraft,
  selectSession,
} from '../../../src/redux';
import { CLASS_ID, TODAY, TOMORROW, YESTERDAY } from '../../support/builders';
import {
  launchStore,
  OTHER_CLASS_ID,
  REGISTER,
  TODAY_FIELDS,
} from './store-fixture';

const YESTERDAY_FIELDS = { ...TODAY_FIELDS, date: YESTERDAY };

let store;

const getCounts = () => selectCountsByStudentId(store.getState(), CLASS_ID);

beforeEach(async () => {
  ({ store } = await launchStore());
});

describe('saveSession', () => {
  test('adds the session to the counts', async () => {
    await store.dispatch(saveSession(TODAY_FIELDS));
    expect(getCounts().get('Ben')).toEqual({ present: 1, marked: 2 });
  });

  test('replaces the session of that class and date, and keeps its id', async () => {
    const [session, otherClassSession] = REGISTER.sessions;
    await store.dispatch(saveSession(YESTERDAY_FIELDS));
    expect(store.getState().sessions).toMatchObject([
      otherClassSession,
      { ...YESTERDAY_FIELDS, id: session.id },
    ]);
  });

  test('accepts the new date at 00:05', async () => {
    jest.setSystemTime(new Date(`${TOMORROW}T00:05`));
    const fields = { ...TODAY_FIELDS, date: TOMORROW };
    await store.dispatch(saveSession(fields));
    expect(selectSession(store.getState(), fields)).toMatchObject(fields);
  });

  test.each([
    ['an unknown id', ['Ben', 'unknown'], ['Ben', 'unknown']],
    ['a student of another class', ['Ben', 'Omar'], ['Ben', 'Omar']],
    ['a repeated id', ['Ben', 'Ben'], ['Ben', 'Ben']],
    ['a present id that is not marked', ['Asha', 'Ben'], ['Ben']],
  ])('drops %s', async (_title, presentIds, markedIds) => {
    await store.dispatch(
      saveSession({ ...TODAY_FIELDS, presentIds, markedIds }),
    );
    expect(selectSession(store.getState(), TODAY_FIELDS)).toMatchObject({
      presentIds: ['Ben'],
      markedIds: ['Ben'],
    });
  });

  test('removes the session when no student is counted', async () => {
    await store.dispatch(saveSession({ ...YESTERDAY_FIELDS, markedIds: [] }));
    expect(store.getState().sessions).toMatchObject([
      { classId: OTHER_CLASS_ID },
    ]);
  });
});

test('deleteSession reverts the counts', async () => {
  const previousCounts = getCounts();
  await store.dispatch(saveSession(TODAY_FIELDS));
  await store.dispatch(deleteSession(TODAY_FIELDS));
  expect(getCounts()).toEqual(previousCounts);
});

describe('a draft', () => {
  beforeEach(() => store.dispatch(saveDraft(TODAY_FIELDS)));

  test('is in no count', () => {
    expect(getCounts().get('Ben')).toEqual({ present: 0, marked: 1 });
  });

  test('is replaced by the next draft of its date', async () => {
    await store.dispatch(saveDraft({ ...TODAY_FIELDS, presentIds: [] }));
    expect(store.getState().drafts).toMatchObject([{ presentIds: [] }]);
  });

  test('is the latest when stored last, whatever its date', async () => {
    await store.dispatch(saveDraft(YESTERDAY_FIELDS));
    expect(selectLatestDraft(store.getState(), CLASS_ID).date).toBe(YESTERDAY);
  });

  test('is not selected for another class', () => {
    expect(selectLatestDraft(store.getState(), OTHER_CLASS_ID)).toBeUndefined();
  });

  test.each(Object.entries({ saveSession, deleteSession, deleteDraft }))(
    'is removed by %s for its date only',
    async (_name, createThunk) => {
      await store.dispatch(saveDraft(YESTERDAY_FIELDS));
      await store.dispatch(createThunk(YESTERDAY_FIELDS));
      expect(selectDraft(store.getState(), YESTERDAY_FIELDS)).toBeUndefined();
      expect(selectDraft(store.getState(), TODAY_FIELDS).date).toBe(TODAY);
    },
  );
});
