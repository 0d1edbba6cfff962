import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { boundaries } from './scripts/lint/boundaries.js';

const COLOUR = String.raw`/(^|\s)#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|\b(rgb|hsl)a?\(/i`;
const COLOUR_NAME = '/^(white|black|gr[ae]y|red|green|blue|navy|yellow|orange)$/';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'data', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['office/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // The type checker does these, and far faster.
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.{js,mjs,cjs,ts,tsx}'],
    plugins: { local: { rules: { boundaries } } },
    rules: {
      'local/boundaries': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      eqeqeq: ['error', 'smart'],
      'no-misleading-character-class': ['error', { allowEscape: true }],
      'no-undef': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/constants/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          `Literal[value=${COLOUR}]`,
          `TemplateElement[value.raw=${COLOUR}]`,
          `:matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$/i]) > Literal[value=${COLOUR_NAME}]`,
        ].map((selector) => ({ selector, message: 'Colours live in mobile/constants.' })),
      ],
    },
  },
  {
    // Jest hoists its mocks above imports, and Metro and Babel load their settings as CommonJS.
    files: ['mobile/**/*.test.*', 'mobile/**/{jest,testing,test}/**', 'mobile/jest*', 'mobile/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
