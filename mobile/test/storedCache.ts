import { cacheStorage } from '@/services/query/cacheStorage';

import { advanceTime } from './clock';

/** Returns the stored query cache once pending writes have finished. */
export async function readStoredCache(): Promise<string> {
  await advanceTime(1000);
  return (await cacheStorage.getItem('kinstay.queries')) ?? '';
}
