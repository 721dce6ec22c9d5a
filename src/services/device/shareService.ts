import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { LocalFile } from '../LocalFile';
import type { ShareService } from '../ShareService';
import { reserveTemporaryFile } from './temporaryFiles';

function shareFile({ uri, name, mimeType }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: name });
}

export const shareService: ShareService = {
  shareFile,

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareContent({ name, mimeType, content }) {
    const file = reserveTemporaryFile(name);
    file.write(content);
    await shareFile({ uri: file.uri, name, mimeType });
  },
};
