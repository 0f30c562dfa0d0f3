/** Returns an override that forbids `files` to import from the given top-level or layer directories. */
function forbidImports(files, directories) {
  const group = directories.flatMap(directory =>
    ['.', '..', '../..', '../../..', '../../../..'].map(
      prefix => `${prefix}/${directory}/**`,
    ),
  );
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group, message: 'Imports go one way: see docs/architecture.md.' },
          ],
        },
      ],
    },
  };
}

const UNSHIPPED = ['dev', 'test', 'benchmarks', 'scripts'];
const ABOVE_COMPONENTS = [...UNSHIPPED, 'screens'];
const ABOVE_USE_CASES = [
  ...ABOVE_COMPONENTS,
  'components',
  'hooks',
  'context',
  'navigation',
];
const ABOVE_SERVICES = [...ABOVE_USE_CASES, 'usecases', 'sync', 'store'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'server/.venv/',
    'server/var/',
    'generated/',
    'android/',
    'ios/',
  ],
  overrides: [
    forbidImports(['index.js', 'App.tsx', 'src/**', 'webview/**'], UNSHIPPED),
    forbidImports(['src/{components,hooks}/**'], ABOVE_COMPONENTS),
    forbidImports(['src/{usecases,sync,store}/**'], ABOVE_USE_CASES),
    forbidImports(['src/{api,repositories,services}/**'], ABOVE_SERVICES),
    forbidImports(['engine/**'], [...UNSHIPPED, 'src', 'webview']),
    { files: ['server/starter_templates/**'], globals: { root: 'readonly' } },
  ],
};
