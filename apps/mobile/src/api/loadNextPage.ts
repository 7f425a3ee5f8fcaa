import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** For a List's onEndReached. */
export function loadNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}
