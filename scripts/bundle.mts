// Builds the release bundle of each platform with Metro, checks its sources and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const DEVELOPMENT_SOURCE = /^(dev|e2e|src\/testing)\/|^src\/.*\.test\.tsx?$/;

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const paths = sources.map(source =>
    relative('.', source).replaceAll(sep, '/'),
  );
  if (!paths.includes('src/app/App.tsx')) {
    throw new Error(`${sourceMapPath} does not list src/app/App.tsx`);
  }
  const developmentPaths = paths.filter(path => DEVELOPMENT_SOURCE.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code: ${developmentPaths.join(', ')}`,
    );
  }
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: 'inherit' },
  );
  checkSources(`${bundlePath}.map`);
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
