import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'
>;

export function getNextCursor(page: { nextCursor?: string }): string | undefined {
  return page.nextCursor;
}

export function flattenPages<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Fetches the next page of `query`, unless there is none or a fetch is in progress. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}
