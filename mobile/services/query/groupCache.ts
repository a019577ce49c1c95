import type { Query, QueryClient } from '@tanstack/react-query';

function getPathParameters(query: Query): Record<string, string> | undefined {
  const [{ path }] = query.queryKey as [{ path?: Record<string, string> }];
  return path;
}

/** Returns the IDs of the properties, rules and other items that a list query holds. */
function listItemIds(query: Query): string[] {
  const data = query.state.data as { items?: { id?: string }[] } | undefined;
  return data?.items?.flatMap(({ id }) => id ?? []) ?? [];
}

/** Erases every cached query that belongs neither to the account nor to one of `groupIds`. */
export function resetQueriesOutsideGroups(queryClient: QueryClient, groupIds: string[]) {
  const isGroupQuery = (query: Query) => groupIds.includes(getPathParameters(query)?.groupId ?? '');
  const groupQueries = queryClient.getQueryCache().findAll({ predicate: isGroupQuery });
  const listedIds = new Set(groupQueries.flatMap(listItemIds));

  function isReadable(query: Query): boolean {
    const path = getPathParameters(query);
    if (!path || isGroupQuery(query)) return true;
    // A path such as `/properties/{propertyId}` does not name its group.
    return Object.values(path).some((id) => listedIds.has(id));
  }

  return queryClient.resetQueries({ predicate: (query) => !isReadable(query) });
}
