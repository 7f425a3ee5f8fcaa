import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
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

function createIncomingStore(): ExternalFiles['incoming'] {
  const store: ExternalFiles['incoming'] = createStore(() => ({}));

  function receiveUrl(url: string | null | undefined): void {
    if (!url || !/^(file|content):/.test(url)) {
      return;
    }
    const file = new File(url);
    // iOS copies the file into Documents/Inbox and never deletes it; it does purge the cache.
    if (Platform.OS === 'ios' && url.includes('/Documents/Inbox/') && file.exists) {
      file.moveSync(Paths.cache, { overwrite: true });
    }
    store.setState({ file: wrapFile(file, file.name) });
  }

  void Linking.getInitialURL().then(receiveUrl);
  Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  return store;
}

export const externalFiles: ExternalFiles = {
  incoming: createIncomingStore(),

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
