// Compiles Reanimated's worklets. Babel takes most of a build's time, so its output is cached on disk.
import { hash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PATTERN =
  /['"]worklet['"]|react-native-reanimated|useAnimated|useDerivedValue|Gesture\./;
const CACHE_DIRECTORY = 'node_modules/.cache/worklets';
const TOOLCHAIN_HASH = hash(
  'sha256',
  Buffer.concat([
    readFileSync('node_modules/react-native-worklets/package.json'),
    readFileSync(import.meta.filename),
  ]),
);

async function compileWorklets(code: string, filename: string) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    compact: false,
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: [
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: true, disableSourceMaps: true },
      ],
    ],
  });
  return result?.code ?? code;
}

export const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: WORKLET_PATTERN },
    async handler(code, filename) {
      const key = [
        TOOLCHAIN_HASH,
        process.env.NODE_ENV,
        relative('.', filename),
        code,
      ].join();
      const path = `${CACHE_DIRECTORY}/${hash('sha256', key)}`;
      if (!existsSync(path)) {
        const temporaryPath = `${path}.${randomUUID()}`;
        await mkdir(CACHE_DIRECTORY, { recursive: true });
        await writeFile(temporaryPath, await compileWorklets(code, filename));
        await rename(temporaryPath, path);
      }
      return readFile(path, 'utf8');
    },
  },
};
