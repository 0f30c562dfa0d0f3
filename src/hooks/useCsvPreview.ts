import { useState } from 'react';
import {
  getCsvPreviewResource,
  type CsvOptions,
  type CsvPreview,
} from '../api/csvApi';
import { useResource, type ResourceState } from './useResource';

interface CsvPreviewState extends ResourceState<CsvPreview> {
  /** False while `data` describes earlier options. */
  isCurrent: boolean;
}

/** Keeps the previous preview while the one for new `options` loads, so that the form does not jump. */
export function useCsvPreview(
  databaseId: string,
  importId: string,
  options: CsvOptions,
): CsvPreviewState {
  const preview = useResource(
    getCsvPreviewResource(databaseId, importId, options),
  );
  const [lastData, setLastData] = useState(preview.data);
  if (preview.data && preview.data !== lastData) {
    setLastData(preview.data);
  }
  return { ...preview, data: lastData, isCurrent: preview.data !== undefined };
}
