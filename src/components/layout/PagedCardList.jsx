import { PendingQuery } from '../common/PendingQuery';
import { CardList } from './CardList';

/** A card list of an infinite `query`, with its loading and failed states. */
export function PagedCardList({ query, emptyState, ...listProps }) {
  const { data, error, hasNextPage, fetchNextPage } = query;
  const hasData = data && !error;
  return (
    <CardList
      items={hasData ? data.pages.flat() : []}
      emptyState={hasData ? emptyState : <PendingQuery query={query} />}
      onEndReached={() => hasNextPage && fetchNextPage()}
      {...listProps}
    />
  );
}
