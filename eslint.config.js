import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const NODE_FILES = ['*.js', 'mobile/*.js', '{cloud,scripts,bench,test,core/test}/**'];

/** Imports go one way: a folder may not import from the `folders` named here. */
const forbid = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^\\.\\.?/(.*/)?(${folders.join('|')})(/|$)`,
            message: 'Imports go one way. See docs/architecture.md.',
          },
          { group: ['@cgpa/cloud', '@cgpa/mobile', ...packages] },
        ],
      },
    ],
  },
});

export default [
  { ignores: ['mobile/{dist,.expo,android,ios}/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      // axios and fast-check document their default exports.
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 220],
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: ['mobile/test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  forbid(['core/src/**'], ['mobile', 'cloud'], ['node:*', 'react*', 'expo*']),
  forbid(['cloud/src/**'], ['mobile', 'core', 'standIns']),
  forbid(['mobile/app/**'], ['cloud', 'core']),
  forbid(['mobile/src/parts/**'], ['cloud', 'core', 'app']),
  forbid(['mobile/src/flows/**'], ['cloud', 'core', 'app', 'parts', 'ui']),
  forbid(['mobile/src/store/**'], ['cloud', 'core', 'app', 'parts', 'ui', 'flows', 'services']),
  forbid(['mobile/src/services/**'], ['cloud', 'core', 'app', 'parts', 'ui', 'flows', 'store']),
  forbid(
    ['mobile/src/wording/**'],
    ['cloud', 'core', 'app', 'parts', 'ui', 'flows', 'store', 'services'],
  ),
  forbid(
    ['mobile/src/ui/**'],
    ['cloud', 'core', 'app', 'parts', 'flows', 'store', 'services', 'wording'],
    ['@cgpa/*'],
  ),
];
