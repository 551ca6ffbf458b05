const LAYERS = [
  ['navigation/navigators'],
  ['screens'],
  ['components', 'hooks'],
  ['store', 'services'],
  ['utils', 'constants', 'locales'],
].map(directories => directories.map(directory => `./src/${directory}`));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'server/',
    'build/',
    'test-results/',
    'src/services/api/generated.ts',
  ],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
  },
  rules: { '@typescript-eslint/no-explicit-any': 'error' },
  overrides: [
    {
      files: ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'navigator',
        ],
        'no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            message: 'Import icons singly: the barrel adds 2.3 MB of bytecode.',
          },
        ],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {
                target: ['./src', './App.tsx', './index.js'],
                from: ['./dev', './test', './e2e'],
              },
              {
                target: './src',
                from: './server',
                except: ['./src/input-rules'],
              },
              ...LAYERS.slice(1).map((layer, index) => ({
                target: layer,
                from: LAYERS.slice(0, index + 1).flat(),
              })),
            ],
          },
        ],
      },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['e2e/**', 'scripts/**'],
      env: { node: true },
      rules: { 'react-hooks/rules-of-hooks': 'off' },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['test/hermesGlobals.ts'],
      rules: { '@react-native/no-deep-imports': 'off' },
    },
  ],
};
