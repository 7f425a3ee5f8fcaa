import { AudioManager } from 'react-native-audio-api';

/** This category ignores the silent switch, and only a mixing session can start in the background. */
export function configureAudioSession(): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
}
