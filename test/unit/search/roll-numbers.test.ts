import { createStudentSearch } from '../../../src/services/search/student-search-service';
import { buildStudent } from '../../support/builders';

function searchRollNumbers(rollNumbers, query) {
  const students = rollNumbers.map(rollNo =>
    buildStudent('Asha Rao', { rollNo }),
  );
  return createStudentSearch(students)(query).map(({ item }) => item.rollNo);
}

test.each([
  ['21CS041', ['21CS042', '21CS014', '21CS041'], ['21CS041']],
  ['21CS041', ['21CS042'], []],
  ['21 cs 041', ['21CS042', '21CS041'], ['21CS041']],
  ['21cs041', ['21/CS/042', '21/CS/041'], ['21/CS/041']],
  ['1', ['21', '10', '1'], ['1', '10', '21']],
  ['7', ['17', '70', '007', '7'], ['7', '007', '70', '17']],
  ['41', ['21CS141', '21CS041'], ['21CS041', '21CS141']],
  ['A-12', ['B-12', 'A-12'], ['A-12']],
  ['1 2', ['21'], []],
  ['ABCD', ['ABCE'], []],
  ['١٢', ['13', '12'], ['12']],
  ['१२', ['13', '12'], ['12']],
  ['asha 12', ['13', '12'], ['12']],
])('roll query "%s" in %j finds %j', (query, rollNumbers, expected) => {
  expect(searchRollNumbers(rollNumbers, query)).toEqual(expected);
});

test.each([
  ['05', ['15', '50', '5'], ['5']],
  ['05', ['105', '5', '05'], ['05', '5', '105']],
  ['005', ['05'], ['05']],
  ['1', ['21CS001', '01'], ['01', '21CS001']],
  ['asha 05', ['6', '5'], ['5']],
  ['21cs41', ['21CS410', '21CS042', '21CS041'], ['21CS041', '21CS410']],
  ['2024/5', ['2024/06', '2024/05'], ['2024/05']],
  ['2024 5', ['2024/06', '2024/05'], ['2024/05']],
  ['a-05', ['A5', 'A50'], ['A5']],
  ['००५', ['5'], ['5']],
  ['105', ['15'], []],
  ['12', ['1-02'], []],
])('leading zeros: "%s" in %j finds %j', (query, rollNumbers, expected) => {
  expect(searchRollNumbers(rollNumbers, query)).toEqual(expected);
});

test.each([
  'roll 12',
  'roll12',
  'roll no. 12',
  'Roll No.12',
  'rollno 12',
  'roll number: 12',
  'roll #12',
  'asha roll १२',
])('the label in "%s" is ignored', query => {
  expect(searchRollNumbers(['13', '12'], query)).toEqual(['12']);
});

test('a name that starts with "roll" is not a label', () => {
  expect(searchRollNumbers(['12'], 'rollo 12')).toEqual([]);
});
