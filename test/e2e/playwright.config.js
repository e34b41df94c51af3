const {defineConfig} = require('@playwright/test');

const {findChromium} = require('./findChromium.js');

const PORT = 5173;
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../../build/e2e',
  timeout: 180_000,
  expect: {timeout: 60_000},
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-US',
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  // Vite allows one dev server for a project.
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
