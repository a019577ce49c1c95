import type { SharedFile } from './shareFile';

/** Safari reads the object URL only once the user has allowed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads a file. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** A download leaves no copy with the app. */
export function deleteSharedFiles(): void {}
