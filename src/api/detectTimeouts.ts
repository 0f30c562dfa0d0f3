import {
  AxiosError,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';

/** React Native on Android reports an expired `timeout` as a network error. Restores its code from the elapsed time. */
export function detectTimeouts(http: AxiosInstance): void {
  const deadlines = new WeakMap<AxiosRequestConfig, number>();

  http.interceptors.request.use(config => {
    deadlines.set(config, Date.now() + (config.timeout || Infinity));
    return config;
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (
      isAxiosError(error) &&
      error.code === AxiosError.ERR_NETWORK &&
      error.config &&
      Date.now() >= (deadlines.get(error.config) ?? Infinity)
    ) {
      error.code = AxiosError.ETIMEDOUT;
    }
    throw error;
  });
}
