const SCRIPTS = '\\.[jt]sx?$';

/** Runs every test as each phone would, against the real server in memory. */
function project(platform) {
  const { watchPlugins: _forWatchMode, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...preset,
    transform: { ...preset.transform, [SCRIPTS]: ['<rootDir>/testing/transform.js', babelOptions] },
    setupFiles: ['<rootDir>/testing/before-expo.js', ...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/native-modules.ts', '<rootDir>/testing/each-file.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // Node's build, since there is no XMLHttpRequest here.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/start-stand-in.js',
  globalTeardown: '<rootDir>/testing/stop-stand-in.js',
  testTimeout: 120_000,
  // A second worker would compile the same files at the same time, and save nothing.
  maxWorkers: 1,
};
