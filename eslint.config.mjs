import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SOURCE_FILES = ['{apps,packages}/**/*.{ts,tsx}'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|benchmark)/|^@planner/preview',
  message: 'Source must not import dev/, test/ or benchmark/. An entry point injects fakes.',
};
const RELATIVE_WORKSPACE_IMPORTS = {
  regex: '^(\\.\\./)+(apps/|packages/)?(core|client|server|mobile)/src/',
  message: 'Import another workspace by its package name, such as @planner/core.',
};
const NODE_IMPORTS = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on Hermes, which has no Node modules.',
};
const REACT_AND_NATIVE_IMPORTS = {
  regex: '^@?(react|expo|op-engineering)',
  message: 'packages/ must not depend on React or native modules. Take an adapter as an argument.',
};
const ICON_INDEX_IMPORTS = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>: the index bundles all icons.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API on both platforms.';
const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'Temporal',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'window',
];
const MISSING_HERMES_PROPERTIES = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
];

function restrictImports(forbiddenWorkspaces, patterns = []) {
  const upwardImports = {
    regex: `^@planner/(${forbiddenWorkspaces.join('|')})(/|$)`,
    message: 'Imports point downward: mobile to client to core, and server to core.',
  };
  return {
    'no-restricted-imports': [
      'error',
      { patterns: [upwardImports, TOOLING_IMPORTS, RELATIVE_WORKSPACE_IMPORTS, ...patterns] },
    ],
  };
}

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo}/',
    'apps/mobile/{android,ios}/',
    'dev/preview/public/',
    'screenshots/',
  ]),
  eslint.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps/mobile,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['packages/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(
      ['client', 'server', 'mobile'],
      [NODE_IMPORTS, REACT_AND_NATIVE_IMPORTS],
    ),
  },
  {
    files: ['packages/client/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(['server', 'mobile'], [NODE_IMPORTS, REACT_AND_NATIVE_IMPORTS]),
  },
  {
    files: ['apps/server/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(['client', 'mobile']),
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(['server'], [NODE_IMPORTS, ICON_INDEX_IMPORTS]),
  },
  {
    // The type checker accepts these APIs, and Jest and the preview both have them.
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
            'CallExpression[callee.object.name="Platform"] > ObjectExpression > [key.name="web"]',
          ].join(', '),
          message: 'The app has no web branch. Inject a browser adapter from dev/preview.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(failing|only|skip|todo)$/]',
            'Identifier[name=/^(fdescribe|fit|xdescribe|xit|xtest)$/]:matches(.callee, .object)',
          ].join(', '),
          message: 'Every test runs. Fix the code instead of skipping or focusing a test.',
        },
      ],
    },
  },
);
