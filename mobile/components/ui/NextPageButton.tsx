import { loadNextPage, type PagedQuery } from '@/services/query/paging';

import { Button } from './Button';

/** The footer of a paged list. It shows progress, and retries a page that failed to load. */
export function NextPageButton({ query, label }: { query: PagedQuery; label: string }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={label}
      isLoading={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}
