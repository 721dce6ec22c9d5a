import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../Printer';
import { reserveTemporaryFile } from './temporaryFiles';

// iOS rejects with this code when the user closes the print dialog.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLED_ERROR_CODE;
}

export const printer: Printer = {
  async printHtml(html, pageSize) {
    try {
      await printAsync({ html, ...pageSize });
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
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
