import {
  CLASS_FULL_MESSAGE,
  MAX_STUDENTS_PER_CLASS,
} from '../../../constants/limits';
import type { StudentFields } from '../../../types/entities';
import { getDuplicateKey } from '../../students/roster-service';
import type { Candidate, ImportRow } from '../import-types';

/** The user's choice of whether to add a row, by `candidateIndex`. */
export type SelectionOverrides = ReadonlyMap<number, boolean>;

type Classification = Pick<ImportRow, 'status' | 'reason'>;

const CLASS_FULL: Classification = {
  status: 'invalid',
  reason: CLASS_FULL_MESSAGE,
};

/** Flags duplicates and invalid rows, and selects the others. */
export function classifyCandidates(
  candidates: Candidate[],
  roster: readonly StudentFields[],
): ImportRow[] {
  const reasonsByDuplicateKey = new Map<string, string>();
  const namesByRollKey = new Map<string, string>();

  /** Returns the name of an earlier student with the same roll number. */
  function registerRollNumber({
    name,
    rollNo,
  }: StudentFields): string | undefined {
    const rollKey = getDuplicateKey({ name: '', rollNo });
    const ownerName = namesByRollKey.get(rollKey);
    if (rollNo && !ownerName) {
      namesByRollKey.set(rollKey, name);
    }
    return ownerName;
  }

  function classifyCandidate(candidate: Candidate): Classification {
    const invalidReason =
      candidate.dataLossReason ??
      candidate.nonStudentReason ??
      candidate.validationError;
    if (invalidReason) {
      return { status: 'invalid', reason: invalidReason };
    }
    const duplicateKey = getDuplicateKey(candidate);
    const duplicateReason = reasonsByDuplicateKey.get(duplicateKey);
    if (duplicateReason) {
      return { status: 'duplicate', reason: duplicateReason };
    }
    reasonsByDuplicateKey.set(
      duplicateKey,
      `Same as row ${candidate.rowNumber}`,
    );
    const ownerName = registerRollNumber(candidate);
    return {
      status: 'ok',
      reason: ownerName ? `${ownerName} also has this roll number` : null,
    };
  }

  for (const student of roster) {
    reasonsByDuplicateKey.set(
      getDuplicateKey(student),
      'Already in this class',
    );
    registerRollNumber(student);
  }
  return candidates.map((candidate, candidateIndex) => {
    const { status, reason } = classifyCandidate(candidate);
    return {
      candidateIndex,
      rowNumber: candidate.rowNumber,
      name: candidate.name,
      rollNo: candidate.rollNo,
      status,
      reason,
      isSelected: status === 'ok',
      isSelectable: candidate.validationError === null,
    };
  });
}

/** Applies `overrides`, then flags the selected rows that exceed the class limit. */
export function applySelection(
  rows: ImportRow[],
  rosterSize: number,
  overrides?: SelectionOverrides,
): ImportRow[] {
  let studentCount = rosterSize;
  return rows.map(row => {
    const isSelected = overrides?.get(row.candidateIndex) ?? row.isSelected;
    if (isSelected && studentCount >= MAX_STUDENTS_PER_CLASS) {
      return { ...row, ...CLASS_FULL, isSelected: false, isSelectable: false };
    }
    studentCount += Number(isSelected);
    return isSelected === row.isSelected ? row : { ...row, isSelected };
  });
}
