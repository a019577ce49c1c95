import { File } from 'expo-file-system';

import { cacheStorage } from './cacheStorage';

test('a write replaces the previous value', async () => {
  await cacheStorage.setItem('key', 'An earlier and longer value');

  await cacheStorage.setItem('key', 'Sjøhytta');

  expect(await cacheStorage.getItem('key')).toBe('Sjøhytta');
});

test('a write that fails partway keeps the previous value', async () => {
  await cacheStorage.setItem('key', 'previous');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write('ne');
    throw new Error('No space left on device');
  });

  await expect(cacheStorage.setItem('key', 'next')).rejects.toThrow('No space');

  expect(await cacheStorage.getItem('key')).toBe('previous');
});
