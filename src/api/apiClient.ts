import axios, { type AxiosInstance } from 'axios';
import { REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from '../config';
import { ApiError, hasErrorCode } from './ApiError';
import { detectTimeouts } from './detectTimeouts';
import { toApiError } from './toApiError';
import type { HttpMethod, RequestFunction, TransferOptions } from './types';

export interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  /** While this returns false, requests fail at once with `network_error`. */
  isNetworkConnected?: () => boolean;
  onReachabilityChange?: (isServerReachable: boolean) => void;
  onUnauthorized?: () => void;
}

export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> } & {
  /** Returns what a native download of `path`, such as `/tables/ID/csv`, needs. */
  getDownloadSource: (path: string) => {
    url: string;
    headers: Record<string, string>;
  };
};

interface UntypedRequestOptions extends TransferOptions {
  path?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Creates a client whose routes, parameters and responses are typed by the OpenAPI schema. Calls reject with ApiError. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, token } = options;
  const headers: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const http = axios.create({
    baseURL: serverUrl,
    headers,
    transitional: { clarifyTimeoutError: true },
  });
  detectTimeouts(http);
  addInterceptors(http, options);

  return {
    get: createRequestFunction(http, 'get'),
    post: createRequestFunction(http, 'post'),
    put: createRequestFunction(http, 'put'),
    patch: createRequestFunction(http, 'patch'),
    delete: createRequestFunction(http, 'delete'),
    getDownloadSource: path => ({ url: serverUrl + path, headers }),
  };
}

function addInterceptors(
  http: AxiosInstance,
  {
    isNetworkConnected,
    onReachabilityChange,
    onUnauthorized,
  }: ApiClientOptions,
): void {
  http.interceptors.request.use(config => {
    if (isNetworkConnected?.() === false) {
      throw new ApiError(
        0,
        'network_error',
        'The device has no network connection.',
      );
    }
    return config;
  });

  http.interceptors.response.use(response => {
    // The API returns JSON or nothing. Text with a success status comes from a captive portal.
    if (typeof response.data === 'string' && response.data !== '') {
      throw new ApiError(0, 'network_error', 'The response body is not JSON.');
    }
    return response;
  });

  http.interceptors.response.use(
    response => {
      onReachabilityChange?.(true);
      return response;
    },
    (cause: unknown) => {
      const error = toApiError(cause);
      if (hasErrorCode(error, 'network_error')) {
        onReachabilityChange?.(false);
      } else if (error instanceof ApiError && error.status === 401) {
        onUnauthorized?.();
      }
      throw error;
    },
  );
}

function createRequestFunction<Method extends HttpMethod>(
  http: AxiosInstance,
  method: Method,
): RequestFunction<Method> {
  async function sendRequest(
    route: string,
    options: UntypedRequestOptions = {},
  ): Promise<unknown> {
    const { path = {}, formData, onUploadProgress } = options;
    const response = await http.request({
      method,
      url: route.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(path[name]),
      ),
      params: options.query,
      data: formData ?? options.body,
      // React Native keeps axios's form-urlencoded default unless the type is set; it adds the boundary itself.
      headers: formData && { 'Content-Type': 'multipart/form-data' },
      signal: options.signal,
      timeout:
        options.timeoutMs ??
        (formData ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
      onUploadProgress:
        onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
    });
    return response.data;
  }
  return sendRequest as RequestFunction<Method>;
}
