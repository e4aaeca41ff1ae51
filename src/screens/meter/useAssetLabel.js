import { formatAssetLabel } from '../../../domain/assets.js';
import { useAssetQuery } from '../../hooks/useAssetQuery.js';

export function useAssetLabel(symbol) {
  const asset = useAssetQuery(symbol).currentData;
  return asset && `${formatAssetLabel(asset)} · ${asset.name}`;
}
