import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { fileStorage } from '../fileStorage';

beforeEach(() => fileStorage.deleteDirectory('guests'));
afterEach(() => jest.restoreAllMocks());

/** Leaves the files as a crash does after the old version is deleted and before the rename. */
async function writeStagedFile(path: string, text: string): Promise<void> {
  await fileStorage.writeText(path, text);
  new File(Paths.document, path).moveSync(new File(Paths.document, `${path}.staged`));
}

test('reads the text that was last written, in new nested directories', async () => {
  await fileStorage.writeText('guests/1/page.json', 'first');
  await fileStorage.writeText('guests/1/page.json', 'نورة');

  expect(await fileStorage.readText('guests/1/page.json')).toBe('نورة');
});

test('reads a missing file as null', async () => {
  expect(await fileStorage.readText('guests/missing.json')).toBeNull();
});

test('keeps the previous text when a write fails', async () => {
  await fileStorage.writeText('guests/page.json', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStorage.writeText('guests/page.json', 'second')).rejects.toThrow('No space');
  expect(await fileStorage.readText('guests/page.json')).toBe('first');
});

test('reads a write that was interrupted before its last rename', async () => {
  await writeStagedFile('guests/page.json', 'second');

  expect(await fileStorage.readText('guests/page.json')).toBe('second');
});

test('lists files, interrupted writes and subdirectories by name', async () => {
  await fileStorage.writeText('guests/a.json', '');
  await writeStagedFile('guests/b.json', '');
  await fileStorage.writeText('guests/c/page.json', '');

  expect((await fileStorage.listDirectory('guests')).sort()).toEqual(['a.json', 'b.json', 'c']);
});

test('deleting a file also deletes its interrupted write', async () => {
  await writeStagedFile('guests/page.json', 'text');

  await fileStorage.deleteFile('guests/page.json');

  expect(await fileStorage.readText('guests/page.json')).toBeNull();
});

test('deletes a directory with its contents', async () => {
  await fileStorage.writeText('guests/1/page.json', 'text');

  await fileStorage.deleteDirectory('guests');

  expect(await fileStorage.listDirectory('guests')).toEqual([]);
});

test('an imported file outlives the picked file', async () => {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write('photo');

  await fileStorage.importFile(
    { uri: pickedFile.uri, name: 'picked.jpg', mimeType: 'image/jpeg' },
    'guests/uploads/1.jpg',
  );
  pickedFile.delete();

  const uri = await fileStorage.getFileUri('guests/uploads/1.jpg');
  expect(await new File(uri ?? '').text()).toBe('photo');
});

test("builds the upload part that React Native's FormData streams", async () => {
  const file = { uri: 'file:///a.csv', name: 'guests.csv', mimeType: 'text/csv' };

  expect(await fileStorage.createUploadPart(file)).toEqual({
    uri: 'file:///a.csv',
    name: 'guests.csv',
    type: 'text/csv',
  });
});

test('reads a bundled asset from its local copy as base64', async () => {
  const localCopy = new File(Paths.cache, 'font.ttf');
  localCopy.write('font');
  const downloadedAsset = { uri: 'assets_fonts_regular', localUri: localCopy.uri };
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => downloadedAsset } as Asset);

  expect(await fileStorage.readAssetAsBase64(7)).toBe(btoa('font'));
  expect(Asset.fromModule).toHaveBeenCalledWith(7);
});
