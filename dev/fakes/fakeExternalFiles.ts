import { createStore } from 'zustand/vanilla';

import type { ExternalFile, ExternalFiles } from '../../apps/mobile/src/services/externalFiles';

export function createExternalFile(name: string, content: string | Uint8Array): ExternalFile {
  const bytes = new Uint8Array(
    typeof content === 'string' ? new TextEncoder().encode(content) : content,
  );
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

export function wrapBlob(name: string, blob: Blob): ExternalFile {
  return {
    name,
    sizeBytes: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    readRange: async (offset, byteCount) =>
      new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
  };
}

export class FakeExternalFiles implements ExternalFiles {
  /** What the next use of the picker returns. */
  selectedFiles: ExternalFile[] = [];
  readonly incoming: ExternalFiles['incoming'] = createStore(() => ({}));

  async pickFiles(): Promise<ExternalFile[]> {
    return this.selectedFiles.splice(0);
  }
}
