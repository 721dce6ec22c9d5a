import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns a readable copy of a document of the given types', async () => {
  const file = { uri: 'file:///cache/1.csv', name: 'guests.csv', mimeType: 'text/csv', size: 12 };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });

  expect(await documentPicker.pickDocument(['text/csv'])).toEqual(file);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['text/csv'], copyToCacheDirectory: true });
});

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument(['text/csv'])).toBeNull();
});
