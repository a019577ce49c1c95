import { buildComment } from '@/test/builders/content';

import { groupIntoThreads } from './commentThreads';

test('a late reply is listed in its own thread, before later threads', () => {
  const first = buildComment({ id: 'first' });
  const second = buildComment({ id: 'second' });
  const reply = buildComment({ id: 'reply', parentId: 'first' });

  expect(groupIntoThreads([first, second, reply])).toEqual([
    { id: 'first', firstComment: first, replies: [reply] },
    { id: 'second', firstComment: second, replies: [] },
  ]);
});
