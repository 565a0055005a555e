import { HEADER_SYNONYMS } from '../../../src/services/import/detection/header-synonyms';
import { STUDENT_WORDS } from '../../../src/services/import/detection/header-words';
import { listAddedStudents, previewRows } from '../../support/import-pipeline';

const NAMES = [
  'Ana Ruiz',
  'Ben Okoro',
  'Cara Lund',
  'Dev Shah',
  'Tom Reed',
  'Zoe Hart',
];
const FOOTER = 'Name,Signature,Date';

test.each(['Stu', 'Adi', 'Zak', 'Aluna', 'أسماء', 'أسماء طالب'])(
  'does not take "%s" for a repeated header',
  name => {
    expect(listAddedStudents(`Name\nAna\n${name}`)).toEqual(['Ana', name]);
  },
);

test('does not take "Zak" for the header of a list that has none', () => {
  expect(listAddedStudents('Ana,Ruiz\nZak,Khan\nCara,Lund')).toEqual([
    'Ana Ruiz',
    'Zak Khan',
    'Cara Lund',
  ]);
});

test('ignores a header that is repeated in another case', () => {
  expect(previewRows('Name\nAna Ruiz\nNAME\nBen Okoro')).toHaveLength(2);
});

test('flags a name header that differs from the header', () => {
  expect(previewRows('Name\nAna Ruiz\nPupil\nBen Okoro')[1]).toMatchObject({
    name: 'Pupil',
    reason: 'Not a student',
    isSelectable: true,
  });
});

test('lists a student whose name equals any header word', () => {
  const unlistedNames = [STUDENT_WORDS, ...Object.values(HEADER_SYNONYMS)]
    .flatMap(phrases => phrases.split(','))
    .map(phrase => phrase.trim())
    .filter(name => {
      const content = ['Student Name', ...NAMES, name].join('\n');
      return previewRows(content).length !== NAMES.length + 1;
    });
  expect(unlistedNames).toEqual([]);
});

test('reads the students above a second, wider header', () => {
  const lines = [
    'Name',
    ...NAMES.slice(0, 3),
    'Name,Date',
    ...NAMES.slice(3).map(name => `${name},01/10/2026`),
  ];
  expect(listAddedStudents(lines.join('\n'))).toEqual(NAMES);
});

test('reads the students between a header and a signature footer', () => {
  const names = NAMES.slice(0, 3);
  const lines = ['Student Name', ...names].map(text => `${text},,`);
  expect(listAddedStudents([...lines, FOOTER].join('\n'))).toEqual(names);
});

test('reads names without a header above a signature footer', () => {
  const lines = NAMES.map(name => `${name},,`);
  expect(listAddedStudents([...lines, FOOTER].join('\n'))).toEqual(NAMES);
});

test('reads numbered names without a header above a signature footer', () => {
  const content = `1,Ana Ruiz\n2,Ben Okoro\n3,Cara Lund\n${FOOTER}`;
  expect(listAddedStudents(content)).toEqual([
    'Ana Ruiz #1',
    'Ben Okoro #2',
    'Cara Lund #3',
  ]);
});

test.each([
  'Students\nHillside Public\nSpring Concert\nMrs Hale',
  'Students,1\nCampus,North\nVenue,Hall\nDuration,2h',
  'Name,Mrs Hale\nCampus,North\nVenue,Hall\nDuration,2h',
])('does not take the title block %j for the header', titles => {
  const content = `${titles}\nRoll,Name\n1,Ana Ruiz`;
  expect(listAddedStudents(content)).toEqual(['Ana Ruiz #1']);
});
