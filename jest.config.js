import { availableParallelism } from 'node:os';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SOURCE_PATTERN = '\\.[jt]sx?$';

// These packages ship Flow, TypeScript or ES modules.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',

  '@wuba',
  'echarts',
  'zrender',
  'lucide-react-native',
  'flatbush',
  'flatqueue',
  'robust-predicates',
];

function createProject(displayName, preset, directories) {
  return {
    displayName,
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.tsx`),
    transform: { '\\.mjs$': preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.cjs'],
  };
}

export default {
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('app', iosPreset, ['apps/mobile', 'dev']),
    createProject('acceptance-ios', iosPreset, ['test/acceptance']),
    createProject('acceptance-android', androidPreset, ['test/acceptance']),
  ],
};
