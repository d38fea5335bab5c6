const uiLayer = ['./src/screens', './src/navigation'];
const featureLayer = ['./src/features', './src/components', './src/hooks', './src/store.ts'];
const dataLayer = ['./src/sync', './src/database', './src/api', './src/pdf'];
const layerMessage = 'Imports point one way: screens, features, data access, domain.';

const importZones = [
  {target: featureLayer, from: './src/screens', message: layerMessage},
  {target: dataLayer, from: [...uiLayer, ...featureLayer], message: layerMessage},
  {
    target: './src/domain',
    from: './src',
    except: ['./domain', './api/types.ts'],
    message: layerMessage,
  },
  {target: './src', from: ['./dev', './test'], message: 'A release contains neither directory.'},
  {
    target: ['./src/*', './src/services/*', './src/!(services)/**'],
    from: './src/services/native',
    message: 'Only index.js imports the native adapters. Call useServices().',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['/out/', '/coverage/', '/ios/', '/android/'],
  reportUnusedDisableDirectives: true,
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {curly: 'error'},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error', 'no-undef': 'off'},
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['server/**/static/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': ['error', {basePath: __dirname, zones: importZones}],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'MemberExpression[object.name="Intl"][property.name!="Collator"], MemberExpression[property.name=/^toLocale(Date|Time)?String$/]',
            message:
              'Intl in Hermes is incomplete and varies by OS. Format with big.js and date-fns.',
          },
        ],
      },
    },
    {
      files: ['src/**/*.ts'],
      excludedFiles: ['*.test.*'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
  ],
};
