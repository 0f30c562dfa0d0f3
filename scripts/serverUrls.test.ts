import { getServerUrls } from './serverUrls';

it('points a debug build at the development server', () => {
  const { debugServerUrl } = getServerUrls({
    ROWPRESS_HOST: '192.0.2.7',
    API_PORT: '8100',
  });

  expect(debugServerUrl).toBe('http://192.0.2.7:8100');
});

it.each([
  [undefined, null],
  ['http://rowpress.example.com', null],
  ['https://rowpress.example.com/', 'https://rowpress.example.com'],
])(
  'with PUBLIC_BASE_URL=%s, gives a release build %s',
  (publicUrl, expected) => {
    const { releaseServerUrl } = getServerUrls({ PUBLIC_BASE_URL: publicUrl });

    expect(releaseServerUrl).toBe(expected);
  },
);
