// Builds the release bundle of each platform with Metro and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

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
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
