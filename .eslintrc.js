const restrictDirectories = (names, message) => ({
  group: names.map(name => `**/${name}/**`),
  message,
});

const developmentCode = restrictDirectories(
  ['dev', 'test'],
  'Production code must not import dev/ or test/.',
);
const nativeAdapters = restrictDirectories(
  ['native'],
  'Only entry points import services/native.',
);
const screens = {
  group: ['**/App', '**/components/**', '**/navigation/**'],
  message: 'Imports point one way: components -> services -> models.',
};
const services = {
  group: ['**/services/**'],
  message: 'Models import only types from services/.',
  allowTypeImports: true,
};
const userInterface = {
  group: ['react', 'react-*', '**/stylesheets/**', '**/translation'],
  message: 'Models are pure rules, without React, styles or texts.',
};
const allIcons = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; the root adds 1.9 MB.',
  allowTypeImports: true,
};

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: ['*.test.ts', '*.test.tsx'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {paths: [allIcons], patterns: [developmentCode, ...patterns]},
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'dist/', 'server/', '*.generated.ts'],
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      // Binary protocols are written with bit operators.
      files: ['services/welding-unit/**', 'test/**'],
      rules: {'no-bitwise': 'off'},
    },
    restrictImports(['index.js'], []),
    restrictImports(
      ['App.tsx', '{components,navigation}/**'],
      [nativeAdapters],
    ),
    restrictImports(
      ['{services,stylesheets,translation}/**'],
      [nativeAdapters, screens],
    ),
    restrictImports(['models/**'], [screens, services, userInterface]),
  ],
};
