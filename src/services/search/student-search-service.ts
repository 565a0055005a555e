import type { Student } from '../../types/entities';
import { createSearch } from './search-service';
import type { SearchFunction } from './types';

/** The label in "roll 12", "Roll No.12" and "roll number A-12". */
const ROLL_LABEL =
  /(^|\s)roll\s*(no|number)?([\s.:#-]+(?=\S*\p{Nd})|(?=\p{Nd}))/iu;

/** With `classNamesById`, a query can also contain the student's class. */
export function createStudentSearch(
  students: readonly Student[],
  classNamesById?: ReadonlyMap<string, string>,
): SearchFunction<Student> {
  const searchStudents = createSearch(
    students,
    ({ rollNo, name, classId }) => ({
      rollNo,
      name,
      className: classNamesById?.get(classId),
    }),
  );
  return query => searchStudents(query.replace(ROLL_LABEL, ' '));
}
