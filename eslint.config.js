const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_LAYERS = ['theme', 'hooks', 'components', 'navigation', 'screens'];
const IMPORT_MESSAGE = 'See the import directions in docs/architecture.md.';

// Patterns of import paths. An interface in src/platform has a capitalised file name.
const DEV_PATH = /^\.\W+(bench|dev|e2e|scripts|test)\W/;
const ROOT_COMPONENT = '^(\\.+/)+App$';
const DEVICE_IMPLEMENTATIONS = '/platform/(.+/)?([a-z]|Device(?!Info)|Android|Ios|Sqlite)[^/]*$';
const REACT_PACKAGES = '^(?!react-native-uuid$)(@[^/]+/|@)?react';
const REDUX_PACKAGES = '^@reduxjs/';

/** The layers and packages that each directory of src/ must not import. */
const IMPORT_RESTRICTIONS = {
  domain: {
    layers: ['utils', 'platform', 'specs', 'db', 'services', 'redux', ...UI_LAYERS],
    packages: [REACT_PACKAGES, REDUX_PACKAGES],
  },
  utils: { layers: ['specs', 'db', 'services', 'redux', ...UI_LAYERS], packages: [REACT_PACKAGES] },
  specs: { layers: ['platform', 'db', 'services', 'redux', ...UI_LAYERS] },
  platform: { layers: ['db', 'services', 'redux', 'navigation', 'screens'] },
  db: { layers: ['specs', 'services', 'redux', ...UI_LAYERS], packages: [REACT_PACKAGES] },
  services: { layers: ['specs', 'redux', ...UI_LAYERS], packages: [REACT_PACKAGES] },
  redux: { layers: ['specs', ...UI_LAYERS], packages: [REACT_PACKAGES] },
  theme: {
    layers: ['specs', 'db', 'services', 'redux', 'hooks', 'components', 'navigation', 'screens'],
  },
  hooks: { layers: ['specs', 'db', 'services', 'screens'] },
  components: { layers: ['specs', 'db', 'services', 'screens'] },
  navigation: { layers: ['specs', 'db', 'services'] },
  screens: { layers: ['specs', 'db', 'services'] },
};

/** A layer that may import React may also import the types of any other layer. */
function restrictImports(files, { layers, packages = [] }) {
  const patterns = [
    ...[ROOT_COMPONENT, DEVICE_IMPLEMENTATIONS, ...packages].map(regex => ({ regex })),
    ...layers.map(layer => ({
      regex: `^(\\.+/)+${layer}/`,
      allowTypeImports: packages.length === 0,
    })),
  ].map(pattern => ({ ...pattern, caseSensitive: true, message: IMPORT_MESSAGE }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'vendor', '**/build', 'coverage', 'screenshots', 'test-results'] },
  ...reactNativeConfig,
  { files: ['**/*.mts'], ...typescriptEslint.configs.base },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: { curly: 'error', '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // `no-restricted-imports` reads neither `require()` nor `import()`.
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${DEV_PATH}]`, message: IMPORT_MESSAGE },
      ],
    },
  },
  restrictImports(['src/*.{ts,tsx}'], IMPORT_RESTRICTIONS.screens),
  ...Object.entries(IMPORT_RESTRICTIONS).map(([layer, restrictions]) =>
    restrictImports([`src/${layer}/**/*.{ts,tsx}`], restrictions),
  ),
];
