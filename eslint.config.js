const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// What each directory of src/ may import, besides itself.
const ALLOWED_IMPORTS = {
  views: ['components', 'hooks', 'redux', 'i18n', 'domain', 'assets'],
  components: ['hooks', 'redux', 'i18n', 'domain', 'assets'],
  hooks: ['components', 'redux', 'i18n', 'domain', 'assets'],
  redux: ['protocol', 'storage', 'domain', 'assets'],
  adapters: ['protocol', 'domain'],
  protocol: ['domain'],
  storage: ['domain'],
  i18n: ['domain'],
  domain: ['assets'],
  assets: [],
};
const REACT_FREE_DIRECTORIES = ['redux', 'protocol', 'storage', 'domain'];
const ADAPTER_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-ble-plx',
  'react-native-device-info',
  'react-native-fs',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
];

const HERMES_MESSAGE = 'Hermes lacks this.';
const MISSING_GLOBALS = [
  'TextDecoder',
  'structuredClone',
  'Buffer',
  'crypto',
  'Iterator',
  'document',
  'localStorage',
];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat'].map(property => ({
    object: 'Intl',
    property,
  })),
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

const forbidDirectories = directories => ({
  regex: `^[./]+(src/)?(${directories.join('|')})/`,
  message: 'Imports run one way; see docs/architecture.md.',
});

const createImportConfig = ([directory, allowedDirectories]) => {
  const forbiddenDirectories = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'].filter(
    other => other !== directory && !allowedDirectories.includes(other),
  );
  const patterns = [forbidDirectories(forbiddenDirectories)];
  if (directory !== 'adapters') {
    patterns.push({group: ADAPTER_LIBRARIES, message: 'Use the service that wraps this library.'});
  }
  if (REACT_FREE_DIRECTORIES.includes(directory)) {
    patterns.push({
      regex: '^@?react|assets/theme',
      message: 'This directory must load in plain Node.',
    });
  }
  return {files: [`src/${directory}/**`], rules: {'no-restricted-imports': ['error', {patterns}]}};
};

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/']},
  ...reactNativeConfig,
  {
    languageOptions: {globals: {atob: 'readonly', TextEncoder: 'readonly'}},
    plugins: {import: importPlugin},
    settings: {'import/ignore': ['node_modules', '\\.json$']},
    rules: {
      // There is no type checker, so these catch a renamed or missing export.
      'import/default': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      // Frame headers, checksums and ASN.1 lengths are bit fields.
      'no-bitwise': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js', 'dev/*.js', 'dev/phone/**', 'test/fakes/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(entry => ({...entry, message: HERMES_MESSAGE})),
      ],
      'no-restricted-syntax': [
        'error',
        {selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE},
      ],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createImportConfig),
  {
    files: ['App.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [forbidDirectories(['adapters', 'dev', 'test'])]},
      ],
    },
  },
  {files: ['bench/screens/**', 'dev/browser/**'], languageOptions: {globals: globals.browser}},
  {
    files: ['*.config.js', 'bench/**', 'scripts/**', 'test/**', '**/*.mjs'],
    languageOptions: {globals: globals.node},
  },
  {files: ['test/**', 'bench/**'], languageOptions: {globals: globals.jest}},
];
