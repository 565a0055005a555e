// Each layer may import only from the layers before it.
const LAYERS = [
  'types',
  'constants',
  'utils',
  'themes',
  'services',
  'redux',
  'hooks',
  'components',
  'screens',
  'navigation',
].map(directory => `./src/${directory}`);

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(index + 1), './src/native', './App.tsx'],
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/', 'vendor/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['./src', './App.tsx'], from: ['./dev', './test'] },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/services/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react*', '@reduxjs/*', 'redux*'] },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
