import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ScrollView } from 'react-native';
import type { ApiClient } from '../../api/apiClient';
import { hasErrorCode } from '../../api/ApiError';
import {
  commitCsvImport,
  getLineErrors,
  type CsvImportResult,
  type CsvLineProblem,
  type CsvOptions,
} from '../../api/csvApi';
import { getTablesResource } from '../../api/tablesApi';
import { useSessionServices } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { useCsvPreview } from '../../hooks/useCsvPreview';
import type { UploadedCsv } from '../../hooks/useCsvUpload';
import { useMutation } from '../../hooks/useMutation';
import { usePermissions } from '../../hooks/usePermissions';
import { useResource } from '../../hooks/useResource';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getRowDependentKeys } from '../../sync/invalidateRows';
import { applyFieldErrors } from '../../utils/applyFieldErrors';
import {
  Button,
  Card,
  FormField,
  FormScreen,
  IconTile,
  ListRow,
  SelectField,
} from '../ui';
import { ColumnMapping } from './ColumnMapping';
import { PreviewError } from './PreviewError';
import { PreviewFindings } from './PreviewFindings';
import { ReadingSettings } from './ReadingSettings';

const NEW_TABLE_VALUE = 'new';

interface CsvImportFormProps {
  databaseId: string;
  uploadedCsv: UploadedCsv;
  initialTableId: string | undefined;
  onChangeFile: () => void;
  onImported: (result: CsvImportResult) => void;
}

export function CsvImportForm({
  databaseId,
  uploadedCsv,
  initialTableId,
  onChangeFile,
  onImported,
}: CsvImportFormProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { resources } = useSessionServices();
  const { canWrite } = usePermissions(databaseId);
  const { data: tables = [] } = useResource(getTablesResource(databaseId));
  const form = useForm({
    defaultValues: { name: uploadedCsv.suggestedTableName },
  });
  const [options, setOptions] = useState<CsvOptions>({
    tableId: initialTableId,
  });
  const [rejectedLines, setRejectedLines] = useState<CsvLineProblem[]>([]);
  const {
    data: preview,
    error: previewError,
    isCurrent,
    isRefreshing,
    refresh,
  } = useCsvPreview(databaseId, uploadedCsv.id, options);
  const scrollRef = useRef<ScrollView>(null);
  const { allowRemoval } = useUnsavedChangesGuard(
    form.formState.isDirty || Boolean(options.columns?.length),
  );

  // The reason appears above the columns and settings whose edit caused it.
  const isBlocked = Boolean(previewError) || preview?.canImport === false;
  useEffect(() => {
    if (isBlocked) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [isBlocked]);

  function changeOptions(changes: CsvOptions): void {
    setOptions({ ...options, ...changes });
    setRejectedLines([]);
  }

  async function importRows(
    api: ApiClient,
    tableName: string,
  ): Promise<CsvImportResult> {
    const result = await commitCsvImport(
      api,
      uploadedCsv.id,
      options.tableId ? options : { ...options, tableName },
    );
    // The grid that opens next needs the new table in the cached list.
    await Promise.all(
      getRowDependentKeys(databaseId).map(key => resources.invalidate(key)),
    );
    return result;
  }

  function displayRejection(error: unknown): boolean {
    const lineErrors = getLineErrors(error);
    setRejectedLines(lineErrors);
    scrollRef.current?.scrollTo({ y: 0 });
    return lineErrors.length > 0 || applyFieldErrors(error, form);
  }

  const commit = useMutation(importRows, {
    onSuccess: result => {
      allowRemoval();
      onImported(result);
    },
    onError: displayRejection,
  });

  return (
    <FormScreen
      scrollRef={scrollRef}
      action={{
        label: preview
          ? t('csv.importRows', { count: preview.rowCount })
          : t('csv.import'),
        disabled: !canWrite || !isCurrent || !preview?.canImport,
        isLoading: commit.isPending,
        onPress: form.handleSubmit(({ name }) => commit.mutate(name)),
      }}
    >
      <Card>
        <ListRow
          title={uploadedCsv.fileName}
          subtitle={
            preview && t('common.rowCount', { count: preview.rowCount })
          }
          leading={<IconTile icon="file-delimited-outline" />}
          trailing={
            !isCurrent &&
            !previewError && (
              <ActivityIndicator
                accessible
                accessibilityLabel={t('common.loading')}
                color={colors.textMuted}
              />
            )
          }
          accessory={
            <Button
              label={t('csv.changeFile')}
              accessibilityLabel={t('csv.changeFileLabel')}
              variant="plain"
              isCompact
              disabled={!canWrite || commit.isPending}
              onPress={onChangeFile}
            />
          }
        />
      </Card>
      {previewError ? (
        <PreviewError
          error={previewError}
          isRetrying={isRefreshing}
          onRetry={refresh}
        />
      ) : null}
      {preview && (
        <>
          <SelectField
            label={t('csv.destination.label')}
            options={[
              {
                value: NEW_TABLE_VALUE,
                label: t('csv.destination.newTable'),
                icon: 'table-plus',
              },
              ...tables.map(({ id, name }) => ({
                value: id,
                label: name,
                icon: 'table' as const,
              })),
            ]}
            value={options.tableId ?? NEW_TABLE_VALUE}
            onChange={value =>
              changeOptions({
                tableId: value === NEW_TABLE_VALUE ? undefined : value,
                columns: [],
              })
            }
          />
          {options.tableId === undefined && (
            <FormField
              control={form.control}
              name="name"
              rules={{ required: t('csv.destination.tableNameRequired') }}
              label={t('csv.destination.tableName')}
              isMonospace
            />
          )}
          <PreviewFindings
            preview={preview}
            options={options}
            rejectedLines={rejectedLines}
            onChange={changeOptions}
          />
          <ColumnMapping
            columns={preview.columns}
            overrides={options.columns ?? []}
            table={tables.find(table => table.id === options.tableId)}
            onChange={columns => changeOptions({ columns })}
          />
        </>
      )}
      {preview || hasErrorCode(previewError, 'invalid_csv') ? (
        <ReadingSettings
          preview={preview}
          options={options}
          onChange={changeOptions}
        />
      ) : null}
    </FormScreen>
  );
}
