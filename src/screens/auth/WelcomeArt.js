import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { CENT_SIGN_PATH } from '../../components/Logo.js';
import { useTheme } from '../../theme/theme.js';

const BASELINE_Y = 128;
const COIN_THICKNESS = 10;
const COIN_EDGE_PATH = `M-25 0v${COIN_THICKNESS}a25 8 0 0 0 50 0V0z`;
const SPARKLE_PATH = 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8z';
const STACKS = [
  { x: 34, coinCount: 2 },
  { x: 90, coinCount: 4 },
  { x: 146, coinCount: 7 },
];
const SPARKLE_TRANSFORMS = [
  'translate(40 84) scale(0.7)',
  'translate(92 54)',
  'translate(160 22) scale(1.3)',
  'translate(290 14) scale(0.7)',
];

function CoinStack({ x, coinCount }) {
  const { colors } = useTheme();
  return Array.from({ length: coinCount }, (_, index) => (
    <G
      key={index}
      transform={`translate(${x} ${BASELINE_Y - index * COIN_THICKNESS})`}
      stroke={colors.coinShade}
    >
      <Path d={COIN_EDGE_PATH} fill="url(#coinMetal)" />
      <Ellipse rx={25} ry={8} fill={colors.coinHighlight} />
    </G>
  ));
}

function UprightCoin() {
  const { colors } = useTheme();
  return (
    <G transform="translate(172 24) scale(1.2)">
      <Circle cx={55} cy={51} r={50} fill={colors.coinShade} />
      <Circle cx={50} cy={50} r={50} fill="url(#coinMetal)" />
      <G fill="none" strokeLinecap="round">
        <Circle
          cx={50}
          cy={50}
          r={42}
          stroke={colors.coinShade}
          strokeWidth={2}
          strokeDasharray="0.1 5.4"
        />
        <Path d={CENT_SIGN_PATH} stroke={colors.onAccentGraphic} strokeWidth={8} />
      </G>
    </G>
  );
}

export function WelcomeArt() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={150} viewBox="0 0 304 150" aria-hidden>
      <Defs>
        <LinearGradient id="coinMetal" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0.1" stopColor={colors.coinHighlight} />
          <Stop offset="0.7" stopColor={colors.accentGraphic} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={152} cy={141} rx={152} ry={9} fill={colors.hairline} />
      {STACKS.map((stack) => (
        <CoinStack key={stack.x} {...stack} />
      ))}
      <UprightCoin />
      {SPARKLE_TRANSFORMS.map((transform) => (
        <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={colors.accentGraphic} />
      ))}
    </Svg>
  );
}
