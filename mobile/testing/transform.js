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

/** What Babel made of each source. Only `process.env.EXPO_OS` compiles differently for iOS and Android. */
const compiled = new Map();

exports.createTransformer = (babelOptions) => {
  const { platform } = babelOptions.caller;
  const babel = babelJest.createTransformer(babelOptions);
  const compileLibrary = (source, path) =>
    transformSync(source, {
      loader: LOADERS[extname(path)],
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });

  return {
    process(source, path, options) {
      const needsBabel = !LIBRARY.test(path) || FLOW_LIBRARY.test(path) || source.includes('@flow');
      if (!needsBabel) return compileLibrary(source, path);
      const key = [path, source, source.includes('EXPO_OS') && platform].join();
      if (!compiled.has(key)) compiled.set(key, babel.process(source, path, options));
      return compiled.get(key);
    },
    getCacheKey: (source, path, options) => babel.getCacheKey(source + OWN_SOURCE, path, options),
  };
};
