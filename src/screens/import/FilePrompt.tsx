import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { JSX } from 'react';
import {
  EmptyState,
  IconCircle,
  PillButton,
  ScreenFooter,
  ScreenScrollView,
} from '../../components';
import ExampleTable from './ExampleTable';
import ImportErrorState from './ImportErrorState';
import type { PromptState } from './useImportFile';

const BUTTON_LABELS = {
  idle: 'Choose file',
  loading: 'Reading…',
  failed: 'Choose another file',
};

interface FilePromptProps {
  state: PromptState;
  onChooseFile(): void;
}

/** Every state of the screen that has no rows to preview. */
export default function FilePrompt({
  state,
  onChooseFile,
}: FilePromptProps): JSX.Element {
  return (
    <>
      <ScreenScrollView>
        {state.status === 'idle' && (
          <EmptyState
            illustration={<ExampleTable />}
            title="Add a whole class at once"
            message="Choose a CSV or Excel file with a column of names. You'll check the list before anyone is added."
          />
        )}
        {state.status === 'loading' && (
          <EmptyState
            illustration={<IconCircle icon={FileSpreadsheet} tone="success" />}
            title="Finding your students"
            message={state.fileName}
          />
        )}
        {state.status === 'failed' && (
          <ImportErrorState error={state.error} fileName={state.fileName} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <PillButton
          icon={FolderOpen}
          label={BUTTON_LABELS[state.status]}
          isBusy={state.status === 'loading'}
          onPress={onChooseFile}
        />
      </ScreenFooter>
    </>
  );
}
