/** For each directory of src, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  app: [],
  features: ['app'],
  sync: ['app', 'features', 'ui'],
  api: ['app', 'features', 'ui'],
  audio: ['app', 'features', 'ui'],
  notation: ['app', 'features', 'sync', 'api'],
  ui: ['app', 'features', 'sync', 'api'],
  services: ['app', 'features', 'sync', 'api', 'ui'],
  music: [
    'app',
    'features',
    'sync',
    'api',
    'audio',
    'notation',
    'ui',
    'services',
    'i18n',
  ],
};

const layerOverrides = Object.entries(FORBIDDEN_IMPORTS).map(
  ([layer, forbiddenLayers]) => ({
    files: [`src/${layer}/**`],
    excludedFiles: ['*.test.*', '**/testing/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            'lucide-react-native',
            ...(layer === 'music' ? ['react', 'react-native'] : []),
          ],
          patterns: [...forbiddenLayers, 'dev'].map(name => `**/../${name}/*`),
        },
      ],
    },
  }),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'ios/',
    'vendor/',
    'build/',
    'generated/',
    '*.generated.*',
    'server/',
  ],
  rules: {
    // Binary file formats and PCM conversion need bitwise operators.
    'no-bitwise': 'off',
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', '*.spec.*'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    ...layerOverrides,
  ],
};
