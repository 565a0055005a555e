import type { ClassGroup, Student } from '../../types/entities';
import { groupByKey } from '../../utils/array-utils';
import { isEnrolled } from '../students/roster-service';
import { compareMatches, isCloseMatch, isExactMatch } from './ranking-service';
import { createSearch } from './search-service';
import { createStudentSearch } from './student-search-service';
import type { SearchMatch } from './types';

interface MatchGroups {
  classes: SearchMatch<ClassGroup>[];
  students: SearchMatch<Student>[];
}

export interface RegisterMatches extends MatchGroups {
  /** The excluded archived matches, counted only if they are better than the listed ones. */
  archivedMatchCount: number;
}

type RegisterSearch = (
  query: string,
  includesArchived: boolean,
) => RegisterMatches;

function countMatches({ classes, students }: MatchGroups): number {
  return classes.length + students.length;
}

function hasExactMatch({ classes, students }: MatchGroups): boolean {
  return classes.some(isExactMatch) || students.some(isExactMatch);
}

/** With a student called Chen, "chen" does not list Chemistry. */
function removeDistantTypos(groups: MatchGroups): MatchGroups {
  return hasExactMatch(groups)
    ? {
        classes: groups.classes.filter(isCloseMatch),
        students: groups.students.filter(isCloseMatch),
      }
    : groups;
}

function mergeGroups(first: MatchGroups, second: MatchGroups): MatchGroups {
  return removeDistantTypos({
    classes: [...first.classes, ...second.classes].sort(compareMatches),
    students: [...first.students, ...second.students].sort(compareMatches),
  });
}

function createGroupSearch(
  classes: ClassGroup[],
  studentsByClassId: Map<string, Student[]>,
): (query: string) => MatchGroups {
  const classNamesById = new Map(classes.map(({ id, name }) => [id, name]));
  const students = classes.flatMap(({ id }) => studentsByClassId.get(id) ?? []);
  const searchClasses = createSearch(classes, ({ name, note }) => ({
    name,
    note,
  }));
  const searchStudents = createStudentSearch(
    [
      ...students.filter(isEnrolled),
      ...students.filter(student => !isEnrolled(student)),
    ],
    classNamesById,
  );
  return query =>
    removeDistantTypos({
      classes: searchClasses(query),
      students: searchStudents(query),
    });
}

/**
 * Archived records have their own index, so past terms neither slow a search
 * of the active classes nor suppress its typo matches.
 */
export function createRegisterSearch(
  classes: readonly ClassGroup[],
  students: readonly Student[],
): RegisterSearch {
  const studentsByClassId = groupByKey(students, ({ classId }) => classId);
  const searchActive = createGroupSearch(
    classes.filter(({ archived }) => !archived),
    studentsByClassId,
  );
  const searchArchived = createGroupSearch(
    classes.filter(({ archived }) => archived),
    studentsByClassId,
  );

  return (query, includesArchived) => {
    const activeGroups = searchActive(query);
    if (includesArchived) {
      const groups = mergeGroups(activeGroups, searchArchived(query));
      return { ...groups, archivedMatchCount: 0 };
    }
    if (hasExactMatch(activeGroups)) {
      return { ...activeGroups, archivedMatchCount: 0 };
    }
    const archivedGroups = searchArchived(query);
    const isArchiveBetter =
      countMatches(activeGroups) === 0 || hasExactMatch(archivedGroups);
    return {
      ...activeGroups,
      archivedMatchCount: isArchiveBetter ? countMatches(archivedGroups) : 0,
    };
  };
}
