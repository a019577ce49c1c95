import { apiUrl } from '@/services/api/apiUrl';
import { getSessionToken } from '@/stores/session';

import { findOfflineImage } from './offlineImages';

export type ImageRequest = { uri: string; headers: Record<string, string> };

/** Returns the stored copy of the image at `path` on our server, or else the request for it. */
export function createImageSource(path: string): { uri: string } {
  return findOfflineImage(path) ?? createImageRequest(path);
}

/** Returns the request for the image at `path` on our server, with the session token. */
export function createImageRequest(path: string): ImageRequest {
  return {
    uri: `${apiUrl}/${path.replace(/^\//, '')}`,
    headers: { Authorization: `Bearer ${getSessionToken()}` },
  };
}
