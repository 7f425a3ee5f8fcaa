export interface Progress {
  doneCount: number;
  totalCount: number;
}

export interface ProgressOptions {
  /** Stops the operation before its next file. */
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}
