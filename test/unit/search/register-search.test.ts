import { selectRegisterSearch } from '../../../src/redux';
import { listResultRows } from '../../../src/services/search/result-row-service';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
  TODAY,
} from '../../support/builders';

const register = buildRegister({
  classes: [
    buildClass(),
    buildClass({ id: 'chemistry', name: 'Chemistry 12A', note: 'Lab group' }),
    buildClass({ id: 'lab', name: 'Robotics Lab' }),
    buildClass({ id: 'maths', name: 'Maths' }),
    buildClass({ id: 'english', name: 'English' }),
    buildClass({ id: 'history', name: 'History 9', archived: true }),
  ],
  students: [
    buildStudent('Priya Das', { classId: 'lab', withdrawalDate: TODAY }),
    buildStudent('Priya Sharma', { rollNo: '4' }),
    buildStudent('Priya Nair', { classId: 'chemistry', rollNo: '4' }),
    buildStudent('Chen Wei', { rollNo: '1' }),
    buildStudent('Mats Berg', { rollNo: '11' }),
    buildStudent('John Carter'),
    buildStudent('Joan Silva', { classId: 'history' }),
  ],
});
const searchRegister = selectRegisterSearch(register);

function listRowTexts(query, includesArchived = false) {
  return listResultRows(searchRegister(query, includesArchived)).map(
    row => row.title ?? row.match.item.name,
  );
}

test.each([
  ['priya 11b', 'Priya Sharma'],
  ['priya 11 b', 'Priya Sharma'],
  ['chem priya', 'Priya Nair'],
  ['preeya phisics', 'Priya Sharma'],
  ['12a roll 4', 'Priya Nair'],
])('the class in "%s" narrows the students to %s', (query, expectedName) => {
  expect(listRowTexts(query)).toEqual(['Students · 1', expectedName]);
});

test.each(['physics', 'phisics', '11b', 'physics 11b'])(
  '"%s" lists the class without its students',
  query => {
    expect(listRowTexts(query)).toEqual(['Classes · 1', 'Physics 11B']);
  },
);

test('a class name ranks above a class note', () => {
  expect(listRowTexts('lab')).toEqual([
    'Classes · 2',
    'Robotics Lab',
    'Chemistry 12A',
  ]);
});

test('an exact student match excludes a distant class typo', () => {
  expect(listRowTexts('chen')).toEqual(['Students · 1', 'Chen Wei']);
});

test('an exact student match is listed above a close class typo', () => {
  expect(listRowTexts('mats')).toEqual([
    'Students · 1',
    'Mats Berg',
    'Classes · 1',
    'Maths',
  ]);
});

test('a student prefix is listed above a class substring', () => {
  expect(listRowTexts('sh').slice(0, 2)).toEqual([
    'Students · 1',
    'Priya Sharma',
  ]);
});

test('an exact roll number is listed above a class prefix', () => {
  expect(listRowTexts('1').slice(0, 2)).toEqual(['Students · 2', 'Chen Wei']);
});

test('classes are listed first among equal ranks', () => {
  expect(listRowTexts('che')).toEqual([
    'Classes · 1',
    'Chemistry 12A',
    'Students · 1',
    'Chen Wei',
  ]);
});

test('a labelled roll number matches no class', () => {
  expect(listRowTexts('roll 11')).toEqual(['Students · 1', 'Mats Berg']);
});

test('a student who has left ranks last among equal matches', () => {
  expect(listRowTexts('priya').at(-1)).toBe('Priya Das');
});

test.each([
  ['history', 1],
  ['histroy', 1],
  ['joan', 1],
  ['john', 0],
  ['zzzz', 0],
])('"%s" offers %i archived matches', (query, expectedCount) => {
  expect(searchRegister(query, false).archivedMatchCount).toBe(expectedCount);
});

test('an exact archived match ranks above an active typo', () => {
  expect(listRowTexts('joan', true)).toEqual([
    'Students · 2',
    'Joan Silva',
    'John Carter',
  ]);
});

test('saving attendance keeps the index', () => {
  const sessions = [buildSession(TODAY, { present: ['Chen Wei'] })];
  expect(selectRegisterSearch({ ...register, sessions })).toBe(searchRegister);
});
