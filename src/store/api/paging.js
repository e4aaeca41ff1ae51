const MAX_PAGE_SIZE = 200;

/** The options of an infinite query over a paged list. Its argument is the query parameters. */
export function createPagedQuery(url) {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...queryArg, cursor: pageParam ?? undefined },
    }),
  };
}

/** A queryFn that reads every page of the list at `buildRequest(arg)` into one array. */
export function createFullListQuery(buildRequest) {
  return async (arg, _queryApi, _extraOptions, sendRequest) => {
    const { url, params } = buildRequest(arg);
    const items = [];
    let cursor;
    do {
      const { data, error } = await sendRequest({
        url,
        params: { ...params, limit: MAX_PAGE_SIZE, cursor },
      });
      if (error) return { error };
      items.push(...data.items);
      cursor = data.next;
    } while (cursor);
    return { data: items };
  };
}
