import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ExternalFile, ExternalFiles } from '../services/externalFiles';

let copyDirectory: Directory | undefined;

/** Returns an empty directory, deleting the copies that an earlier run of the app left. */
function createCopyDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'externalFiles');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}

/** An Android content provider may offer only a stream, which cannot seek. */
async function getSeekableFile(file: File): Promise<File> {
  if (!file.uri.startsWith('content:')) {
    return file;
  }
  copyDirectory ??= createCopyDirectory();
  const copy = new File(copyDirectory, randomUUID());
  await file.copy(copy);
  return copy;
}

function wrapFile(file: File, name: string): ExternalFile {
  let seekableFile: Promise<File> | undefined;
  return {
    name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    async readRange(offset, byteCount) {
      seekableFile ??= getSeekableFile(file);
      const handle = (await seekableFile).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}

function receiveUrl(url: string | null | undefined): void {
  if (!url || !/^(file|content):/.test(url)) {
    return;
  }
  const file = new File(url);
  // iOS copies the file into Documents/Inbox and never deletes it; it does purge the cache.
  if (Platform.OS === 'ios' && url.includes('/Documents/Inbox/') && file.exists) {
    file.moveSync(Paths.cache, { overwrite: true });
  }
  externalFiles.incoming.setState({ file: wrapFile(file, file.name) });
}

/**
 * Fills externalFiles.incoming. Call it in the root component: Android mounts that again for each
 * new activity of a running process, and gives the activity's file only as the initial URL.
 */
export function useIncomingFileUrls(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);
}

export const externalFiles: ExternalFiles = {
  incoming: createStore(() => ({})),

  async pickFiles({ isMultiple }) {
    const { assets } = await getDocumentAsync({
      // Flight formats have no media type that file providers agree on, so every file is offered.
      type: '*/*',
      multiple: isMultiple,
      // Android would copy every file on its main thread. On iOS the picker's own copy is temporary.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({ uri, name }) => wrapFile(new File(uri), name));
  },
};
