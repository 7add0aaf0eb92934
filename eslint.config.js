/**
 * @file ESLint configuration, including the import rules between the layers.
 */

const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const REACT_IMPORTS = ['react', 'react-*', '@react-navigation/*'];
const DEVICE_IMPORTS = [
    'axios',
    'expo-notifications',
    '@react-native-async-storage/*',
    '**/device/*',
];
const DEVELOPMENT_IMPORTS = ['**/dev/**', '**/test/**', '**/bench/**', '**/tools/**'];

const restrictImports = (files, group) => ({
    files,
    rules: {
        'no-restricted-imports': [
            'error',
            {
                paths: [{name: 'date-fns', message: 'Import date-fns functions by deep path.'}],
                patterns: [
                    {
                        group: [...group, ...DEVELOPMENT_IMPORTS],
                        message: 'See the layer rules in docs/architecture.md.',
                    },
                ],
            },
        ],
        'no-restricted-globals': ['error', '__DEV__'],
        'import/no-extraneous-dependencies': ['error', {devDependencies: false}],
    },
});

module.exports = [
    {ignores: ['**/dist/', '**/.expo/', 'test-results/']},
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    reactHooks.configs.flat.recommended,
    {
        plugins: {import: importPlugin},
        languageOptions: {
            ecmaVersion: 'latest',
            sourceType: 'module',
            globals: {
                setTimeout: 'readonly',
                clearTimeout: 'readonly',
                URLSearchParams: 'readonly',
            },
        },
        settings: {react: {version: 'detect'}, 'import/ignore': ['node_modules', '\\.json$']},
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-shadow': 'error',
            'prefer-const': 'error',
            'import/default': 'error',
            'import/named': 'error',
            'import/no-cycle': ['error', {ignoreExternal: true}],
            'import/no-duplicates': 'error',
            // The resolver predates package "exports", so it checks relative paths only.
            'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
            'react/prop-types': 'off',
        },
    },
    restrictImports(['index.js'], []),
    restrictImports(
        ['almanac-layer/**'],
        [
            ...REACT_IMPORTS,
            ...DEVICE_IMPORTS,
            'expo',
            'expo-*',
            'i18next',
            '**/service-layer/**',
            '**/interface-layer/**',
        ],
    ),
    restrictImports(
        ['service-layer/**'],
        [...REACT_IMPORTS, ...DEVICE_IMPORTS, '**/interface-layer/**'],
    ),
    restrictImports(['service-layer/device/**'], [...REACT_IMPORTS, '**/interface-layer/**']),
    restrictImports(['App.js', 'interface-layer/**'], DEVICE_IMPORTS),
    {
        files: ['almanac-layer/**'],
        rules: {
            'no-restricted-properties': [
                'error',
                {object: 'Math', property: 'random'},
                {object: 'Date', property: 'now'},
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
                    message: 'Take the current time as a parameter.',
                },
            ],
        },
    },
    {
        files: ['App.js', 'interface-layer/**'],
        ignores: ['interface-layer/utils/constants.js'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
                    message: 'Use a colour from utils/constants.js.',
                },
                {
                    selector:
                        ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal, JSXText[value=/\\S|^ +$/]',
                    message:
                        'Literal JSX text is untranslated, and an error outside Text on a phone.',
                },
            ],
        },
    },
    {
        files: ['**/*.config.js', '{bench,plugins,test,tools}/**'],
        languageOptions: {globals: globals.node},
    },
    {
        files: ['test/**'],
        ignores: ['test/browser/**'],
        languageOptions: {globals: {...globals.jest, setTimeZone: 'readonly'}},
    },
    {files: ['test/browser/**', 'bench/**'], languageOptions: {globals: globals.browser}},
];
