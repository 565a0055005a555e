import { buildReport } from '../../../src/services/reports/report-data-service';
import { renderReportHtml } from '../../../src/services/reports/report-html-service';
import {
  buildClass,
  buildSession,
  buildStudent,
  buildStudents,
} from '../../support/builders';
import {
  buildReportRequest,
  parseReportPages,
} from '../../support/report-utils';

const roster = [buildStudent('Asha', { rollNo: '7' }), buildStudent('Ben')];
const sessions = [
  buildSession('2027-02-26', { present: ['Asha'] }),
  buildSession('2027-02-27', { present: ['Asha'] }),
  buildSession('2027-03-01', { present: ['Asha'] }),
  buildSession('2027-03-03', { present: ['Ben'], absent: ['Asha'] }),
];

function renderHtml(overrides = {}) {
  return renderReportHtml(
    buildReport(buildReportRequest({ roster, sessions, ...overrides })),
  );
}

function renderPages(overrides = {}) {
  return parseReportPages(renderHtml(overrides));
}

describe('class report', () => {
  test('a month has a mark grid, percentages and daily totals', () => {
    expect(renderPages()[1]).toMatchObject({
      header: ['Roll', 'Student', '1Mo', '3We', 'Present', 'Month', 'Overall'],
      rows: [
        ['7', 'Asha', 'P', 'A', '1/2', '50%', '75%'],
        ['', 'Ben', '–', 'P', '1/1', '100%', '100%'],
      ],
      totals: ['', 'Total present', '1', '1', '', '66.7%', ''],
    });
  });

  test.each([
    'Section B · Attendance register',
    '2 days marked · 2 students',
    'Overall: from the first marked day to the end of that month',
    'Page 2 of 2 · Exported 25 March 2027',
    'Signature',
  ])('a page reads "%s"', text => {
    const classGroup = buildClass({ note: 'Section B' });
    expect(renderPages({ classGroup })[1].text).toContain(text);
  });

  test('only percentages below 75% are shaded', () => {
    expect(renderHtml().match(/(?<=class="below-target">)[^<]+/g)).toEqual([
      '50%',
      '66.7%',
    ]);
  });

  test('the roll column is omitted when no student has a roll number', () => {
    const [page] = renderPages({ roster: [buildStudent('Asha')] });
    expect([page.header[0], page.rows[0][0], page.totals[0]]).toEqual([
      'Student',
      'Asha',
      'Total present',
    ]);
  });

  test('a note longer than the form allows is truncated', () => {
    const classGroup = buildClass({ note: 'x'.repeat(5000) });
    expect(renderPages({ classGroup })[0].text).toMatch(/^x{120}… ·/);
  });
});

describe('month of several pages', () => {
  const students = buildStudents(70);
  const names = students.map(({ name }) => name);
  const pages = renderPages({
    roster: students,
    sessions: [buildSession('2027-03-01', { present: names })],
  });

  test('each student appears once, in order', () => {
    expect(pages.flatMap(({ rows }) => rows.map(row => row[1]))).toEqual(names);
  });

  test('every page repeats the title and the table header', () => {
    const expectedPage = {
      title: 'Physics 11B',
      period: 'March 2027',
      header: ['Roll', 'Student', '1Mo', 'Present', 'Month', 'Overall'],
    };
    expect(pages).toMatchObject(Array(3).fill(expectedPage));
  });

  test('the last page has the totals of the whole class', () => {
    expect(pages.map(({ totals }) => totals[2])).toEqual([
      undefined,
      undefined,
      '70',
    ]);
  });
});

describe('student report', () => {
  const student = roster[0];

  test('the months share a page', () => {
    const pages = renderPages({ student });
    expect(pages.map(({ rows }) => rows.map(row => row[0]))).toEqual([
      ['February 2027', 'March 2027'],
    ]);
  });

  test('a mark is in the column of its day', () => {
    expect(renderPages({ student })[0].rows[1]).toEqual([
      'March 2027',
      'MoP',
      '',
      'WeA',
      ...Array(28).fill(''),
      '1/2',
      '50%',
      '75%',
    ]);
  });

  test.each([
    'Physics 11B · Roll 7 · Attendance report',
    'Present on 3 of 4 days',
    'Blank: not marked',
  ])('the page reads "%s"', text => {
    expect(renderPages({ student })[0].text).toContain(text);
  });

  test('no other name and no class total is present', () => {
    expect(renderHtml({ student })).not.toMatch(/Ben|Total present|66\.7%/);
  });
});

describe.each(['class', 'student'])('markup in a %s report', kind => {
  const text = '</title><img src=x>&lt;';
  const student = buildStudent(text, { id: 'Asha', rollNo: '<script>' });
  const html = renderHtml({
    classGroup: buildClass({ name: text, note: text }),
    roster: [student],
    student: kind === 'student' ? student : undefined,
  });

  test('creates no element', () => {
    expect(html).not.toMatch(/<img|<script|<link|url\(|@import|https?:/);
  });

  test('is displayed as typed', () => {
    expect(parseReportPages(html)[0].title).toBe(text);
  });
});
