import { apiUrl } from '@/services/api/apiUrl';
import { getSessionToken } from '@/stores/session';

export type ImageSource = { uri: string; headers: Record<string, string> };

/** Returns the request for the image at `path` on our server, with the session token. */
export function createImageSource(path: string): ImageSource {
  return {
    uri: `${apiUrl}/${path.replace(/^\//, '')}`,
    headers: { Authorization: `Bearer ${getSessionToken()}` },
  };
}
