import { useCallback, useMemo, useState } from 'react';
import { useStoreSelector } from '../../hooks/useStore';
import { selectRoster } from '../../redux';
import {
  createClassList,
  type ClassList,
} from '../../services/import/import-service';
import type {
  ImportRow,
  TableLayout,
} from '../../services/import/import-types';
import {
  applySelection,
  classifyCandidates,
  type SelectionOverrides,
} from '../../services/import/rows/import-row-service';

const NO_OVERRIDES: SelectionOverrides = new Map();

interface ImportPreviewState {
  classList: ClassList;
  rows: ImportRow[];
  /** Whether the user has changed which rows are selected. */
  hasChanges: boolean;
  changeLayout(changes: Partial<TableLayout>): void;
  toggleRow(row: ImportRow): void;
}

export function useImportPreview(
  detectedList: ClassList,
  classId: string,
): ImportPreviewState {
  const roster = useStoreSelector(state => selectRoster(state, classId));
  // A snapshot, or every row would turn into a duplicate while the screen exits.
  const [initialRoster] = useState(roster);
  const [classList, setClassList] = useState(detectedList);
  const [overrides, setOverrides] = useState(NO_OVERRIDES);

  const defaultRows = useMemo(
    () => classifyCandidates(classList.candidates, initialRoster),
    [classList, initialRoster],
  );
  const rows = useMemo(
    () => applySelection(defaultRows, initialRoster.length, overrides),
    [defaultRows, initialRoster, overrides],
  );

  const toggleRow = useCallback(({ candidateIndex, isSelected }: ImportRow) => {
    setOverrides(previous =>
      new Map(previous).set(candidateIndex, !isSelected),
    );
  }, []);

  function changeLayout(changes: Partial<TableLayout>): void {
    setClassList(
      createClassList(classList.table, { ...classList.layout, ...changes }),
    );
    setOverrides(NO_OVERRIDES);
  }

  const hasChanges = [...overrides].some(
    ([candidateIndex, isSelected]) =>
      defaultRows[candidateIndex].isSelected !== isSelected,
  );
  return { classList, rows, hasChanges, changeLayout, toggleRow };
}
