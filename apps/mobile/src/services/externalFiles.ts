import type { Bytes } from './fileStore';

/** A file outside the app. Its name may have no extension, so only the content tells its format. */
export interface ExternalFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Bytes>;
}

export interface ExternalFiles {
  /** Opens the document picker. Resolves with no file if the pilot cancels. */
  pickFiles(options: { isMultiple: boolean }): Promise<ExternalFile[]>;
}
