import { createStore } from 'zustand/vanilla';

import type { ExternalFiles } from '../../apps/mobile/src/services/externalFiles';
import type { FileStore } from '../../apps/mobile/src/services/fileStore';
import { wrapBlob } from '../fakes/fakeExternalFiles';
import { FakeSystem } from '../fakes/fakeSystem';

export const browserExternalFiles: ExternalFiles = {
  incoming: createStore(() => ({})),
  pickFiles: ({ isMultiple }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: isMultiple,
      });
      input.onchange = () =>
        resolve(Array.from(input.files ?? [], (file) => wrapBlob(file.name, file)));
      input.oncancel = () => resolve([]);
      input.click();
    }),
};

/** Downloads a file in place of the share sheet. */
export class BrowserSystem extends FakeSystem {
  constructor(private readonly fileStore: FileStore) {
    super();
  }

  override async shareFile(path: string, mimeType: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([await this.fileStore.readBytes(path)], { type: mimeType }),
    );
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }
}
