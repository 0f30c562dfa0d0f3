import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError } from '../api/ApiError';

/** Shows the server's field errors under the fields of `form`. Returns true if there were some and each had a field. */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const fieldErrors = error instanceof ApiError ? error.getFieldErrors() : [];
  const matchedErrors = fieldErrors.filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  matchedErrors.forEach(([name, message], index) =>
    form.setError(
      name as Path<Values>,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    ),
  );
  return (
    matchedErrors.length > 0 && matchedErrors.length === fieldErrors.length
  );
}
