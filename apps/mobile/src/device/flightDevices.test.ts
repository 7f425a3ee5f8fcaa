import { beforeEach, expect, test, vi } from 'vitest';

// Follows ExpoKeepAwakeManager.kt, whose tags outlive the activity and its window flag.
const android = vi.hoisted(() => ({}));
vi.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    android.activity.isKeptAwake ||= android.tags.size === 0;
    android.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!android.activity) {
      throw new Error('The current activity is no longer available');
    }
    android.tags.delete(tag);
    android.activity.isKeptAwake &&= android.tags.size > 0;
  },
}));
vi.mock('expo-battery', () => ({}));
vi.mock('expo-intent-launcher', () => ({}));
vi.mock('expo-sensors', () => ({}));

let keepAwake;

beforeEach(async () => {
  Object.assign(android, { activity: { isKeptAwake: false }, tags: new Set() });
  vi.resetModules();
  ({ keepAwake } = await import('./flightDevices'));
});

test('keeps the screen awake after the app is swiped away and reopened', async () => {
  await keepAwake.setEnabled(true, 'first');
  android.activity = undefined;
  await Promise.allSettled([keepAwake.setEnabled(false, 'first')]);
  android.activity = { isKeptAwake: false };

  await keepAwake.setEnabled(true, 'second');

  expect(android.activity.isKeptAwake).toBe(true);
});

test.each([
  { disabledTags: ['first'], expectedIsKeptAwake: true },
  { disabledTags: ['first', 'second'], expectedIsKeptAwake: false },
])(
  'disabling $disabledTags of two tags leaves isKeptAwake $expectedIsKeptAwake',
  async ({ disabledTags, expectedIsKeptAwake }) => {
    await Promise.all(['first', 'second'].map((tag) => keepAwake.setEnabled(true, tag)));

    await Promise.all(disabledTags.map((tag) => keepAwake.setEnabled(false, tag)));

    expect(android.activity.isKeptAwake).toBe(expectedIsKeptAwake);
  },
);
