const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise crawl and watch the Python environment and uploaded photos.
const IGNORED_DIRECTORIES = ['server', '.data', 'test-results'];

const createDirectoryPattern = name => {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, which `npm run dev` sets, so a new value needs a new cache.
  cacheVersion: process.env.API_URL ?? '',
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
