import type { LocalFile } from '../../src/services/LocalFile';
import type { Printer } from '../../src/services/Printer';
import type { ScanFeedback } from '../../src/services/ScanFeedback';
import type { ShareService } from '../../src/services/ShareService';
import { recordOutput } from './deviceStores';
import { encodeBase64, readLocalFile, toLocalFile } from './localFiles';
import type { PrintJob } from './TestBridge';

const printJobsByPdfUri = new Map<string, PrintJob>();

async function shareFile(file: LocalFile): Promise<void> {
  recordOutput('sharedItems', {
    kind: 'file',
    name: file.name,
    mimeType: file.mimeType,
    base64: await encodeBase64(await readLocalFile(file)),
    printJob: printJobsByPdfUri.get(file.uri),
  });
}

export const fakePrinter: Printer = {
  async printHtml(html, pageSize) {
    recordOutput('printJobs', { html, pageSize });
    return true;
  },

  // A page cannot render a PDF, so the file holds the HTML and the tests render it.
  async createPdf(html, pageSize, fileName) {
    const file = toLocalFile(new File([html], fileName, { type: 'application/pdf' }));
    printJobsByPdfUri.set(file.uri, { html, pageSize });
    return file;
  },
};

export const fakeShareService: ShareService = {
  shareFile,
  shareText: async (text) => recordOutput('sharedItems', { kind: 'text', text }),
  shareContent({ name, mimeType, content }) {
    const part = typeof content === 'string' ? content : new Uint8Array(content);
    return shareFile({ ...toLocalFile(new File([part], name)), mimeType });
  },
};

export const fakeScanFeedback: ScanFeedback = {
  playHaptic: (kind) => recordOutput('haptics', kind),
  playSound: (kind) => recordOutput('sounds', kind),
};
