import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareService } from '../shareService';
import { deleteTemporaryFiles } from '../temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv(name: string): Promise<File> {
  await shareService.shareContent({ name, mimeType: 'text/csv', content: 'name\nنورة' });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareService.shareText('https://example.com/e/gala');

  expect(share).toHaveBeenCalledWith({ message: 'https://example.com/e/gala' });
});

test('shares a file with its MIME type', async () => {
  await shareService.shareFile({
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'a.pdf',
  });
});

test('writes shared content to a file', async () => {
  const file = await shareCsv('guests.csv');

  expect(await file.text()).toBe('name\nنورة');
});

test('replaces reserved characters in the file name', async () => {
  const file = await shareCsv('Q1/Q2:guests.csv');

  expect(file.name).toBe('Q1-Q2-guests.csv');
});

test('a shared file is deleted with the temporary files', async () => {
  const file = await shareCsv('guests.csv');

  deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
