import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.faults.ts',
  // The stores run in Node, where `react-native` resolves to `react-native-web` as in the preview.
  tsconfig: './tsconfig.paths.json',
  forbidOnly: true,
  timeout: 120_000,
  reporter: 'list',
});
