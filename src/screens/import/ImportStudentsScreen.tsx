import type { JSX } from 'react';
import { ScreenContainer, ScreenHeader } from '../../components';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useClassGroup } from '../../hooks/useRecord';
import type { ScreenProps } from '../../types/routes';
import FilePrompt from './FilePrompt';
import ImportPreview from './ImportPreview';
import { useImportFile } from './useImportFile';

export default function ImportStudentsScreen({
  route,
}: ScreenProps<'ImportStudents'>): JSX.Element {
  const { classId } = route.params;
  const classGroup = useClassGroup(classId);
  const classTitle = useClassTitle(classGroup);
  const { fileState, chooseFile } = useImportFile();

  return (
    <ScreenContainer>
      <ScreenHeader title="Import students" subtitle={classTitle} />
      {fileState.status === 'loaded' ? (
        <ImportPreview
          key={fileState.fileId}
          classId={classId}
          fileName={fileState.fileName}
          detectedList={fileState.classList}
          onChooseFile={chooseFile}
        />
      ) : (
        <FilePrompt state={fileState} onChooseFile={chooseFile} />
      )}
    </ScreenContainer>
  );
}
