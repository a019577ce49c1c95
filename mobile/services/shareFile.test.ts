import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteSharedFiles, shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet gets a file with the latest content under that name', async () => {
  const file = { name: 'ledger.csv', mimeType: 'text/csv' };
  await shareFile({ ...file, content: 'An earlier and longer export' });

  await shareFile({ ...file, content: 'Sjøhytta' });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect(uri).toMatch(/\/ledger\.csv$/);
  expect(options).toEqual({ mimeType: 'text/csv' });
  expect(await new File(uri).text()).toBe('Sjøhytta');
});

test('deleteSharedFiles removes the copy of a shared file', async () => {
  await shareFile({ name: 'ledger.csv', mimeType: 'text/csv', content: 'Sjøhytta' });

  deleteSharedFiles();

  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(new File(uri).exists).toBe(false);
});
