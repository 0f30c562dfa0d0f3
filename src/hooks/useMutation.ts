import { useRef, useState } from 'react';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/ApiError';
import type { ResourceKey } from '../api/Resource';
import { useSessionServices } from '../context/SessionContext';
import type { ResourceCache } from '../sync/ResourceCache';
import { useToast } from './useToast';

interface MutationOptions<Result> {
  /** Key prefixes of the resources to refetch after a success. */
  invalidates?: ResourceKey[];
  successMessage?: string;
  onSuccess?: (result: Result, resources: ResourceCache) => void;
  /** Returns true if it displayed `error`. Otherwise a toast does. */
  onError?: (error: unknown) => boolean;
}

export interface Mutation<Arguments extends unknown[]> {
  /** Resolves to whether the mutation succeeded, and never rejects. A call while one is pending is ignored. */
  mutate: (...args: Arguments) => Promise<boolean>;
  isPending: boolean;
}

export function useMutation<Arguments extends unknown[], Result>(
  sendRequest: (api: ApiClient, ...args: Arguments) => Promise<Result>,
  {
    invalidates = [],
    successMessage,
    onSuccess,
    onError,
  }: MutationOptions<Result> = {},
): Mutation<Arguments> {
  const { api, resources } = useSessionServices();
  const { showToast, showError, hideToast } = useToast();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);
  const hasErrorToastRef = useRef(false);

  async function mutate(...args: Arguments): Promise<boolean> {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    // The previous attempt's error would otherwise stay on screen after a success.
    if (hasErrorToastRef.current) {
      hasErrorToastRef.current = false;
      hideToast();
    }
    try {
      const result = await sendRequest(api, ...args);
      if (successMessage) {
        showToast(successMessage);
      }
      onSuccess?.(result, resources);
      invalidates.forEach(key => resources.invalidate(key));
      return true;
    } catch (error) {
      if (
        !hasErrorCode(error, 'cancelled', 'unauthenticated') &&
        !onError?.(error)
      ) {
        hasErrorToastRef.current = true;
        showError(error);
      }
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { mutate, isPending };
}
