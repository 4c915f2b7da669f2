const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // NativeWind would otherwise redirect imports of react-native. Styled views
  // are imported from react-native-css/components instead.
  return withNativewind(config, {
    globalClassNamePolyfill: false,
    disableTypeScriptGeneration: true
  });
};
