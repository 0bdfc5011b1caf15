// Fails if the commands that Gradle and CocoaPods run do not link every dependency that has native code.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const PLATFORMS = [
  { platform: 'android', expoPlatform: 'android' },
  { platform: 'ios', expoPlatform: 'apple' },
];

function runAutolinking<Output>(command: string, platform: string): Output {
  return JSON.parse(
    execFileSync(
      'expo-modules-autolinking',
      [command, '--json', '--platform', platform],
      { encoding: 'utf8' },
    ),
  );
}

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const nativeLibraries = Object.keys(dependencies).filter(name =>
  ['android', 'ios', 'apple'].some(directory =>
    existsSync(`node_modules/${name}/${directory}`),
  ),
);

for (const { platform, expoPlatform } of PLATFORMS) {
  const reactNativeConfig = runAutolinking<{
    dependencies: Record<string, { platforms: Record<string, unknown> }>;
  }>('react-native-config', platform);
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    expoPlatform,
  );
  const unlinkedLibraries = nativeLibraries.filter(
    name =>
      !reactNativeConfig.dependencies[name]?.platforms[platform] &&
      !modules.some(({ packageName }) => packageName === name),
  );
  if (unlinkedLibraries.length > 0) {
    throw new Error(
      `autolinking for platform=${platform} misses ${unlinkedLibraries.join(', ')}`,
    );
  }
  console.log(`${platform}: ${nativeLibraries.length} native libraries linked`);
}
