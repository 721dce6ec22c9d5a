import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../DocumentPicker';

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
    return { uri, name, size, mimeType };
  },
};
