import {
  saveDraft,
  saveSession,
  selectClassSessions,
  selectCountsByStudentId,
  selectRoster,
  selectSortedClasses,
} from '../../../src/redux';
import {
  buildClass,
  buildRegister,
  CLASS_ID,
  YESTERDAY,
} from '../../support/builders';
import { launchStore, TODAY_FIELDS } from './store-fixture';

test('classes are sorted naturally by name, then by note', async () => {
  const classes = [
    buildClass({ id: '3', name: 'Year 10' }),
    buildClass({ id: '2', name: 'Year 9', note: 'B' }),
    buildClass({ id: '1', name: 'Year 9', note: 'A' }),
  ];
  const { store } = await launchStore(buildRegister({ classes }));
  const ids = selectSortedClasses(store.getState()).map(({ id }) => id);
  expect(ids).toEqual(['1', '2', '3']);
});

test('sessions are sorted by date, not by the order of saving', async () => {
  const { store } = await launchStore();
  await store.dispatch(saveSession({ ...TODAY_FIELDS, date: '2026-12-31' }));
  const sessions = selectClassSessions(store.getState(), CLASS_ID);
  expect(sessions.map(({ date }) => date)).toEqual(['2026-12-31', YESTERDAY]);
});

describe.each(
  Object.entries({
    selectRoster,
    selectClassSessions,
    selectCountsByStudentId,
  }),
)('%s', (_name, selectValue) => {
  test.each([CLASS_ID, 'unknown'])(
    'keeps its reference for classId=%s when a draft is stored',
    async classId => {
      const { store } = await launchStore();
      const previousValue = selectValue(store.getState(), classId);
      await store.dispatch(saveDraft(TODAY_FIELDS));
      expect(selectValue(store.getState(), classId)).toBe(previousValue);
    },
  );
});
