const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/** app.json blocks INTERNET. Debug builds get it back, to load JavaScript from Metro. */
module.exports = function withDebugNetworkAccess(expoConfig) {
  return withDangerousMod(expoConfig, [
    'android',
    async config => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(
          config.modRequest.platformProjectRoot,
          'app/src',
          buildType,
          'AndroidManifest.xml'
        );
        const manifest =
          await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);

        AndroidConfig.Permissions.ensurePermission(
          manifest,
          'android.permission.INTERNET'
        );
        await AndroidConfig.Manifest.writeAndroidManifestAsync(
          manifestPath,
          manifest
        );
      }

      return config;
    }
  ]);
};
