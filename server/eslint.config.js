import js from '@eslint/js';
import typescript from 'typescript-eslint';

const developmentCode = {
  group: ['**/dev/**', '**/test/**'],
  message: 'src/ must not import from dev/ or test/.',
};
const foreignQueries = {
  regex: '^\\.\\./[a-z-]+/(.*[qQ]ueries|.*[rR]outes)\\.js$',
  message:
    'A feature uses another feature only through its service and schemas.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [developmentCode, ...patterns] },
      ],
    },
  };
}

export default typescript.config(
  { ignores: ['dist', 'media'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  restrictImports(['src/**']),
  restrictImports(['src/features/*/*.ts'], foreignQueries),
  restrictImports(['src/features/*/*[rR]outes.ts'], {
    regex: '[qQ]ueries\\.js$',
    message: 'A route calls a service, not a query.',
  }),
  restrictImports(['src/features/*/*[qQ]ueries.ts'], foreignQueries, {
    regex: '([sS]ervice|[rR]outes)\\.js$',
    message: 'A query module must not import a service or a route.',
  }),
  restrictImports(['src/input-rules/*.ts'], {
    regex: '.',
    message: 'The app bundles input-rules/, so these modules import nothing.',
  }),
);
