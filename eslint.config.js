const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A directory of src/ may import only from those after it. Only index.js imports services. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'store',
  'context',
  'sync',
  'database',
  'data',
  'i18n',
  'domain',
  'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: 'Imports point down the list of layers in docs/architecture.md.',
}));

const boundaryZones = [
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './test', './e2e'],
    message: 'The app ships without dev/, test/ and e2e/.',
  },
  {
    target: ['./App.js', ...LAYERS.map((layer) => `./src/${layer}`)],
    from: './src/services',
    message: 'Use useServices(); only index.js imports services.',
  },
  {
    target: ['./src/screens', './src/components'],
    from: './src/database',
    message: 'Read stored data through src/store.',
  },
];

const missingInHermes = (description) => `${description} is missing in Hermes.`;

const phoneRules = {
  'no-console': 'error',
  'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Buffer', 'Iterator', 'document', 'window'].map((name) => ({
      name,
      message: missingInHermes(name),
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      ['Intl', 'PluralRules'],
      ['Intl', 'RelativeTimeFormat'],
      ['Intl', 'Segmenter'],
      ['Object', 'groupBy'],
      ['Map', 'groupBy'],
      [undefined, 'toSorted'],
    ].map(([object, property]) => ({ object, property, message: missingInHermes(property) })),
    { property: 'localeCompare', message: 'localeCompare loads a collator, which slows the start.' },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "Literal[value='web'], Property[key.name='web']",
      message: 'src/ has no web branch; pass a service from dev/.',
    },
    {
      selector:
        'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
      message: missingInHermes('An iterator helper'),
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  { files: ['src/**/*.js', 'App.js', 'index.js'], rules: phoneRules },
  {
    files: ['src/**/*.web.js'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: 'src/ has no web files.' }] },
  },
  {
    files: ['src/{domain,sync}/**/*.js'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.config.js', 'dev/*.config.js', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
