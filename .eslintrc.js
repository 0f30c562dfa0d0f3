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

/** Forbids what the type checker accepts but Hermes or React Native lacks on at least one platform. */
const phoneRuntimeOverride = {
  files: ['App.tsx', 'src/**'],
  excludedFiles: ['*.test.ts', '*.test.tsx'],
  rules: {
    'no-restricted-globals': [
      'error',
      { name: 'URL', message: 'React Native implements only part of it.' },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|PluralRules)$/]',
        message: 'Hermes lacks this member of Intl.',
      },
      {
        selector:
          'MemberExpression[property.name=/^format(Range|ToParts)/], Property[key.name="notation"]',
        message: 'Hermes does not support this on both platforms.',
      },
      {
        selector:
          'CallExpression[callee.name=/^(memo|forwardRef)$/] CallExpression[callee.name="useEffectEvent"]',
        message:
          'React Native does not update an effect event in this kind of component.',
      },
    ],
  },
};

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
    phoneRuntimeOverride,
    forbidImports(['index.js', 'App.tsx', 'src/**', 'webview/**'], UNSHIPPED),
    forbidImports(['src/{components,hooks}/**'], ABOVE_COMPONENTS),
    forbidImports(['src/{usecases,sync,store}/**'], ABOVE_USE_CASES),
    forbidImports(['src/{api,repositories,services}/**'], ABOVE_SERVICES),
    forbidImports(['engine/**'], [...UNSHIPPED, 'src', 'webview']),
    { files: ['server/starter_templates/**'], globals: { root: 'readonly' } },
  ],
};
