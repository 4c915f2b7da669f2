const { name, slug, scheme, ios, android } = require('../app.json').expo;

// The identifiers match the root project's, so that its development build opens this entry.
module.exports = {
  name,
  slug,
  scheme,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: 'single' }
};
