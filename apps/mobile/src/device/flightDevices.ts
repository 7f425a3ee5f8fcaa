import { SECOND_MS } from '@flight-logger/core';
import { getBatteryLevelAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Barometer as ExpoBarometer } from 'expo-sensors';

import type { Barometer, Battery, KeepAwake } from '../services/flightDevices';

// Android sends the first sample after this interval, which gives about 10 Hz. iOS ignores it.
const MIN_SAMPLE_INTERVAL_MS = 75;
const PA_PER_HPA = 100;
const NATIVE_KEEP_AWAKE_TAG = 'flight-logger';

export const barometer: Barometer = {
  subscribe(listener) {
    ExpoBarometer.setUpdateInterval(MIN_SAMPLE_INTERVAL_MS);
    const subscription = ExpoBarometer.addListener(({ timestamp, pressure }) =>
      listener({ sensorTimeMs: timestamp * SECOND_MS, pressurePa: pressure * PA_PER_HPA }),
    );
    return () => subscription.remove();
  },
};

export const battery: Battery = {
  async getLevel() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? undefined : level;
  },
  isOptimisationEnabled: () => isBatteryOptimizationEnabledAsync(),
  async openOptimisationSettings() {
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },
};

const enabledKeepAwakeTags = new Set<string>();

// Android sets its window flag only for the first native tag, and cannot release a tag once the
// activity is destroyed. One native tag, released before each use, also reaches a reopened activity.
export const keepAwake: KeepAwake = {
  async setEnabled(isEnabled, tag) {
    if (isEnabled) {
      enabledKeepAwakeTags.add(tag);
    } else {
      enabledKeepAwakeTags.delete(tag);
    }
    await deactivateKeepAwake(NATIVE_KEEP_AWAKE_TAG);
    if (enabledKeepAwakeTags.size > 0) {
      await activateKeepAwakeAsync(NATIVE_KEEP_AWAKE_TAG);
    }
  },
};
