const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const boundaries = require('eslint-plugin-boundaries');
const typescript = require('typescript-eslint');

/** Each layer may import only those after it. Features do not import each other. */
const LAYERS = {
  app: 'app',
  feature: 'src/features/*',
  components: 'src/components',
  workflows: 'src/workflows',
  stores: 'src/stores',
  db: 'src/db',
  services: 'src/services',
  core: 'src/core',
  forestry: 'src/forestry',
  model: 'src/model',
};
const OUTSIDE = { server: 'server', scripts: 'scripts', dev: 'dev', test: 'test' };

const mayImport = (type, types) => ({
  from: { element: { type } },
  allow: { to: { element: { type: types } } },
});
const order = Object.keys(LAYERS);

const NOT_ON_HERMES = 'Hermes, the phone’s engine, lacks this.';
const ITERATOR_HELPERS =
  '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: {} } },
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{app,src,server,scripts,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/core/i18n/translations/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['{app,src,server}/**/*.{ts,tsx}'],
    plugins: { boundaries },
    settings: {
      'boundaries/elements': Object.entries({ ...LAYERS, ...OUTSIDE }).map(([type, pattern]) => ({
        type,
        pattern,
        partialMatch: false,
      })),
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            ...order.slice(0, -1).map((type, index) => mayImport(type, order.slice(index + 1))),
            mayImport('server', ['model']),
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Iterator', 'Buffer'].map((name) => ({
          name,
          message: NOT_ON_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...[
            'PluralRules',
            'ListFormat',
            'RelativeTimeFormat',
            'Segmenter',
            'DisplayNames',
            'Locale',
          ].map((property) => ({ object: 'Intl', property })),
        ].map((rule) => ({ ...rule, message: NOT_ON_HERMES })),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the desktop.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name='Object'])`,
          message: `Iterator helpers: ${NOT_ON_HERMES}`,
        },
      ],
    },
  },
  {
    // Playwright reads a fixture's needs from its first parameter's pattern, even an empty one.
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  prettier,
]);
