import { SECOND_MS, type VarioTone } from '@flight-logger/core';
import { AudioContext, type GainNode, type OscillatorNode } from 'react-native-audio-api';

import type { VarioAudio } from '../services/flightDevices';
import { configureAudioSession } from './audioSession';

// The audio thread ends a tone that is not renewed, so lost sensors never leave it sounding.
const TONE_TIMEOUT_S = 3;
const TONE_GAIN = 0.45;
const CHIME_FREQUENCIES_HZ = [1047, 1319, 1568, 2093];
const CHIME_NOTE_DURATION_S = 0.16;
const ALARM_FREQUENCIES_HZ = [2800, 2000, 2800, 2000, 2800, 2000];
const ALARM_NOTE_DURATION_S = 0.1;

/** An audible oscillator whose gain a second, square one switches on and off. */
interface Voice {
  kind: VarioTone['kind'];
  carrier: OscillatorNode;
  modulator: OscillatorNode;
  amplifier: GainNode;
  endTimeS: number;
}

function startVoice(context: AudioContext, kind: VarioTone['kind']): Voice {
  const carrier = context.createOscillator();
  const modulator = context.createOscillator();
  const amplifier = context.createGain();
  carrier.type = 'triangle';
  modulator.type = 'square';
  modulator.frequency.value = 1;
  amplifier.gain.value = TONE_GAIN;

  // The modulation adds to the gain, which then alternates between twice TONE_GAIN and 0.
  const modulationDepth = context.createGain();
  modulationDepth.gain.value = kind === 'climb' ? TONE_GAIN : 0;
  modulator.connect(modulationDepth);
  modulationDepth.connect(amplifier.gain);
  carrier.connect(amplifier);
  amplifier.connect(context.destination);
  carrier.start();
  modulator.start();
  return { kind, carrier, modulator, amplifier, endTimeS: Infinity };
}

function playNotes(context: AudioContext, frequenciesHz: number[], noteDurationS: number): void {
  frequenciesHz.forEach((frequencyHz, noteIndex) => {
    const startTimeS = context.currentTime + noteIndex * noteDurationS;
    const oscillator = context.createOscillator();
    oscillator.frequency.value = frequencyHz;
    oscillator.connect(context.destination);
    oscillator.start(startTimeS);
    oscillator.stop(startTimeS + noteDurationS);
  });
}

/** A phone call can leave the output suspended. */
async function resumeOutput(context: AudioContext): Promise<void> {
  if (context.state === 'suspended') {
    await context.resume();
  }
}

/** Synthesises the beeps on the audio thread, since Android freezes timers in the background. */
export class NativeVarioAudio implements VarioAudio {
  private context?: AudioContext;
  private voice?: Voice;

  async setTone(tone: VarioTone | undefined): Promise<void> {
    if (!tone) {
      this.stopVoice();
      return;
    }
    const context = this.getContext();
    if (this.voice?.kind !== tone.kind || this.voice.endTimeS <= context.currentTime) {
      this.stopVoice();
    }
    const voice = (this.voice ??= startVoice(context, tone.kind));
    voice.carrier.frequency.value = tone.frequencyHz;
    if (tone.kind === 'climb') {
      voice.modulator.frequency.value = SECOND_MS / tone.periodMs;
    }
    voice.endTimeS = context.currentTime + TONE_TIMEOUT_S;
    voice.carrier.stop(voice.endTimeS);
    voice.modulator.stop(voice.endTimeS);
    await resumeOutput(context);
  }

  playChime(): void {
    playNotes(this.getContext(), CHIME_FREQUENCIES_HZ, CHIME_NOTE_DURATION_S);
  }

  async playAlarm(): Promise<void> {
    const context = this.getContext();
    playNotes(context, ALARM_FREQUENCIES_HZ, ALARM_NOTE_DURATION_S);
    await resumeOutput(context);
  }

  async releaseOutput(): Promise<void> {
    const { context } = this;
    this.stopVoice();
    this.context = undefined;
    await context?.close();
  }

  private stopVoice(): void {
    this.voice?.carrier.stop();
    this.voice?.modulator.stop();
    this.voice?.amplifier.disconnect();
    this.voice = undefined;
  }

  private getContext(): AudioContext {
    if (!this.context) {
      configureAudioSession();
      this.context = new AudioContext();
    }
    return this.context;
  }
}
