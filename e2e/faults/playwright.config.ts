import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.faults.ts',
  // The stores run in Node, where `react-native` resolves to `react-native-web` as in the preview.
  tsconfig: './tsconfig.paths.json',
  // Playwright empties this directory, so a concurrent end-to-end run must not share it.
  outputDir: '../../build/fault-results',
  forbidOnly: true,
  // It also applies to each `beforeAll`, which migrates a database and starts a server.
  timeout: 600_000,
  reporter: 'list',
});
