import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../services/fileStore';

export function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

// On iOS, File.write in append mode crashes on a full disk; a handle throws an ordinary error.
function appendBytes(file: File, bytes: Uint8Array): void {
  if (!file.exists) {
    file.create({ intermediates: true });
  }
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  hasFile: (path) => getFile(path).exists,
  readBytes: (path) => getFile(path).bytes(),
  appendBytes: (path, bytes) => appendBytes(getFile(path), bytes),
  deleteFile: (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: (path) => deleteIfPresent(new Directory(Paths.document, path)),

  listFiles(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },

  writeBytes(path, bytes) {
    const temporaryFile = getFile('write.tmp');
    const file = getFile(path);
    deleteIfPresent(temporaryFile);
    appendBytes(temporaryFile, bytes);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    temporaryFile.moveSync(file, { overwrite: true });
  },
};
