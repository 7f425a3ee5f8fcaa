import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { beforeAll, expect, test } from 'vitest';

import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

const BUILD_WORKER_VARIABLES = {
  EAS_BUILD_PROFILE: 'production',
  EAS_BUILD_PROJECT_ID: 'project-1',
  EAS_PROJECT_ID: undefined,
  EXPO_PUBLIC_SERVER_URL: 'https://flights.example.com',
};

function evaluateConfig(variables) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const output = execFileSync(
    process.execPath,
    [cliPath, 'config', '--type', 'introspect', '--json'],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...variables },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

let config;
let infoPlist;
let permissionNames;

beforeAll(() => {
  config = evaluateConfig(BUILD_WORKER_VARIABLES);
  const { ios, android } = config._internal.modResults;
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

test.each([
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
])('the Android manifest does not request %s', (permission) => {
  expect(permissionNames).not.toContain(`android.permission.${permission}`);
});

test('a build on an EAS worker has the project id that push tokens need', () => {
  expect(config.extra.eas.projectId).toBe('project-1');
});

test('a release build rejects a server address without HTTPS', () => {
  const variables = {
    ...BUILD_WORKER_VARIABLES,
    EXPO_PUBLIC_SERVER_URL: 'http://flights.example.com',
  };

  expect(() => evaluateConfig(variables)).toThrow('HTTPS address');
});
