import { readSlices, writeSlices } from '../../../src/redux/store/slot-storage';
import { createFakeStorage } from '../../fakes/fake-storage';

let storage;

const writeValues = values =>
  writeSlices(storage, new Map(Object.entries(values)));
const readValues = () => Object.fromEntries(readSlices(storage));
const listKeys = () => [...storage.values.keys()].sort();

function injectRemovalFailure() {
  jest.spyOn(storage, 'removeKey').mockImplementationOnce(() => {
    throw new Error('Injected removal failure');
  });
}

beforeEach(() => {
  storage = createFakeStorage();
  writeValues({ classes: 'old', students: 'old' });
});

test('empty storage has no slices', () => {
  expect(readSlices(createFakeStorage()).size).toBe(0);
});

test('a write keeps the slices that it does not name', () => {
  writeValues({ students: 'new' });
  expect(readValues()).toEqual({ classes: 'old', students: 'new' });
});

test('a slice alternates between its slots, and only the active one is kept', () => {
  writeValues({ students: 'second' });
  expect(listKeys()).toEqual(['classes.a', 'manifest', 'students.b']);
  writeValues({ students: 'third' });
  expect(listKeys()).toEqual(['classes.a', 'manifest', 'students.a']);
});

test.each([0, 1, 2])(
  'a failure at writeIndex=%d keeps every old slice',
  writeIndex => {
    storage.injectWriteFailure(writeIndex);
    expect(() => writeValues({ classes: 'new', students: 'new' })).toThrow();
    expect(readValues()).toEqual({ classes: 'old', students: 'old' });
  },
);

test('the next write clears the slots of a failed write', () => {
  storage.injectWriteFailure(1);
  expect(() => writeValues({ classes: 'failed' })).toThrow();
  writeValues({ students: 'new' });
  expect([...storage.values.values()]).not.toContain('failed');
});

test('a failure to clear the old slot does not fail the write', () => {
  injectRemovalFailure();
  writeValues({ classes: 'new' });
  expect(readValues()).toEqual({ classes: 'new', students: 'old' });
});

test('the next write clears a slot whose removal failed', () => {
  injectRemovalFailure();
  writeValues({ classes: 'new' });
  writeValues({ students: 'new' });
  expect(listKeys()).toEqual(['classes.b', 'manifest', 'students.b']);
});
