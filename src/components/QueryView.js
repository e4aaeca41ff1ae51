import { Banner } from './Banner.js';
import { SkeletonRows } from './Skeleton.js';

export function RetryBanner({ query, title = "We couldn't load this" }) {
  const actions = [{ label: 'Try again', onPress: () => query.refetch() }];
  return <Banner tone="error" title={title} message={query.error?.message} actions={actions} />;
}

/** Warns that the data on screen is old. The offline banner covers an unreachable server. */
export function RefreshFailure({ query }) {
  const hasFailed = query.error && !query.isFetching && query.error.code !== 'unreachable';
  return hasFailed ? <RetryBanner query={query} title="This may be out of date" /> : null;
}

/** Renders `children(data)` for an RTK Query result, or its skeleton or retry state. */
export function QueryView({ query, skeleton = <SkeletonRows />, errorTitle, children }) {
  if (query.currentData !== undefined) {
    return (
      <>
        <RefreshFailure query={query} />
        {children(query.currentData)}
      </>
    );
  }
  const isWaiting = query.isFetching || query.isUninitialized;
  return isWaiting ? skeleton : <RetryBanner query={query} title={errorTitle} />;
}
