module.exports = (api) => {
  const isTest = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper's imports to single files, so that only the components in use are bundled.
    plugins: isTest ? [] : ['react-native-paper/babel'],
  };
};
