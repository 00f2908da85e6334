module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test')
    ? // Jest runs CommonJS, where `import()` has to become `require`.
      ['babel-plugin-dynamic-import-node']
    : // Rewrites Paper's imports to single files, so that only the components in use are bundled.
      ['react-native-paper/babel'],
});
