import { client } from '@/services/api/generated/client.gen';
import type { Account } from '@/test/server/builders';

type Push = { title: string; body: string; data: { path: string } };

/** Returns the pushes that the server has sent to `account`, oldest first. */
export async function listPushes({ userId }: Account): Promise<Push[]> {
  const { data } = await client.get<{ 200: { items: Push[] } }, unknown, true>({
    url: '/dev/push',
    query: { userId },
  });
  return data.items;
}
