import axios, { AxiosError } from 'axios';
import { detectTimeouts } from './detectTimeouts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [14_000, AxiosError.ERR_NETWORK],
  [15_000, AxiosError.ETIMEDOUT],
])(
  'reports a network error after %d of 15000 ms as %s',
  async (elapsedMs, expected) => {
    const http = axios.create({
      timeout: 15_000,
      async adapter(config) {
        jest.advanceTimersByTime(elapsedMs);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      },
    });
    detectTimeouts(http);

    await expect(http.get('/databases')).rejects.toMatchObject({
      code: expected,
    });
  },
);
