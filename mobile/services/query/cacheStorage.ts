import { File, Paths } from 'expo-file-system';

/** Stores each value in a file, because AsyncStorage cannot read one over 2 MB on Android. */
export const cacheStorage = {
  async getItem(key: string): Promise<string | null> {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },

  async setItem(key: string, value: string): Promise<void> {
    // A failed write must not truncate the previous value.
    const temporaryFile = new File(Paths.cache, key);
    temporaryFile.write(value);
    temporaryFile.moveSync(getFile(key), { overwrite: true });
  },

  async removeItem(key: string): Promise<void> {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};

function getFile(key: string): File {
  return new File(Paths.document, key);
}
