import type { TFunction } from 'i18next';
import { EngineError } from '../../engine/protocol/EngineError';
import { ApiError } from '../api/ApiError';
import { parseErrorResponse } from '../api/toApiError';
import { DeviceError, DownloadError } from '../services/DeviceError';
import { TableNotCachedError } from '../sync/SnapshotSync';
import { parseJson } from '../utils/parseJson';
import { errors } from './en/errors';

/** Returns the text to display for a thrown value. A string is returned unchanged. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (typeof error === 'string') {
    return error;
  }
  if (error instanceof ApiError) {
    return getApiErrorMessage(error, t);
  }
  if (error instanceof DownloadError) {
    return getApiErrorMessage(
      parseErrorResponse(error.status, parseJson(error.responseText)),
      t,
    );
  }
  if (error instanceof DeviceError) {
    return t(`errors.device.${error.code}`);
  }
  if (error instanceof TableNotCachedError) {
    return t(
      error.isPartlyCached
        ? 'errors.tablePartlyCached'
        : 'errors.tableNotCached',
      { name: error.tableName },
    );
  }
  return error instanceof EngineError ? error.message : t('errors.unexpected');
}

/** Codes without an entry keep the server's message, which names the column, limit or object at fault. */
function getApiErrorMessage(error: ApiError, t: TFunction): string {
  return isTranslatedCode(error.code)
    ? t(`errors.api.${error.code}`)
    : error.message;
}

function isTranslatedCode(code: string): code is keyof typeof errors.api {
  return Object.keys(errors.api).includes(code);
}
