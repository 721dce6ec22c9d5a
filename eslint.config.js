const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Top to bottom. A directory may import from its own layer and from the layers below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'api', 'offline'],
  ['stores', 'services', 'theme', 'locales', 'utils'],
];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|e2e)/',
  message: 'Production code must not import from dev/ or e2e/.',
};
const TESTING_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?testing(/|$)',
  message: 'Only tests import from src/testing.',
};
const DEVICE_IMPORTS = {
  regex:
    '/services/device/|^expo-(audio|camera|document-picker|file-system|haptics|image-picker|print|secure-store|sharing|web-browser)|^@react-native-(community|firebase)/',
  message: 'Get device capabilities from useServices().',
};
const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['Alert', 'I18nManager', 'Share'],
  message: "Use the app's own dialog, or the service from useServices().",
};

function createLayerRules(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const upwardImports = higherDirectories.map((directory) => ({
    // The generated API types hold no code, so they belong to no layer.
    regex: `^(\\.\\./)+${directory}(?!/generated/)(/|$)`,
    // Screens and components are typed by the routes that they open.
    allowTypeImports: directory === 'navigation',
    message: `src/${directory} is in a higher layer than this file.`,
  }));
  const patterns = [DEV_IMPORTS, TESTING_IMPORTS, DEVICE_IMPORTS, ...upwardImports];
  return {
    files: directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    ignores: ['**/__tests__/**', 'src/services/device/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [DEVICE_APIS], patterns }],
    },
  };
}

const PHYSICAL_STYLE_NAME = '/^(left|right|(margin|padding|border)(Top|Bottom)?(Left|Right).*)$/';

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'build', 'src/api/generated']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 350],
    },
  },
  {
    files: ['index.ts', 'app.config.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/testing/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, TESTING_IMPORTS] },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: 'Intl differs between phones. Use the formatters in src/utils.' },
        ...['__DEV__', 'crypto', 'document', 'localStorage', 'navigator', 'window'].map((name) => ({
          name,
          message: 'Production code has no browser or development branch.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          // Insets such as `hitSlop` and `edges` are not styles, and have no start or end.
          selector: `ObjectExpression > Property[key.name=${PHYSICAL_STYLE_NAME}]:not(JSXAttribute[name.name=/^(hitSlop|edges)$/] *)`,
          message: 'Use start and end, so that the layout mirrors in Arabic.',
        },
        {
          selector: 'MemberExpression[property.name=/^toLocale(Date|Time)?String$/]',
          message: 'This method uses Intl. Use the formatters in src/utils.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Production code has no browser branch. Add a service and a fake in dev/.',
        },
      ],
    },
  },
  LAYERS.map(createLayerRules),
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
