import { View } from 'react-native';

/** The browser's Gradient service. */
export function CssGradient({ colors, start, end, style }) {
  const angleRadians = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angleRadians}rad, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage }]} />;
}
