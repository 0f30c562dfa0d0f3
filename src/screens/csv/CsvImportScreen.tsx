import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { CsvImportResult } from '../../api/csvApi';
import { CsvImportForm } from '../../components/csv/CsvImportForm';
import { UploadProgress } from '../../components/files/UploadProgress';
import { EmptyState } from '../../components/ui';
import { useCsvUpload } from '../../hooks/useCsvUpload';
import { usePermissions } from '../../hooks/usePermissions';
import { useUndo } from '../../hooks/useUndo';
import type { ScreenProps } from '../../navigation/types';

export function CsvImportScreen({
  navigation,
  route,
}: ScreenProps<'CsvImport'>) {
  const { databaseId, tableId } = route.params;
  const { t } = useTranslation();
  const { canWrite } = usePermissions(databaseId);
  const { showUndoToast } = useUndo(databaseId);
  const { uploadedCsv, activeUpload, chooseFile } = useCsvUpload(databaseId);

  function showImportedRows(result: CsvImportResult): void {
    if (result.rowCount > 0) {
      showUndoToast(
        t('csv.imported', { count: result.rowCount }),
        result.operationId,
      );
    }
    // The user may have left while the import ran.
    if (!navigation.isFocused()) {
      return;
    }
    if (result.tableId === tableId) {
      navigation.goBack();
    } else {
      navigation.replace('DataGrid', { databaseId, tableId: result.tableId });
    }
  }

  if (activeUpload) {
    return <UploadProgress upload={activeUpload} />;
  }

  if (!uploadedCsv) {
    return (
      <ScrollView contentContainerStyle={styles.start}>
        <EmptyState
          icon="file-delimited-outline"
          title={t('csv.start.title')}
          message={t('csv.start.message')}
          action={{
            label: t('csv.start.action'),
            disabled: !canWrite,
            onPress: chooseFile,
          }}
        />
      </ScrollView>
    );
  }

  return (
    <CsvImportForm
      key={uploadedCsv.id}
      databaseId={databaseId}
      uploadedCsv={uploadedCsv}
      initialTableId={tableId}
      onChangeFile={chooseFile}
      onImported={showImportedRows}
    />
  );
}

const styles = StyleSheet.create({ start: { flexGrow: 1 } });
