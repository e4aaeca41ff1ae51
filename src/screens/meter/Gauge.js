import { arc } from 'd3-shape';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { LABEL_THRESHOLD, MAX_SCORE } from '../../../domain/meter.js';
import { useTheme } from '../../theme/theme.js';

const RADIUS = 62;
const BAND_WIDTH = 11;
const HUB_RADIUS = 5;
const NEEDLE_LENGTH = 43;
const SWEEP_ANIMATION = { duration: 900, easing: Easing.out(Easing.cubic) };
const SVG_PROPS = {
  width: 2 * RADIUS,
  height: 2 * RADIUS,
  viewBox: `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`,
};

/** The angle of `score` in radians, clockwise from straight up. */
const getAngle = (score) => (score / MAX_SCORE) * (Math.PI / 2);

const BANDS = [
  { color: 'lossGraphic', from: -MAX_SCORE, to: -LABEL_THRESHOLD },
  { color: 'neutralGraphic', from: -LABEL_THRESHOLD, to: LABEL_THRESHOLD },
  { color: 'gainGraphic', from: LABEL_THRESHOLD, to: MAX_SCORE },
].map(({ color, from, to }) => ({
  color,
  path: arc()({
    innerRadius: RADIUS - BAND_WIDTH,
    outerRadius: RADIUS,
    startAngle: getAngle(from),
    endAngle: getAngle(to),
    padAngle: 0.03,
  }),
}));

/** A decoration: the score beside it is what screen readers announce. */
export function Gauge({ score }) {
  const { colors } = useTheme();
  const angle = useSharedValue(0);

  useEffect(() => {
    angle.set(withTiming(getAngle(score), SWEEP_ANIMATION));
  }, [angle, score]);

  const needleStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}rad` }] }));

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.layer}>
        <Svg {...SVG_PROPS}>
          {BANDS.map(({ color, path }) => (
            <Path key={color} d={path} fill={colors[color]} />
          ))}
        </Svg>
      </View>
      <Animated.View testID="gauge-needle" style={[styles.layer, needleStyle]}>
        <Svg {...SVG_PROPS}>
          <Line y2={-NEEDLE_LENGTH} stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
          <Circle r={HUB_RADIUS} fill={colors.text} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: 2 * RADIUS, height: RADIUS + HUB_RADIUS + 1, overflow: 'hidden' },
  layer: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS },
});
