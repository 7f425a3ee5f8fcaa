import type { System } from '../../apps/mobile/src/services/system';

/** Records the app's calls to the operating system. */
export class FakeSystem implements System {
  readonly sharedFiles: { path: string; mimeType: string }[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  clipboardText = '';
  hasOpenedSettings = false;

  async shareFile(path: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ path, mimeType });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }

  playHaptic(): void {}
}
