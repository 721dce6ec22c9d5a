import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../Printer';
import { hasErrorCode } from './hasErrorCode';
import { reserveTemporaryFile } from './temporaryFiles';

// iOS rejects with this code when the user closes the print dialog.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async printHtml(html, pageSize) {
    try {
      await printAsync({ html, ...pageSize });
      return true;
    } catch (error) {
      if (hasErrorCode(error, CANCELLED_ERROR_CODE)) {
        return false;
      }
      throw error;
    }
  },

  async createPdf(html, pageSize, fileName) {
    const { uri } = await printToFileAsync({ html, ...pageSize });
    // expo-print names the file with a UUID, which the recipient would see.
    const namedFile = reserveTemporaryFile(fileName);
    await new File(uri).move(namedFile);
    return { uri: namedFile.uri, name: fileName, mimeType: 'application/pdf' };
  },
};
