import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

/** Expo opens the Firebase plist, so an empty one stands in for a deployment's. */
function introspect() {
  const folder = mkdtempSync(join(tmpdir(), 'pothmil-'));
  const plist = join(folder, 'GoogleService-Info.plist');
  writeFileSync(plist, '<plist version="1.0"><dict></dict></plist>');
  const settings = {
    ...parseEnv(readFileSync('.env.example', 'utf8')),
    GOOGLE_SERVICE_INFO_PLIST: plist,
  };
  try {
    const env = { ...process.env, ...settings, EXPO_OFFLINE: '1' };
    return JSON.parse(execSync('npx expo config --type introspect --json', { env }));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const config = introspect();
const { android, ios } = config._internal.modResults;
const iosPrompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

test('Android asks for these permissions and no others', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    // Before Android 10, expo-image-picker will not open the camera without it.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the camera, and for location while in use', () => {
  expect(iosPrompts.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test.each(iosPrompts)('%s is in our own words, in both languages', (key) => {
  expect(ios.infoPlist[key]).toMatch(/^Pothmil uses/);
  expect(config.locales.bn.ios[key]).toContain('পথমিল');
});

test('iOS may go on locating in the background', () => {
  // expo-task-manager always adds `fetch`.
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location']);
});
