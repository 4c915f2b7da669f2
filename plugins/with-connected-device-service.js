const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android 14 requires a type on the foreground service of react-native-background-actions. */
module.exports = function withConnectedDeviceService(expoConfig) {
  return withAndroidManifest(expoConfig, config => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      config.modResults
    );
    const otherServices = (application.service ?? []).filter(
      service => service.$['android:name'] !== SERVICE_NAME
    );

    application.service = [
      ...otherServices,
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:foregroundServiceType': 'connectedDevice'
        }
      }
    ];

    return config;
  });
};
