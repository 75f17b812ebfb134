const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * expo-file-system holds two copies of a file on the Java heap while it reads it. The default heap,
 * typically 192 to 256 MB, is too small for the export of a large logbook.
 */
module.exports = function withLargeHeap(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:largeHeap'] = 'true';
    return modConfig;
  });
};
