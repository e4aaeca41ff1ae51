import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { Text } from '../../components/Text.js';
import { useTheme } from '../../theme/theme.js';

export const SAVED_COLOR = 'gainGraphic';
export const PROJECTED_COLOR = 'accentGraphic';

const SIZE = 176;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 11;
const OUTER_RADIUS = CENTER - STROKE_WIDTH / 2;
const INNER_RADIUS = OUTER_RADIUS - STROKE_WIDTH - 4;
const SWEEP_DURATION_MS = 800;
const MAX_SHOWN_PCT = 999;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function Arc({ radius, fraction, color }) {
  const { colors } = useTheme();
  const circumference = 2 * Math.PI * radius;
  const sweptFraction = useSharedValue(0);

  useEffect(() => {
    sweptFraction.set(withTiming(Math.min(1, fraction), { duration: SWEEP_DURATION_MS }));
  }, [sweptFraction, fraction]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - sweptFraction.get()),
  }));

  const circle = { cx: CENTER, cy: CENTER, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <>
      <Circle {...circle} stroke={colors.hairline} />
      {fraction > 0 && (
        <AnimatedCircle
          {...circle}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      )}
    </>
  );
}

/** Two rings against the same target: projected outside, saved inside. */
export function GoalRing({ savedCents, projectedCents, targetCents }) {
  // Rounded down, so that a goal that falls short never reads 100%.
  const projectedPct = Math.floor((100 * projectedCents) / targetCents);
  const percentText = projectedPct > MAX_SHOWN_PCT ? `${MAX_SHOWN_PCT}%+` : `${projectedPct}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Projected to reach ${percentText} of your goal`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <Arc
            radius={OUTER_RADIUS}
            fraction={projectedCents / targetCents}
            color={PROJECTED_COLOR}
          />
          <Arc radius={INNER_RADIUS} fraction={savedCents / targetCents} color={SAVED_COLOR} />
        </G>
      </Svg>
      <Text variant="headline" maxFontSizeMultiplier={1.2} numeric>
        {percentText}
      </Text>
      <Text variant="caption" color="secondary">
        projected
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
