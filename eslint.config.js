const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** The directories that each shipped directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  types: ['core'],
  core: ['types'],
  constants: ['types'],
  locales: ['types', 'core'],
  utils: ['types', 'core', 'locales'],
  services: ['types', 'core', 'utils', 'modules'],
  modules: ['types'],
  polyfills: [],
  contexts: ['types', 'core', 'constants', 'locales', 'utils', 'hooks'],
  hooks: ['types', 'core', 'constants', 'locales', 'utils', 'contexts'],
  components: ['types', 'core', 'constants', 'locales', 'utils', 'contexts', 'hooks'],
  app: ['types', 'core', 'constants', 'locales', 'utils', 'contexts', 'hooks', 'components'],
};
const SHIPPED_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const SHIPPED_FILES = [
  'index.ts',
  ...SHIPPED_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
  target,
  from: [...SHIPPED_DIRECTORIES, 'dev', 'test'].filter(
    (directory) => directory !== target && !allowedDirectories.includes(directory),
  ),
}));

const devicePackages = {
  regex:
    '^(expo-(clipboard|crypto|document-picker|file-system|haptics|localization|print|sharing|splash-screen|system-ui)|react-native-webview)($|/)',
  message: 'Only services/ imports device packages. Call useServices().',
};
const nativeModals = {
  name: 'react-native',
  importNames: ['Modal', 'Alert'],
  message: 'Use the root overlay: useOverlay().',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const USER_TEXT_PROPS =
  'label|title|subtitle|message|placeholder|accessibilityLabel|accessibilityHint|aria-label';
const TEXT_ATTRIBUTE = `JSXAttribute[name.name=/^(${USER_TEXT_PROPS})$/]`;
const TEXT_CONTAINER = `:matches(JSXElement, JSXFragment, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
const WORD_LITERAL = "Literal[raw=/^'.*[a-z]/i]";
const RESTRICTED_SYNTAX = [
  { selector: 'JSXText[value=/\\S/]', message: 'Literal text in JSX. Call t().' },
  {
    selector: [
      `${TEXT_CONTAINER} > Literal[value=/\\w/]`,
      `${TEXT_CONTAINER} > :matches(ConditionalExpression, LogicalExpression) > ${WORD_LITERAL}`,
      `${TEXT_CONTAINER} > TemplateLiteral > TemplateElement[value.raw=/[a-z]/i]`,
    ].join(),
    message: 'Literal text in JSX. Call t().',
  },
  {
    selector: `${TEXT_ATTRIBUTE} > Literal`,
    message: 'Literal text in a JSX attribute. Call t().',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Pass a browser stand-in from dev/index.tsx.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
    message: 'Hermes does not implement iterator helpers.',
  },
];

module.exports = defineConfig([
  globalIgnores(['build', 'android', 'ios', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // The type checker covers these rules, which otherwise parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: 'index.ts', from: ['dev', 'test'] }] },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'crypto',
        'structuredClone',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { property: 'localeCompare', message: 'Reuse one Intl.Collator.' },
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, 'services/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [nativeModals], patterns: [devicePackages] }],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|i18next|date-fns|node:)',
              message: 'core/ is pure TypeScript.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...RESTRICTED_SYNTAX,
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'core/ does not read the clock. Pass the time as a parameter.',
        },
      ],
    },
  },
]);
