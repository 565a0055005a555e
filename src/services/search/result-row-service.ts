import type { ClassGroup, Student } from '../../types/entities';
import { joinDetails } from '../../utils/text-utils';
import type { RegisterMatches } from './register-search-service';
import type { SearchMatch } from './types';

export type ResultRow =
  | { type: 'heading'; title: string }
  | { type: 'class'; match: SearchMatch<ClassGroup> }
  | { type: 'student'; match: SearchMatch<Student> };

function prependHeading(label: string, rows: ResultRow[]): ResultRow[] {
  const title = joinDetails(label, String(rows.length));
  return rows.length > 0 ? [{ type: 'heading', title }, ...rows] : [];
}

/** Classes come first, unless a student has a better rank than every class. */
export function listResultRows({
  classes,
  students,
}: RegisterMatches): ResultRow[] {
  const classRows = prependHeading(
    'Classes',
    classes.map(match => ({ type: 'class', match })),
  );
  const studentRows = prependHeading(
    'Students',
    students.map(match => ({ type: 'student', match })),
  );
  const [bestClass] = classes;
  const [bestStudent] = students;
  const areStudentsFirst =
    bestClass && bestStudent && bestStudent.rank < bestClass.rank;
  return areStudentsFirst
    ? studentRows.concat(classRows)
    : classRows.concat(studentRows);
}

export function getRowKey(row: ResultRow): string {
  return row.type === 'heading'
    ? row.title
    : `${row.type} ${row.match.item.id}`;
}
