import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Lowest layer first. A feature that is not listed is a screen feature, on the top layer.
const SHARED_LAYERS = ['measure', 'ink', 'device', 'workspace', 'export'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@nozbe/watermelondb/adapters/*',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@shopify/react-native-skia',
  'react-native-image-crop-picker',
  'react-native-share',
  'react-native-snackbar',
];

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

// The globals that React Native provides under Hermes and that the app uses.
const HERMES_GLOBALS = {
  cancelAnimationFrame: 'readonly',
  clearInterval: 'readonly',
  clearTimeout: 'readonly',
  console: 'readonly',
  requestAnimationFrame: 'readonly',
  setInterval: 'readonly',
  setTimeout: 'readonly',
};

const features = readdirSync(new URL('./src/features', import.meta.url));

function getLayerIndex(feature) {
  return SHARED_LAYERS.includes(feature) ? SHARED_LAYERS.indexOf(feature) : SHARED_LAYERS.length;
}

const featureZones = features.map(feature => ({
  target: `./src/features/${feature}`,
  from: features
    .filter(other => other !== feature && getLayerIndex(other) >= getLayerIndex(feature))
    .map(other => `./src/features/${other}`)
    .concat('./src/App.jsx', './src/Navigator.jsx', './src/store.js'),
  message: 'A feature imports only components and features on lower layers.',
}));

export default [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
    },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/named': 'error',
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    languageOptions: { globals: HERMES_GLOBALS },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...featureZones,
            { target: './src/components', from: './src/features' },
            { target: ['./src', './index.js'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_LIBRARIES, message: 'Only index.js imports this library.' }] },
      ],
    },
  },
  {
    files: ['src/features/{ink,measure}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', '@react*', ...DEVICE_LIBRARIES],
              message: 'ink and measure are pure: no React and no device library.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.{js,mjs}', '**/*.mjs', 'bench/**', 'scripts/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/**', 'test/browser/**', 'bench/speed/**', 'scripts/screenshots/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: TEST_FILES,
    ...jest.configs['flat/recommended'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
    },
  },
];
