import { useState } from 'react';
import { hasErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';

type RenderError = Schemas['RenderError'];

/** Holds the reasons for which the last deploy or publish was refused. */
export function useReleaseErrors() {
  const [releaseErrors, setReleaseErrors] = useState<RenderError[]>([]);

  /** A mutation's `onError`. Returns false for an error that lists no reasons. */
  function recordRefusal(error: unknown): boolean {
    const errors = hasErrorCode(error, 'release_refused')
      ? ((error.details.errors ?? []) as RenderError[])
      : [];
    setReleaseErrors(errors);
    return errors.length > 0;
  }

  return { releaseErrors, recordRefusal };
}
