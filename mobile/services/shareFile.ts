import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type SharedFile = {
  /** With its extension, from which iOS takes the file's type. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
};

const DIRECTORY_NAME = 'shared-files';

/** Opens the system share sheet with a file. iOS cannot present it while a sheet is closing. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The file stays in the cache, because an Android app may read it after the sheet has closed.
  const file = new File(Paths.cache, DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Deletes the copies that `shareFile` left in the cache. */
export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
