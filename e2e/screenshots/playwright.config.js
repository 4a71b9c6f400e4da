const flowConfig = require('../../playwright.config');

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1194, height: 834 },
];

const APPEARANCES = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'large-text': { colorScheme: 'light', fontScale: 2 },
};

module.exports = {
  ...flowConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  outputDir: '../../build/screenshot-results',
  workers: '50%',
  use: { ...flowConfig.use, deviceScaleFactor: 2, actionTimeout: 30000 },
  projects: VIEWPORTS.flatMap(viewport =>
    Object.entries(APPEARANCES).map(([appearanceName, options]) => ({
      name: `${viewport.width}x${viewport.height}-${appearanceName}`,
      use: { viewport, ...options },
    })),
  ),
};
