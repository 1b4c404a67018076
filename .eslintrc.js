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
const deviceLibraries = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    '@sayem314/react-native-keep-awake',
    'react-native-ble-plx',
    'react-native-blob-util',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only services/native imports device libraries.',
};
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
      [nativeAdapters, deviceLibraries],
    ),
    restrictImports(
      ['{services,stylesheets,translation}/**'],
      [nativeAdapters, deviceLibraries, screens],
    ),
    restrictImports(['services/native/**'], [screens]),
    restrictImports(
      ['models/**'],
      [deviceLibraries, screens, services, userInterface],
    ),
  ],
};
