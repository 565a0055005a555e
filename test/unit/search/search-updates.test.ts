import {
  createAppStore,
  createStudents,
  deleteClass,
  deleteStudent,
  overwriteStorage,
  restoreRegister,
  selectRegisterSearch,
  updateClass,
  updateStudent,
} from '../../../src/redux';
import { createFakeAdapters } from '../../fakes/fake-adapters';
import { buildRegister, buildStudent, CLASS_ID } from '../../support/builders';

const FIELDS = { name: 'Priya Nair', rollNo: null };

function searchStudentNames(store) {
  const { students } = selectRegisterSearch(store.getState())(
    'priya 11b',
    false,
  );
  return students.map(({ item }) => item.name);
}

test.each([
  [
    'an added student',
    createStudents(CLASS_ID, [FIELDS]),
    ['Priya', 'Priya Nair'],
  ],
  [
    'a renamed student',
    updateStudent('Priya', { ...FIELDS, hasLeft: false }),
    ['Priya Nair'],
  ],
  ['a deleted student', deleteStudent('Priya'), []],
  ['a renamed class', updateClass(CLASS_ID, { name: 'Art', note: null }), []],
  ['an archived class', updateClass(CLASS_ID, { archived: true }), []],
  ['a deleted class', deleteClass(CLASS_ID), []],
  [
    'a restore',
    restoreRegister(buildRegister({ students: [buildStudent('Priya Das')] })),
    ['Priya Das'],
  ],
])('results follow %s', async (_description, thunk, expectedNames) => {
  jest.useRealTimers();
  const { storage } = createFakeAdapters();
  await overwriteStorage(
    storage,
    buildRegister({ students: [buildStudent('Priya')] }),
  );
  const store = await createAppStore(storage);
  expect(searchStudentNames(store)).toEqual(['Priya']);
  await store.dispatch(thunk);
  expect(searchStudentNames(store)).toEqual(expectedNames);
});
