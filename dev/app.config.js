const { existsSync } = require('node:fs');
const path = require('node:path');

const { expo: rootConfig } = require('../app.json');

// Expo looks for .env only in its project root, which is dev/.
const envFilePath = path.resolve(__dirname, '../.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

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
