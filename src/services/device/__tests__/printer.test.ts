import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from '../printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const A4 = { width: 595, height: 842 };

test('prints the HTML at the given page size', async () => {
  expect(await printer.printHtml('<p>Badge</p>', A4)).toBe(true);
  expect(printAsync).toHaveBeenCalledWith({ html: '<p>Badge</p>', width: 595, height: 842 });
});

test('resolves to false when the print dialog is cancelled', async () => {
  const error = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(printer.printHtml('', A4)).resolves.toBe(false);
});

test('a failed print job is an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printing job encountered an error'));

  await expect(printer.printHtml('', A4)).rejects.toThrow('Printing job');
});

test('gives the PDF the requested file name', async () => {
  const renderedFile = new File(Paths.cache, 'generated.pdf');
  renderedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });

  const { uri } = await printer.createPdf('<p>Invoice</p>', A4, 'INV-00042.pdf');

  expect(uri).toMatch(/\/INV-00042\.pdf$/);
  expect(await new File(uri).text()).toBe('%PDF');
});
