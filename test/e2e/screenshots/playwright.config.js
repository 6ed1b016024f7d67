const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { ROOT_DIRECTORY } = require('../../../dev/stack/paths');
const baseConfig = require('../../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: ['captureScenes.js', 'captureReadmeStrip.js', '*.spec.js'],
  outputDir: path.join(ROOT_DIRECTORY, baseConfig.outputDir),
  globalSetup: path.join(ROOT_DIRECTORY, baseConfig.globalSetup),
  metadata: { hasDemo: true },
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
