import { AxiosError, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';
import { ApiError } from './ApiError';

/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).catch({}),
});

/** Converts an error response. `body` can be anything when a proxy or another server answered. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const { data } = errorBodySchema.safeParse(body);
  if (data) {
    return new ApiError(status, data.code, data.message, data.details);
  }
  const code = GATEWAY_STATUSES.includes(status)
    ? 'network_error'
    : 'unexpected_response';
  return new ApiError(
    status,
    code,
    `Unexpected response with status ${status}.`,
  );
}

/** Converts an axios failure to an ApiError, and returns any other `error` unchanged. */
export function toApiError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError(0, 'cancelled', 'The request was cancelled.');
  }
  if (!isAxiosError(error)) {
    return error;
  }
  if (error.response && error.response.status >= 300) {
    return parseErrorResponse(error.response.status, error.response.data);
  }
  const code =
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
  return new ApiError(0, code, error.message);
}
