import { useTranslation } from 'react-i18next';
import type { ResultSet } from '../../engine/protocol/statements';
import type { ApiClient } from '../api/apiClient';
import { convertResultToCsv } from '../api/csvApi';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useMutation } from './useMutation';
import { useToast } from './useToast';

const CSV_MIME_TYPE = 'text/csv';

/** Each export opens the system's save dialog and reports its outcome in a toast. */
interface CsvExport {
  exportTable: (table: { id: string; name: string }) => void;
  exportResult: (name: string, resultSet: ResultSet) => void;
  isExporting: boolean;
}

export function useCsvExport(databaseId: string): CsvExport {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const { showToast } = useToast();

  function saveTable(
    api: ApiClient,
    table: { id: string; name: string },
  ): Promise<boolean> {
    return files.saveDownload({
      ...api.getDownloadSource(`/tables/${table.id}/csv`),
      fileName: `${table.name}.csv`,
      mimeType: CSV_MIME_TYPE,
    });
  }

  async function saveResult(
    api: ApiClient,
    name: string,
    resultSet: ResultSet,
  ): Promise<boolean> {
    return files.saveText({
      text: await convertResultToCsv(api, databaseId, resultSet),
      fileName: `${name}.csv`,
      mimeType: CSV_MIME_TYPE,
    });
  }

  function reportOutcome(isSaved: boolean): void {
    if (isSaved) {
      showToast(t('csv.exported'));
    }
  }

  const tableExport = useMutation(saveTable, { onSuccess: reportOutcome });
  const resultExport = useMutation(saveResult, { onSuccess: reportOutcome });

  return {
    exportTable: tableExport.mutate,
    exportResult: resultExport.mutate,
    isExporting: tableExport.isPending || resultExport.isPending,
  };
}
