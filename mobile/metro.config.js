const { getDefaultConfig } = require('expo/metro-config');

const resolveNamedExport = require('./bundling/resolve-named-export');

const config = getDefaultConfig(__dirname);

// The server's address is inlined into cached modules, so a new address needs a new cache.
config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL ?? 'same-origin';

// Modules run when first used, not at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Paper would bundle an icon set of its own. The app hands it MaterialIcons instead.
config.resolver.resolveRequest = (context, name, platform) =>
  name.endsWith('vector-icons/MaterialCommunityIcons')
    ? { type: 'sourceFile', filePath: require.resolve('./components/ui/paper-icons.tsx') }
    : resolveNamedExport(context, name, platform);

module.exports = config;
