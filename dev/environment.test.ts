import { parseEnvironment } from './environment';

it('defaults to loopback and the documented ports', () => {
  expect(parseEnvironment({})).toMatchObject({
    host: '127.0.0.1',
    apiPort: 8000,
    previewPort: 5173,
    inboxPort: 8025,
  });
});

it('treats an empty REDIS_URL as unset', () => {
  expect(parseEnvironment({ REDIS_URL: '' }).hasRedis).toBe(false);
});

it.each(['http', '0', '70000', '80.5'])('rejects API_PORT=%s', value => {
  expect(() => parseEnvironment({ API_PORT: value })).toThrow(
    `API_PORT must be an integer from 1 to 65535, not "${value}".`,
  );
});
