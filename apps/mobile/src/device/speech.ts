import * as ExpoSpeech from 'expo-speech';
import { AudioManager } from 'react-native-audio-api';

import type { Speech } from '../services/speech';
import { configureAudioSession } from './audioSession';

export const speech: Speech = {
  async speak(text) {
    // iOS speaks through the app's audio session, which is inactive while the vario is off.
    configureAudioSession();
    await AudioManager.setAudioSessionActivity(true);
    await new Promise<void>((resolve, reject) => {
      // Android reads language as a bare language code, without a region.
      ExpoSpeech.speak(text, {
        language: 'en',
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
  },

  stop: () => ExpoSpeech.stop(),
};
