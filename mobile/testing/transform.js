// The app loads two thousand library files on each platform, which takes Babel over a minute and esbuild seconds.
// Babel keeps what only it can do: Flow, and the app's own code, which must compile as it does for a phone.
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

const LIBRARY = /[\\/]node_modules[\\/]/;
const FLOW_LIBRARY = /[\\/]node_modules[\\/](react-native[\\/]|@react-native)/;
const LOADERS = { '.js': 'jsx', '.jsx': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };
const OWN_SOURCE = readFileSync(require.resolve('./transform.js'), 'utf8');

exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  const compileLibrary = (source, path) =>
    transformSync(source, {
      loader: LOADERS[extname(path)],
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(babelOptions.caller.platform) },
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });

  return {
    process(source, path, options) {
      const needsBabel = !LIBRARY.test(path) || FLOW_LIBRARY.test(path) || source.includes('@flow');
      return needsBabel ? babel.process(source, path, options) : compileLibrary(source, path);
    },
    getCacheKey: (source, path, options) => babel.getCacheKey(source + OWN_SOURCE, path, options),
  };
};
