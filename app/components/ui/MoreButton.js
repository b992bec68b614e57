import Button from './Button';

export const loadMore = (query) => query.hasNextPage && !query.isFetching && query.fetchNextPage();

/** For the foot of an infinite query's list. */
export default function MoreButton({ query, title }) {
  return (
    <Button
      variant="link"
      compact
      title={title}
      loading={query.isFetchingNextPage}
      onPress={() => loadMore(query)}
    />
  );
}
