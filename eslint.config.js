const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_LAYERS = ['theme', 'hooks', 'components', 'navigation', 'screens'];
const UI_PACKAGES = ['react', 'react-native', 'react-redux'];

/** The layers and packages that each directory of src/ must not import. */
const IMPORT_RESTRICTIONS = {
  domain: {
    layers: ['utils', 'platform', 'specs', 'db', 'services', 'redux', ...UI_LAYERS],
    packages: [...UI_PACKAGES, '@reduxjs/toolkit'],
  },
  utils: { layers: ['specs', 'db', 'services', 'redux', ...UI_LAYERS], packages: UI_PACKAGES },
  db: { layers: ['specs', 'services', 'redux', ...UI_LAYERS], packages: UI_PACKAGES },
  services: { layers: ['specs', 'redux', ...UI_LAYERS], packages: UI_PACKAGES },
  redux: { layers: ['specs', ...UI_LAYERS], packages: UI_PACKAGES },
  platform: { layers: ['services', 'redux', 'navigation', 'screens'] },
  theme: { layers: ['specs', 'db', 'services', 'redux', 'components', 'navigation', 'screens'] },
  hooks: { layers: ['specs', 'db', 'services', 'screens'] },
  components: { layers: ['specs', 'db', 'services', 'screens'] },
  navigation: { layers: ['specs', 'db', 'services'] },
  screens: { layers: ['specs', 'db', 'services'] },
};

function restrictImports(files, { layers = [], packages = [] }) {
  const patterns = [...layers, 'dev', 'test'].map(layer => ({
    regex: `^\\..*/${layer}/`,
    allowTypeImports: layer !== 'dev' && layer !== 'test' && !packages.length,
    message: 'See the import directions in docs/architecture.md.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: packages, patterns }] },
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
  restrictImports(['src/*.{ts,tsx}'], {}),
  ...Object.entries(IMPORT_RESTRICTIONS).map(([layer, restrictions]) =>
    restrictImports([`src/${layer}/**/*.{ts,tsx}`], restrictions),
  ),
];
