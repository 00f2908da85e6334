// With scene support, React Native starts when a scene connects. iOS connects none when it launches the app for the
// background check, whose JavaScript would then never run. A scene that connects later uses the same React Native host.
// A release build has no default dev menu configuration, and Swift would crash on passing that nil.
const addLaunchCode = require('./add-launch-code');

module.exports = addLaunchCode(
  'ios',
  'start-without-scene',
  `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration())
    }`,
);
