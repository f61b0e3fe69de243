const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Directories of src/, lowest first. A directory imports only from those in earlier rows. */
const LAYERS = [
  ['time', 'units'],
  ['prediction', 'storage'],
  ['gpx'],
  ['services'],
  ['ui'],
  ['billing'],
  ['settings'],
  ['spots'],
  ['slack'],
  ['weather', 'tracks'],
  ['alerts'],
  ['detail', 'map'],
  ['planner'],
  ['shell'],
  ['app'],
  ['adapters'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: LAYERS.slice(layerIndex)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory)
      .map((otherDirectory) => `./src/${otherDirectory}`),
  })),
).filter(({ from }) => from.length > 0);

const toolingZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './scripts', './pipeline', './map-page'],
};

module.exports = defineConfig([
  { ignores: ['build/', 'assets/', 'ios/', 'android/', '**/.expo/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/prediction/**'],
    rules: {
      'no-restricted-globals': ['error', 'Intl'],
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', 'date-fns*', 'valtio', '@/time/*', '!@/time/durations'] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
