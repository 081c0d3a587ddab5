// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'services',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index + 1), 'components'].map(
    upperLayer => `./src/${upperLayer}`,
  ),
}));

const importZones = [
  ...layerZones.filter(zone => zone.target !== './src/screens'),
  {target: './src/screens', from: './src/navigation'},
  {
    target: ['./src/components', './src/contexts', './src/guides'],
    from: ['./src/navigation', './src/screens', './src/hooks', './src/store'],
  },
  {
    target: ['./src/*.{ts,tsx}', './src/!(native)/**'],
    from: './src/native/**',
    message: 'Only an entry point imports native/.',
  },
  {target: './src', from: ['./dev', './test']},
];

// Node and Chromium have these built-ins, so no test would reveal their use.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_GLOBALS = [
  'structuredClone',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'window',
];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'groupBy'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'v', property: 'graphemes'},
  {object: 'v', property: 'maxGraphemes'},
  {object: 'v', property: 'minGraphemes'},
  {object: 'v', property: 'notGraphemes'},
];
const URL_MESSAGE = "React Native's URL accepts non-URLs and misreads hosts.";

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'coverage'],
  settings: {'import/resolver': {typescript: true}},
  rules: {
    'react-hooks/rules-of-hooks': 'error',
    'react-hooks/exhaustive-deps': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': ['error', {zones: importZones}],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
          {name: 'URL', message: URL_MESSAGE},
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
          {object: 'v', property: 'url', message: URL_MESSAGE},
        ],
      },
    },
    {files: ['test/**', '*.test.*'], env: {jest: true, node: true}},
  ],
};
