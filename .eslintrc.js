const deviceLibraries = {
  group: [
    '@iternio/react-native-tts',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-cloud-storage',
    'react-native-localize',
    'react-native-share',
  ],
  message: 'Only services/native/ imports a device library.',
};
const nativeServices = {
  group: ['**/services/native', '**/services/native/**'],
  message: 'Only index.js imports services/native/.',
};
const tooling = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Nothing that ships imports dev/ or test/.',
};
const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons one by one: the barrel adds 1.6 MB of bytecode.',
};
const outsideCore = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    '@reduxjs/*',
    ...['components', 'hooks', 'screens', 'services', 'store'].map(
      folder => `**/${folder}/**`,
    ),
  ],
  message: 'core/ knows no React, Redux or device.',
};
const theStore = {
  group: ['react-redux', '**/store/**'],
  message: 'Screens reach data through a named hook.',
};

const forbidImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: [iconBarrel], patterns },
  ],
});
const shipped = [deviceLibraries, nativeServices, tooling];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['/coverage', '/dist', '/test-results', '!.*.js'],
  rules: {
    ...forbidImports(...shipped),
    'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['core/**'],
      rules: {
        ...forbidImports(...shipped, outsideCore),
        'no-restricted-properties': [
          'error',
          { object: 'Date', property: 'now', message: 'Hand the time in.' },
          { object: 'Math', property: 'random', message: 'Hand new ids in.' },
        ],
      },
    },
    {
      files: ['components/**', 'screens/**'],
      rules: forbidImports(...shipped, theStore),
    },
    { files: ['services/native/**'], rules: forbidImports(tooling) },
    { files: ['./index.js'], rules: forbidImports(deviceLibraries, tooling) },
    {
      files: ['dev/**'],
      env: { browser: true, node: true },
      rules: forbidImports(deviceLibraries, nativeServices),
    },
    {
      files: ['test/**', '*.test.*', 'playwright.config.ts'],
      env: { jest: true, node: true },
      rules: forbidImports(),
    },
  ],
};
