module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test')
    ? // Jest runs CommonJS, where `import()` has to become `require`.
      ['babel-plugin-dynamic-import-node']
    : // These lead imports from Paper and from core to single files, so that only what is in use is bundled.
      ['react-native-paper/babel', './bundling/name-core-imports'],
});
