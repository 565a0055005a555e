import fc from 'fast-check';
import {
  createAppStore,
  createStudents,
  deleteStudent,
  saveSession,
  selectClassSessions,
  selectCountsByStudentId,
  selectRoster,
  selectSession,
  selectStudentById,
  updateStudent,
} from '../../../src/redux';
import { createInitialMarks } from '../../../src/services/sessions/initial-marks-service';
import {
  getSessionIds,
  markAllPresent,
  toggleCounted,
  togglePresent,
} from '../../../src/services/sessions/marking-service';
import { getStudentCounts } from '../../../src/services/sessions/statistics-service';
import { addDays, getToday } from '../../../src/utils/date-utils';
import { buildRegister, CLASS_ID, TODAY } from '../../support/builders';
import { ReferenceModel } from './reference-model';
import { launchStore } from './store-fixture';

async function markDate({ store, model }, date, step) {
  const state = store.getState();
  const key = { classId: CLASS_ID, date };
  const roster = selectRoster(state, CLASS_ID);
  const initialMarks = createInitialMarks({
    roster,
    sessions: selectClassSessions(state, CLASS_ID),
    date,
    today: getToday(),
  });

  const day = {
    date,
    initialMarks,
    isSaved: Boolean(selectSession(state, key)),
  };
  let marks = initialMarks;
  model.listStudents(date).forEach(({ id }, index) => {
    for (const gesture of step.gestures[index] ?? []) {
      marks =
        gesture === 'tap'
          ? togglePresent(marks, selectStudentById(state, id), day)
          : toggleCounted(marks, id);
    }
  });
  if (step.pressesAllPresent) {
    marks = markAllPresent(marks, roster, day);
  }
  await store.dispatch(saveSession({ ...key, ...getSessionIds(marks) }));
  model.markDate(date, step);
}

async function setHasLeft({ store, model }, student, hasLeft) {
  const fields = selectStudentById(store.getState(), student.id);
  await store.dispatch(updateStudent(student.id, { ...fields, hasLeft }));
  model.setHasLeft(student, hasLeft);
}

/** Applies `step` to both the store and the model, unless it has no target. */
async function applyStep(context, step) {
  const { store, storage, model } = context;
  const { type, index } = step;
  const pickItem = items => items[index % items.length];
  const student = pickItem(model.students);
  const markedDate = pickItem(model.listMarkedDates());

  if (type === 'add') {
    const fields = { name: 'Asha', rollNo: String(index) };
    await store.dispatch(createStudents(CLASS_ID, [fields]));
    model.addStudent(store.getState().students.at(-1).id);
  } else if ((type === 'leave' || type === 'rejoin') && student) {
    await setHasLeft(context, student, type === 'leave');
  } else if (type === 'delete' && student) {
    await store.dispatch(deleteStudent(student.id));
    model.deleteStudent(student);
  } else if (type === 'markToday') {
    await markDate(context, model.today, step);
  } else if (type === 'markPastDate') {
    await markDate(context, addDays(model.today, pickItem([-1, -2, -5])), step);
  } else if (type === 'correct' && markedDate) {
    await markDate(context, markedDate, step);
  } else if (type === 'advanceDate') {
    model.today = addDays(model.today, 1);
    jest.setSystemTime(
      new Date(`${model.today}T${pickItem(['00:05', '22:55'])}`),
    );
  } else if (type === 'restart') {
    context.store = await createAppStore(storage);
  }
}

function expectEqualCounts({ store, model }) {
  const state = store.getState();
  const counts = selectCountsByStudentId(state, CLASS_ID);
  expect({
    counts: state.students.map(({ id }) => ({
      id,
      ...getStudentCounts(counts, id),
    })),
    dates: selectClassSessions(state, CLASS_ID).map(({ date }) => date),
  }).toEqual({ counts: model.listCounts(), dates: model.listMarkedDates() });
}

const WEIGHT_BY_STEP_TYPE = {
  add: 4,
  leave: 2,
  rejoin: 2,
  delete: 1,
  markToday: 4,
  markPastDate: 2,
  correct: 3,
  advanceDate: 3,
  restart: 1,
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(WEIGHT_BY_STEP_TYPE).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  index: fc.nat(99),
  gestures: fc.array(
    fc.array(fc.constantFrom('tap', 'longPress'), { maxLength: 2 }),
  ),
  pressesAllPresent: fc.boolean(),
});

test('counts equal the reference model after each step of random sequences', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 60,
    size: 'max',
  });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    jest.setSystemTime(new Date(`${TODAY}T10:00`));
    const model = new ReferenceModel(TODAY);
    const context = { ...(await launchStore(buildRegister())), model };
    for (const step of steps) {
      jest.advanceTimersByTime(1000);
      await applyStep(context, step);
      expectEqualCounts(context);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
