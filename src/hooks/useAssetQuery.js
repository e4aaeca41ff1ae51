import { marketApi } from '../store/api/marketApi.js';

/** The catalogue query, narrowed to one asset in `currentData`. */
export function useAssetQuery(symbol) {
  return marketApi.endpoints.getAssets.useQuery(undefined, {
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ data, error, isFetching }) => {
      const currentData = data?.find((asset) => asset.symbol === symbol);
      return currentData ? { currentData } : { error, isFetching };
    },
  });
}
