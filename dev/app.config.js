const { expo: rootConfig } = require('../app.json');

const { name, slug, version, orientation, userInterfaceStyle, platforms } = rootConfig;

// Expo Go and the browser preview involve no native build, so its settings are omitted.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  icon: '../assets/icon.png',
  web: { favicon: require.resolve('../assets/favicon.png') },
};
