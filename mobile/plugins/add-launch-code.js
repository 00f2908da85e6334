const { CodeGenerator, withAppDelegate, withMainApplication } = require('expo/config-plugins');

/** For each platform, the file that starts the app and the line before which code is added. */
const LAUNCH = {
  ios: { withFile: withAppDelegate, anchor: /return super\.application\(application, didFinishLaunchingWithOptions/ },
  android: { withFile: withMainApplication, anchor: /loadReactNative\(this\)/ },
};

/**
 * Makes a config plugin that runs Swift or Kotlin as the app launches. It fails if Expo's template has lost the line.
 *
 * @param {keyof typeof LAUNCH} platform
 * @param {string} tag Marks the code, so that generating the project again replaces it.
 * @param {string} code
 * @returns {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function addLaunchCode(platform, tag, code) {
  const { withFile, anchor } = LAUNCH[platform];
  return (config) =>
    withFile(config, (mod) => {
      const addition = { src: mod.modResults.contents, newSrc: code, tag, anchor, offset: 0, comment: '//' };
      mod.modResults.contents = CodeGenerator.mergeContents(addition).contents;
      return mod;
    });
};
