import { StyleSheet, View } from 'react-native';
import { getTicker, getTickerTag } from '../../domain/assets.js';
import { useTheme } from '../theme/theme.js';
import { Badge } from './Badge.js';
import { Text } from './Text.js';

export function AssetAvatar({ symbol }) {
  const { avatars } = useTheme().colors;
  const characterSum = [...symbol].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: avatars[characterSum % avatars.length] }]}
    >
      <Text variant="caption" weight="bold" allowFontScaling={false}>
        {getTicker(symbol).slice(0, 2)}
      </Text>
    </View>
  );
}

/** "Coin" or "ETF" beside a ticker that could be either, and nothing for other assets. */
export function TickerTag({ asset }) {
  const tag = getTickerTag(asset);
  return tag ? <Badge label={tag} /> : null;
}

/** The ListRow props that name `asset`. */
export function getAssetRowProps(asset) {
  return {
    leading: <AssetAvatar symbol={asset.symbol} />,
    title: getTicker(asset.symbol),
    titleBadge: <TickerTag asset={asset} />,
  };
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
