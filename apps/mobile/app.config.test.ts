import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { beforeAll, expect, test } from 'vitest';

import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

let infoPlist;
let permissionNames;

beforeAll(() => {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const output = execFileSync(
    process.execPath,
    [cliPath, 'config', '--type', 'introspect', '--json'],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      encoding: 'utf8',
    },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
});

test.each(['location', 'audio'])('Info.plist has the %s background mode', (mode) => {
  expect(infoPlist.UIBackgroundModes).toContain(mode);
});

test.each([
  ['NSLocationWhenInUseUsageDescription', 'record your flights'],
  ['NSMotionUsageDescription', 'barometer'],
])('Info.plist explains %s', (key, expectedText) => {
  expect(infoPlist[key]).toContain(expectedText);
});

test.each([
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'HIGH_SAMPLING_RATE_SENSORS',
  'RECEIVE_BOOT_COMPLETED',
])('the Android manifest requests %s', (permission) => {
  expect(permissionNames).toContain(`android.permission.${permission}`);
});

test('the Android manifest does not request location at all times', () => {
  expect(permissionNames).not.toContain('android.permission.ACCESS_BACKGROUND_LOCATION');
});
