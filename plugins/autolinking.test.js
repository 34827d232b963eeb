const { execFileSync } = require('node:child_process');
const { ROOT } = require('../scripts/support/paths');

function autolinking(command, platform) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT }));
}

// The app's libraries are development dependencies, so that the packed app installs none of them.
test.each([
  ['android', 'android'],
  ['ios', 'apple'],
])('a build for %s still links the native libraries', (platform, family) => {
  const expoModules = autolinking('resolve', family).modules.map(({ packageName }) => packageName);
  expect(expoModules).toEqual(
    expect.arrayContaining(['expo-notifications', 'expo-secure-store', 'expo-image-picker']),
  );
  expect(Object.keys(autolinking('react-native-config', platform).dependencies)).toEqual(
    expect.arrayContaining([
      '@react-native-async-storage/async-storage',
      '@react-native-community/datetimepicker',
      'react-native-screens',
      'react-native-svg',
    ]),
  );
});
