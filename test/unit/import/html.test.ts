import { listAddedStudents } from '../../support/import-pipeline';

const STUDENTS = ['Zoé Ruiz #007', 'Ben Okoro #8'];

test('stacks the tables of an HTML report', () => {
  const content = `<?xml version="1.0"?><html><table style='width:100%;'><tr><td>Hillside</td></tr></table>
      <table><tr><th>Roll</th><th>Name</th></tr><tr><td>007</td><td>Zo&eacute; Ruiz</td></tr></table>
      <table><tr><td>8</td><td>Ben Okoro</td></tr></table></html>`;
  expect(listAddedStudents(content)).toEqual(STUDENTS);
});

test('keeps the space between inline HTML elements', () => {
  const content =
    '<table><tr><td><a href="#"><b>Ben</b> <span>Okoro</span></a></td></tr></table>';
  expect(listAddedStudents(content)).toEqual(['Ben Okoro']);
});

test.each(
  Object.entries({
    'omitted end tags': '<TR><TD>007<TD>Zoé Ruiz',
    'an element before the first cell':
      '<tr><input type="hidden"><td>007</td><td>Zoé Ruiz</td></tr>',
    'a nested table':
      '<tr><td>007</td><td>Zoé Ruiz</td><td><table><tr><td><img></td></tr></table></td></tr>',
    'a commented-out cell':
      '<tr><!-- <td>9</td> --><td>007</td><td>Zoé Ruiz</td></tr>',
    'markup in a script':
      '<tr><td>007</td><td>Zoé Ruiz</td></tr><script>add("<tr><td>9</td><td>Cara</td>")</script>',
  }),
)('reads a row with %s, and the row after it', (_description, row) => {
  const content = `<table><thead><tr><th>Roll</th><th>Name</th></tr></thead>
    <tbody>${row}<tr><td>8</td><td>Ben Okoro</td></tr></tbody></table>`;
  expect(listAddedStudents(content)).toEqual(STUDENTS);
});
