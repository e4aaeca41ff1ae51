import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme.js';

export const CENT_SIGN_PATH = 'M63 39.5A17 17 0 1 0 63 60.5M50 23V33M50 67V77';

export function Logo({ size = 30 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={50} cy={50} r={50} fill={colors.accentGraphic} />
      <Path
        d={CENT_SIGN_PATH}
        fill="none"
        stroke={colors.onAccentGraphic}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
