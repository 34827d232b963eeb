const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { devDependencies } = require('../package.json');
const { ROOT } = require('../scripts/support/paths');

// The native files as `expo prebuild` would write them.
const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
      },
    },
  ),
)._internal.modResults;

const { manifest } = android.manifest;

function permissionsOfLibrary(name) {
  const file = path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml');
  const xml = fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(([, name]) => name);
}

test('Android keeps the records out of its cloud, with room for ten years', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
  );
});

test('Android asks only for what the app uses, its libraries included', () => {
  const asked = new Set(Object.keys(devDependencies).flatMap(permissionsOfLibrary));
  for (const { $: permission } of manifest['uses-permission']) {
    asked[permission['tools:node'] === 'remove' ? 'delete' : 'add'](permission['android:name']);
  }
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the camera and the photo library', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test("iOS answers to the app's links and to Google's return", () => {
  expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(
    expect.arrayContaining(['peptidetracker', 'com.googleusercontent.apps.123']),
  );
});

test('iOS adopts the scene life cycle, without which a build from Xcode 27 dies at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});
