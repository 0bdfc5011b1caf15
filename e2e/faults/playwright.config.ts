import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.faults.ts',
  // The stores run in Node, where `react-native` resolves to `react-native-web` as in the preview.
  tsconfig: './tsconfig.paths.json',
  // Playwright empties this directory, so a concurrent end-to-end run must not share it.
  outputDir: '../../build/fault-results',
  forbidOnly: true,
  timeout: 120_000,
  reporter: 'list',
});
