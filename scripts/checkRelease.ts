/** Builds both release bundles, and checks their contents and the native permissions. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { HEADLESS_EXPO_ENVIRONMENT } from './serverEnvironment';

const OUTPUT_DIRECTORY = 'build/release';
const PLATFORMS = ['android', 'ios'];
const NON_RELEASE_SOURCE = /^\/(dev|e2e|scripts|src\/testing)\//;

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
  // Declared for Android 9 and older only, where the receipt camera needs it.
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

interface NativeConfig {
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
  ios: { infoPlist: Record<string, unknown> };
}

function runCommand(command: string): string {
  const [program = '', ...programArguments] = command.split(' ');
  return execFileSync(program, programArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { API_URL: 'https://api.example.com', ...process.env, ...HEADLESS_EXPO_ENVIRONMENT },
  });
}

/** Gradle merges each linked library's manifest into the app's, which Expo's output omits. */
function readLibraryPermissions(): string[] {
  const { dependencies } = JSON.parse(
    runCommand('expo-modules-autolinking react-native-config --platform android --json'),
  );
  const { modules } = JSON.parse(
    runCommand('expo-modules-autolinking resolve --platform android --json'),
  );
  const packageNames: string[] = [
    ...Object.keys(dependencies),
    ...modules.map((module: { packageName: string }) => module.packageName),
  ];
  return packageNames
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission = '']) => permission);
}

function checkPermissions(): void {
  const config = JSON.parse(runCommand('expo config --type introspect --json'));
  const { android, ios }: NativeConfig = config._internal.modResults;

  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    const name = attributes['android:name'] ?? '';
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(name);
    } else {
      permissions.add(name);
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);

  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  console.log('The native permissions are the expected ones.');
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources: string[] = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
  assert.ok(sources.includes('/index.ts'), `The ${platform} bundle lacks /index.ts.`);
  assert.deepEqual(
    sources.filter((source) => NON_RELEASE_SOURCE.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}

checkPermissions();
// Hermes's compiler is published for x86-64 Linux but not for Arm Linux.
const bytecodeOption =
  process.platform === 'linux' && process.arch !== 'x64' ? ' --no-bytecode' : '';
runCommand(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}${bytecodeOption}`);
PLATFORMS.forEach(checkBundle);
