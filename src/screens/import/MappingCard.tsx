import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  SwitchRow,
  TextButton,
  ThemedIcon,
  ThemedText,
} from '../../components';
import { listColumnOptions } from '../../services/import/column-option-service';
import type { ClassList } from '../../services/import/import-service';
import type { TableLayout } from '../../services/import/import-types';
import { ROW_STYLE, SPACING } from '../../themes';
import { joinDetails } from '../../utils/text-utils';
import ColumnField from './ColumnField';

interface MappingCardProps {
  fileName: string;
  classList: ClassList;
  onChooseFile(): void;
  onChangeLayout(changes: Partial<TableLayout>): void;
}

export default function MappingCard({
  fileName,
  classList: { table, layout },
  onChooseFile,
  onChangeLayout,
}: MappingCardProps): JSX.Element {
  const options = useMemo(
    () => listColumnOptions(table.rows, layout),
    [table, layout],
  );
  return (
    <Card>
      <View style={styles.fileRow}>
        <ThemedIcon icon={FileSpreadsheet} color="successText" size={26} />
        <View style={styles.fileTexts}>
          <ThemedText variant="label" numberOfLines={2}>
            {fileName}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {joinDetails(
              table.sheetName && `Sheet "${table.sheetName}"`,
              `Table starts at row ${table.rows[layout.startIndex].rowNumber}`,
            )}
          </ThemedText>
        </View>
        <TextButton label="Change" variant="control" onPress={onChooseFile} />
      </View>
      <Divider />
      <ColumnField
        isMultiple
        label="Name"
        hint="Choose one column, or several in the order to join them."
        options={options}
        selectedColumns={layout.nameColumns}
        onChange={nameColumns => onChangeLayout({ nameColumns })}
      />
      <Divider />
      <ColumnField
        label="Roll number"
        hint="Choose the column with roll numbers or student IDs."
        options={options}
        selectedColumns={layout.rollColumn === null ? [] : [layout.rollColumn]}
        onChange={columns => onChangeLayout({ rollColumn: columns[0] ?? null })}
      />
      <Divider />
      <SwitchRow
        label="First row is header"
        isChecked={layout.hasHeader}
        onChange={hasHeader => onChangeLayout({ hasHeader })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fileRow: { ...ROW_STYLE, paddingVertical: SPACING.sm },
  fileTexts: { flex: 1 },
});
