const nodeProject = {
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  // Several dependencies of the server are ESM only.
  transformIgnorePatterns: [],
  testEnvironmentOptions: { customExportConditions: ['node', 'module-sync'] },
};

// These contain Flow types, worklets or platform constants. SWC transforms everything else many times faster.
const BABEL_FILE_PATTERN =
  '/node_modules/(@?react-native|react-native-(reanimated|worklets|wagmi-charts|redash|zoom-toolkit)|expo|expo-modules-core)/.*\\.[jt]sx?$';

const swcTransform = ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }];
const swcJsxTransform = ['@swc/jest', { jsc: { ...swcTransform[1].jsc, parser: { syntax: 'ecmascript', jsx: true } } }];

function createAppProject(platform, testPattern) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  return {
    ...preset,
    displayName: platform,
    testMatch: [testPattern],
    testEnvironment: '<rootDir>/acceptance/support/app-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/acceptance/support/app-setup.ts'],
    transform: {
      [BABEL_FILE_PATTERN]: babelTransform,
      '\\.tsx?$': swcTransform,
      '\\.m?js$': swcJsxTransform,
      ...preset.transform,
    },
    testEnvironmentOptions: { platform },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|standard-navigation|lucide-react-native|@shopify/flash-list|d3-|internmap))',
    ],
  };
}

const roots = ['domain', 'locales', 'server', 'mobile', 'acceptance'].map((workspace) => `<rootDir>/${workspace}`);

module.exports = {
  globalSetup: '<rootDir>/server/test/support/global-setup.js',
  globalTeardown: '<rootDir>/server/test/support/global-teardown.js',
  testTimeout: 180_000,
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    nodeProject,
    createAppProject('ios', '**/*.test.tsx'),
    createAppProject('android', '**/checks/*.test.tsx'),
  ].map((project) => ({ ...project, roots })),
};
