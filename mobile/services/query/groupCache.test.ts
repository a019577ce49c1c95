import { resetQueriesOutsideGroups } from './groupCache';
import { createQueryClient } from './queryClient';

test.each([
  { path: undefined, expected: 'cached' },
  { path: { groupId: 'group-1' }, expected: 'cached' },
  { path: { propertyId: 'property-of-group-1' }, expected: 'cached' },
  { path: { groupId: 'group-2' }, expected: undefined },
  { path: { propertyId: 'property-of-group-2' }, expected: undefined },
  { path: { bookingId: 'unlisted' }, expected: undefined },
])('keeping only group-1 leaves the data of $path $expected', async ({ path, expected }) => {
  const queryClient = createQueryClient();
  for (const groupId of ['group-1', 'group-2']) {
    queryClient.setQueryData([{ _id: 'listProperties', path: { groupId } }], {
      items: [{ id: `property-of-${groupId}` }],
    });
  }
  const queryKey = [{ _id: 'getItem', path }];
  queryClient.setQueryData(queryKey, 'cached');

  await resetQueriesOutsideGroups(queryClient, ['group-1']);

  expect(queryClient.getQueryData(queryKey)).toBe(expected);
});
