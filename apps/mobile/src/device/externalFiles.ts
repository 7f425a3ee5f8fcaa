import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ExternalFiles } from '../services/externalFiles';

export const externalFiles: ExternalFiles = {
  async pickFiles({ isMultiple }) {
    // Flight formats have no media type that file providers agree on, so every file is offered.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: isMultiple });
    return (assets ?? []).map(({ uri, name }) => {
      const file = new File(uri);
      return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
    });
  },
};
