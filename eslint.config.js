import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';
import jsdoc from 'eslint-plugin-jsdoc';
import globals from 'globals';

// Imports point down this list, never up it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['services', 'redux'],
  ['models', 'api'],
  ['platform'],
].map((layer) => layer.map((folder) => `./src/${folder}`));

const zones = [
  ...LAYERS.slice(1).map((target, i) => ({ target, from: LAYERS.slice(0, i + 1).flat() })),
  { target: './rules', from: ['./src', './server', './bin', './demo', './map-page'] },
  { target: './server', from: ['./src', './bin', './demo'] },
  {
    target: ['./src', './map-page'],
    from: ['./server', './bin', './demo', './test', './App.js', './index.js'],
  },
];

const notOnHermes = (property, object) => ({ object, property, message: 'Hermes lacks it.' });

export default [
  { ignores: ['android', 'ios', '**/dist', '**/node_modules', 'test-results', 'test/fixtures'] },
  plugins.stylistic,
  plugins.importX,
  ...configs.base.recommended,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  ...configs.react.recommended,
  jsdoc.configs['flat/recommended-error'],
  prettier,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
    },
    settings: { 'import-x/ignore': ['node_modules'], react: { version: '19.2' } },
    rules: {
      'no-undef': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      // Node runs rules/, server/ and the app's data layers as they are, so imports name the file.
      'import-x/extensions': ['error', 'ignorePackages'],
      'import-x/no-useless-path-segments': ['error', { noUselessIndex: false }],
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: true }],
      'import-x/prefer-default-export': 'off',
      'import-x/no-rename-default': 'off',
      // Database work is sequential on purpose, and every target runs for...of natively.
      'no-await-in-loop': 'off',
      'no-continue': 'off',
      'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
      'no-param-reassign': ['error', { props: false }],
      // Styles stand at the foot of a component's file.
      'no-use-before-define': ['error', { variables: false }],
      'react/function-component-definition': [
        'error',
        { namedComponents: 'arrow-function', unnamedComponents: 'arrow-function' },
      ],
      'react/jsx-filename-extension': 'off',
      'react/jsx-props-no-spreading': 'off',
      'react/prop-types': 'off',
      'react/react-in-jsx-scope': 'off',
      'react/require-default-props': 'off',
      // JSDoc here is a sentence or two, with no types.
      'jsdoc/require-param': 'off',
      'jsdoc/require-returns': 'off',
      'jsdoc/require-yields': 'off',
      'jsdoc/require-jsdoc': 'off',
    },
  },
  {
    files: ['rules/**', 'src/{api,models,services}/**', 'server/{store,sync}/**'],
    rules: {
      'jsdoc/require-jsdoc': [
        'error',
        { publicOnly: true, enableFixer: false, require: { ArrowFunctionExpression: true } },
      ],
    },
  },
  {
    files: ['rules/**', 'src/**', 'App.js', 'index.js'],
    languageOptions: {
      globals: {
        __DEV__: 'readonly',
        ...Object.fromEntries(
          'AbortController TextDecoder TextEncoder clearInterval clearTimeout console requestAnimationFrame cancelAnimationFrame setInterval setTimeout'
            .split(' ')
            .map((name) => [name, 'readonly']),
        ),
      },
    },
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((method) => notOnHermes(method)),
        notOnHermes('groupBy', 'Object'),
        notOnHermes('groupBy', 'Map'),
      ],
    },
  },
  {
    files: ['rules/**', 'src/{api,models}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'node:*'] }] },
  },
  {
    // The published package installs only what these import.
    files: ['rules/**', 'server/**', 'bin/**', 'demo/**', 'src/{api,models,services}/**'],
    rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['**/*.web.js', 'web/**', 'map-page/**', 'test/browser/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{server,bin,demo,scripts,test,bench}/**', 'web/plugins.js', '**/*.config.js', '*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['{bin,scripts,bench}/**'], rules: { 'no-console': 'off' } },
  {
    // Peers are installed in bench/ by `npm run bench`, and dist/ is built.
    files: ['bench/**'],
    rules: {
      'import-x/no-unresolved': 'off',
      'import-x/no-relative-packages': 'off',
      'import-x/no-extraneous-dependencies': 'off',
    },
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
];
