const { getIOSPreset, getAndroidPreset } = require('jest-expo/config');

/** Packages that ship only ES modules, or JSX and Flow source. Each entry matches as a prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@exodus/bytes',
  '@formatjs',
  'd3-',
  'internmap',
  'marked',
];

const SHARED_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/modules', '<rootDir>/test', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['/rust/target/', '<rootDir>/dev/.data/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/(babel-[^/]+|codegen))/',
  ],
};

function createNodeProject(testSuffix) {
  return {
    ...SHARED_OPTIONS,
    displayName: 'node',
    testMatch: [`**/*${testSuffix}.ts`],
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/setup/installCleanupHooks.ts'],
  };
}

function createPlatformProject(platform, { watchPlugins, ...preset }, testSuffix) {
  return {
    ...preset,
    ...SHARED_OPTIONS,
    displayName: platform,
    testMatch: [`**/*${testSuffix}.tsx`],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/setup/mockNativeLibraries.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/configureTestingLibrary.ts',
      '<rootDir>/test/setup/installCleanupHooks.ts',
    ],
  };
}

/** Returns the projects for files that end in `testSuffix`: `.ts` runs in plain Node, `.tsx` on both phone presets. */
function createJestProjects(testSuffix, projectOptions) {
  return [
    createNodeProject(testSuffix),
    createPlatformProject('ios', getIOSPreset(), testSuffix),
    createPlatformProject('android', getAndroidPreset(), testSuffix),
  ].map((project) => ({ ...project, ...projectOptions }));
}

module.exports = { createJestProjects };
