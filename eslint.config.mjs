// Lint rules, including the dependency direction that docs/architecture.md describes.
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'test/**', 'bench/**'];

const DEVICE_LIBRARIES = {
  regex:
    '^(@dr.pogodin/|@react-native-async-storage/|@react-native-community/|react-native-(background-actions|config|localize|maps|nitro-|notify-kit|permissions|share|sound|video|vision-camera))',
  message: 'Only src/adapters may import a device library.',
};
const REACT_LIBRARIES = {
  regex: '^(react|react-native|react-i18next|@react-navigation/.*)$',
  message: 'This layer runs outside React.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: the barrel adds 2.3 MB of bytecode.',
};

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context'];

/** Forbids `files` to import the `forbiddenLayers` directories and the `libraryPatterns`. */
function restrictImports(files, forbiddenLayers, libraryPatterns) {
  const layerPattern = {
    regex: `^\\.{1,2}/(.*/)?(${['dev', 'test', ...forbiddenLayers].join('|')})(/|$)`,
    message: 'This import goes against the dependency direction in docs/architecture.md.',
  };
  const patterns = [layerPattern, ICON_BARREL, ...libraryPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'screenshots', 'vendor']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in src/theme.',
        },
        {
          selector: 'JSXText[value=/[a-z]/i]',
          message: 'User-visible text belongs in src/i18n.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|detail|message|placeholder|aria-label|accessibilityHint)$/] > Literal',
          message: 'User-visible text belongs in src/i18n.',
        },
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], ['adapters'], [DEVICE_LIBRARIES]),
  restrictImports(
    ['src/screens/**', 'src/navigation/**'],
    ['adapters', 'storage'],
    [DEVICE_LIBRARIES],
  ),
  restrictImports(
    ['src/components/**', 'src/hooks/**', 'src/context/**'],
    ['adapters', 'storage', 'screens'],
    [DEVICE_LIBRARIES],
  ),
  restrictImports(
    ['src/services/**'],
    ['adapters', ...UI_LAYERS],
    [DEVICE_LIBRARIES, REACT_LIBRARIES],
  ),
  restrictImports(
    ['src/storage/**'],
    ['adapters', 'services', ...UI_LAYERS],
    [DEVICE_LIBRARIES, REACT_LIBRARIES],
  ),
  restrictImports(
    ['src/ports/**'],
    ['adapters', 'services', 'storage', ...UI_LAYERS],
    [DEVICE_LIBRARIES],
  ),
  restrictImports(['src/adapters/**'], ['services', 'storage', ...UI_LAYERS], []),
  restrictImports(
    ['src/domain/**'],
    ['adapters', 'services', 'storage', 'ports', 'i18n', ...UI_LAYERS],
    [DEVICE_LIBRARIES, REACT_LIBRARIES],
  ),
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'Date',
        'performance',
        'setTimeout',
        'setInterval',
        'fetch',
      ],
    },
  },
);
