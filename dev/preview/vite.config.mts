import { defineConfig } from 'vite';
import { createApiProxy } from './apiProxy.mts';
import { workletsPlugin } from './workletsPlugin.mts';

// The `.web.*` extensions select the libraries' own browser files; the app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
    'process.env': JSON.stringify({ EXPO_OS: 'web' }),
  };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    logLevel: 'error',
    define,
    plugins: [workletsPlugin],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    server: { host: '127.0.0.1', proxy: createApiProxy(process.env.API_URL) },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      minify: false,
      rolldownOptions: { moduleTypes },
    },
  };
});
