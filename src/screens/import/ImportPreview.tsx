import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { DiscardModal, PillButton, ScreenFooter } from '../../components';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { createStudents } from '../../redux';
import type { ClassList } from '../../services/import/import-service';
import { formatCount } from '../../utils/text-utils';
import { showToast } from '../../utils/toast-utils';
import ImportRowList from './ImportRowList';
import MappingCard from './MappingCard';
import { useImportPreview } from './useImportPreview';

interface ImportPreviewProps {
  classId: string;
  fileName: string;
  detectedList: ClassList;
  onChooseFile(): void;
}

export default function ImportPreview({
  classId,
  fileName,
  detectedList,
  onChooseFile,
}: ImportPreviewProps): JSX.Element {
  const navigation = useNavigation();
  const { classList, rows, hasChanges, changeLayout, toggleRow } =
    useImportPreview(detectedList, classId);
  const { discardPrompt, commitAndExit } = useUnsavedChanges(hasChanges);
  const selectedRows = rows.filter(row => row.isSelected);
  const selectedCount = selectedRows.length;

  function addStudents(): void {
    commitAndExit(createStudents(classId, selectedRows), () => {
      navigation.goBack();
      showToast({
        message: `Added ${selectedCount}, skipped ${rows.length - selectedCount}`,
      });
    });
  }

  return (
    <>
      <ImportRowList
        rows={rows}
        header={
          <MappingCard
            fileName={fileName}
            classList={classList}
            onChooseFile={onChooseFile}
            onChangeLayout={changeLayout}
          />
        }
        onToggleRow={toggleRow}
      />
      <ScreenFooter>
        <PillButton
          label={
            selectedCount > 0
              ? `Add ${formatCount(selectedCount, 'student')}`
              : 'No students to add'
          }
          isDisabled={selectedCount === 0}
          onPress={addStudents}
        />
      </ScreenFooter>
      {discardPrompt && <DiscardModal {...discardPrompt} />}
    </>
  );
}
