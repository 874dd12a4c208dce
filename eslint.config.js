import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const mayImport = {
  interfaces: [],
  utils: ['interfaces'],
  storage: ['interfaces', 'utils'],
  ui: ['interfaces'],
  components: ['interfaces', 'utils', 'storage', 'ui'],
  pages: ['interfaces', 'utils', 'storage', 'ui', 'components'],
};

const capacitor = {
  regex: '^(@capacitor|@aparajita/capacitor|capacitor-)',
  message: 'Capacitor belongs in utils/device and storage.',
};
const react = { regex: '^(react|@ionic/)', message: 'This folder holds no React.' };
const ionic = { regex: '^(@ionic/|react-router)', message: 'Ionic and the router are wrapped in ui.' };
const router = { regex: '^(react-router|@ionic/react-router)', message: 'The router belongs in ui/stack.' };

function layer(folder, files, ...banned) {
  const others = Object.keys(mayImport).filter((other) => other !== folder && !mayImport[folder].includes(other));
  const direction = others.map((other) => ({
    regex: `^(\\.\\./)+${other}(/|$)`,
    message: `${folder} may not import ${other}.`,
  }));
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...direction, ...banned] }] },
  };
}

export default defineConfig(
  { ignores: ['dist', 'android', 'ios', '.tools', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  {
    files: ['src/**/*.{ts,tsx}', 'scripts/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  {
    files: ['src/{ui,components,pages}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.pattern=/\\(\\?<[=!]/]', message: 'iOS 15 cannot parse a lookbehind.' },
      ],
    },
  },
  layer('interfaces', ['src/interfaces/**'], capacitor, react),
  layer('utils', ['src/utils/**'], capacitor, react),
  layer('utils', ['src/utils/device/**'], react),
  layer('storage', ['src/storage/**/*.ts'], react),
  layer('ui', ['src/ui/**/*.{ts,tsx}'], capacitor, router),
  layer('ui', ['src/ui/stack/**'], capacitor),
  layer('components', ['src/components/**/*.{ts,tsx}'], capacitor, ionic),
  layer('pages', ['src/pages/**/*.{ts,tsx}'], capacitor, ionic),
);
