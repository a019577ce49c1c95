import { randomUUID } from 'node:crypto';

import * as api from '@/services/api/generated';

import type { Account } from './builders';

export async function createFamilyPost(
  { group }: { group: api.Group },
  author: Account,
  body: string,
): Promise<api.Post> {
  const { data: post } = await api.createPost({
    auth: author.token,
    path: { groupId: group.id },
    body: { id: randomUUID(), audience: 'family', body },
  });
  return post;
}
