import { getBackoffDelay, waitForDelay } from '../utils/backoff';
import { isConnectionError } from './ApiError';

const MAX_RETRY_COUNT = 2;

/** Repeats `sendRequest` while it gets no answer. The request must be idempotent, as one with a `batchId` is. */
export async function retryLostResponse<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isConnectionError(error) || retryCount === MAX_RETRY_COUNT) {
        throw error;
      }
      await waitForDelay(getBackoffDelay(retryCount));
    }
  }
}
