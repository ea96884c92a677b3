const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro caches modules with EXPO_PUBLIC_API_URL inlined. Without the URL in the cache key, a
// release could contain the URL of an earlier build.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
