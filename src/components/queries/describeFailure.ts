import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  EngineError,
  type ErrorPosition,
} from '../../../engine/protocol/EngineError';
import { ApiError, hasErrorCode, isConnectionError } from '../../api/ApiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import {
  ScriptRefusal,
  type ScriptFailure,
} from '../../usecases/queries/ScriptReport';

const rowErrorsSchema = z
  .array(z.object({ changeIndex: z.number() }))
  .catch([]);

export function isCancellation({ error }: ScriptFailure): boolean {
  return error instanceof EngineError
    ? error.code === 'cancelled'
    : hasErrorCode(error, 'cancelled');
}

/** Returns the position of the SQL that caused `failure`. It is empty if the cause is not in the SQL. */
export function locateFailure(failure: ScriptFailure): ErrorPosition {
  const { error, statement } = failure;
  if (isCancellation(failure) || isConnectionError(error)) {
    return {};
  }
  if (error instanceof EngineError) {
    return { line: statement?.line, ...error.position };
  }
  const isClientError = error instanceof ApiError && error.status < 500;
  return isClientError ? { line: statement?.line } : {};
}

export function getFailureTitle(failure: ScriptFailure, t: TFunction): string {
  const { line, column } = locateFailure(failure);
  const { statement, statementCount } = failure;

  if (statement && statementCount > 1) {
    const position = {
      number: statement.statementNumber,
      line: line ?? statement.line,
      column,
    };
    if (isCancellation(failure)) {
      return t('queries.failure.cancelledStatement', position);
    }
    return t(
      column
        ? 'queries.failure.statementPosition'
        : 'queries.failure.statementLine',
      position,
    );
  }
  if (line) {
    return t(column ? 'queries.failure.position' : 'queries.failure.line', {
      line,
      column,
    });
  }
  return t(
    isCancellation(failure)
      ? 'queries.failure.cancelled'
      : 'queries.failure.title',
  );
}

export function getFailureMessage(
  failure: ScriptFailure,
  t: TFunction,
): string | undefined {
  const { error } = failure;
  if (error instanceof ScriptRefusal) {
    return t(`queries.refusals.${error.reason}`);
  }
  return isCancellation(failure) ? undefined : getErrorMessage(error, t);
}

/** Returns sentences that say which rows of the failed statement were saved. */
export function describePartialWrite(
  { error, write }: ScriptFailure,
  t: TFunction,
): string[] {
  if (!write) {
    return [];
  }
  const {
    committedRowCount: committed,
    totalRowCount: total,
    unconfirmedRowCount,
  } = write;
  const [rowError] = rowErrorsSchema.parse(
    error instanceof ApiError && error.details.errors,
  );
  const sentences = [];
  if (total > 1 && rowError) {
    sentences.push(
      t('queries.failure.rejectedRow', {
        number: committed + rowError.changeIndex + 1,
      }),
    );
  }
  if (total > 1 && total > unconfirmedRowCount) {
    sentences.push(t('queries.failure.partialWrite', { committed, total }));
  }
  if (unconfirmedRowCount > 0) {
    sentences.push(
      t('queries.failure.unconfirmedRows', { count: unconfirmedRowCount }),
    );
  }
  return sentences;
}
