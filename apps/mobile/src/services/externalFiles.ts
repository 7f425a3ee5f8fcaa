import type { StoreApi } from 'zustand/vanilla';

import type { Bytes } from './fileStore';

/** A file outside the app. Its name may have no extension, so only the content tells its format. */
export interface ExternalFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Bytes>;
  /** Returns fewer than byteCount bytes only at the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Bytes>;
}

export interface ExternalFiles {
  /** Opens the document picker. Resolves with no file if the pilot cancels. */
  pickFiles(options: { isMultiple: boolean }): Promise<ExternalFile[]>;
  /** Holds the file that another app opened with this one, until the import screen clears it. */
  incoming: StoreApi<{ file?: ExternalFile }>;
}
