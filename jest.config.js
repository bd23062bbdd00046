const shared = {
  roots: ['src', 'dev', 'scripts', 'eval'].map(name => `<rootDir>/${name}`),
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify|lucide-react-native|react-redux|@reduxjs|immer|uuid|saxen|@exodus|entities))',
  ],
};

module.exports = {
  testTimeout: 120000,
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...shared,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        './jest.setup.js',
      ],
      transform: {
        '\\.(otf|ttf)$':
          '@react-native/jest-preset/jest/assetFileTransformer.js',
        '\\.mjs$': 'babel-jest',
      },
    },
  ],
};
