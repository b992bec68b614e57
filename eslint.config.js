import expo from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import globals from 'globals';

const forbid = (files, folders, message) => ({
  files,
  ignores: ['**/*.test.js', 'app/test/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: folders, message }] }] },
});

// Each may import only those after it.
const APP_LAYERS = [
  'context',
  'navigation',
  'screens',
  'components',
  'services',
  'stores',
  'sync',
  'device',
  'constants',
];
const above = (layer) =>
  `\\./(${['server', 'App', ...APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer))].join('|')})(/|$)`;

// Outside the app there is no React, and these would only search every function for a component.
const NO_REACT_RULES = Object.fromEntries(
  expo
    .flatMap(({ rules = {} }) => Object.keys(rules))
    .filter((name) => name.startsWith('react'))
    .map((name) => [name, 'off']),
);

export default [
  { ignores: ['web/', 'data/', '.cache/', '**/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
    // Packages ship Flow, CommonJS and export maps that the plugin misreads; our own imports are checked.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', 'domain/**', '*.js', 'app/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: {
      ...NO_REACT_RULES,
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: ['server/links/page/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['app/public/*.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['app/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['server/**'],
    ignores: ['server/tasks/{commands.js,commands/*,rows.js}', 'server/db/migrations/*', '**/*.test.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'ImportSpecifier[imported.name=/^(saveTask|writeTask|writeEvent)$/]',
          'CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/][arguments.0.value=/^(tasks|task_events|task_edits|assignments)$/]',
        ].map((selector) => ({ selector, message: 'Change a task through server/tasks/commands.js.' })),
      ],
    },
  },
  forbid(['domain/**'], '/(app|server)/|^node:|^react', 'domain/ runs on both sides and imports neither.'),
  forbid(['server/**'], '/app/', 'The server never imports the app.'),
  forbid(['server/db/**'], '/app/|/(routes|plugin)\\.js$', 'db/ lies beneath routes.'),
  forbid(['app/**'], '/server/', 'The app never imports the server.'),
  ...APP_LAYERS.map((layer) =>
    forbid([`app/${layer}/**`], above(layer), `Imports run down only: ${APP_LAYERS.join(' > ')}.`),
  ),
  forbid(['app/sync/**'], `${above('sync')}|^react$`, 'sync/ lies beneath stores/ and holds no React.'),
  forbid(
    ['app/sync/core/**'],
    `${above('sync')}|^react$|^\\.\\./\\w`,
    'sync/core/ knows no feature, screen or React.',
  ),
];
