const flowConfig = require('../../playwright.config');

module.exports = {
  ...flowConfig,
  testDir: '.',
  testMatch: '*.timings.js',
  outputDir: '../../build/timing-results',
  timeout: 300000,
};
