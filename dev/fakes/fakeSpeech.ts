import type { Speech } from '../../apps/mobile/src/services/speech';

export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];
  stopCount = 0;

  async speak(text: string): Promise<void> {
    this.spokenTexts.push(text);
  }

  async stop(): Promise<void> {
    this.stopCount++;
  }
}
