import * as ExpoSpeech from 'expo-speech';
import { AudioManager } from 'react-native-audio-api';

import type { Speech } from '../services/speech';
import { configureAudioSession } from './audioSession';

// On Android, expo-speech shuts its engine down when the app is swiped away and never restarts it.
// While a recording keeps the process alive, later text is then dropped without any event.
const SPEECH_TIMEOUT_MS = 15_000;

function speakText(text: string): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Speech did not end within ${SPEECH_TIMEOUT_MS} ms`)),
      SPEECH_TIMEOUT_MS,
    );
    // Android reads language as a bare language code, without a region.
    ExpoSpeech.speak(text, {
      language: 'en',
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  }).finally(() => clearTimeout(timer));
}

export const speech: Speech = {
  async speak(text) {
    // iOS speaks through the app's audio session, which is inactive while the vario is off.
    configureAudioSession();
    await AudioManager.setAudioSessionActivity(true);
    await speakText(text);
  },

  stop: () => ExpoSpeech.stop(),
};
