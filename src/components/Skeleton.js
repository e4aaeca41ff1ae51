import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../services/services.js';
import { RADII } from '../theme/metrics.js';
import { createThemedStyles, useTheme } from '../theme/theme.js';
import { Column, Row } from './Layout.js';

const HIGHLIGHT_WIDTH = 72;
const SWEEP_DURATION_MS = 1200;
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 0 };
const LOADING_PROPS = { accessible: true, role: 'progressbar', 'aria-label': 'Loading' };

export function Skeleton({ width = '100%', height = 16, radius = 6 }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { Gradient } = useServices();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
  }, [progress]);

  const sweepStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * (measuredWidth + HIGHLIGHT_WIDTH) - HIGHLIGHT_WIDTH },
    ],
  }));

  return (
    <View
      style={[styles.block, { width, height, borderRadius: radius }]}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View style={[styles.highlight, sweepStyle]}>
        <Gradient
          colors={colors.shimmer}
          start={GRADIENT_START}
          end={GRADIENT_END}
          style={styles.highlight}
        />
      </Animated.View>
    </View>
  );
}

export function SkeletonRows({ rowCount = 4 }) {
  const styles = useStyles();
  return (
    <Column {...LOADING_PROPS}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={10} style={styles.row}>
          <Skeleton width={36} height={36} radius={18} />
          <Column fill gap={6}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={11} />
          </Column>
          <Skeleton width={64} />
        </Row>
      ))}
    </Column>
  );
}

/** Stands in for DetailRows. */
export function SkeletonDetails({ rowCount = 4 }) {
  const styles = useStyles();
  return (
    <Column gap={8} {...LOADING_PROPS}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} spread style={styles.detailRow}>
          <Skeleton width="40%" height={14} />
          <Skeleton width={72} height={14} />
        </Row>
      ))}
    </Column>
  );
}

export function SkeletonCard({ height }) {
  return (
    <View {...LOADING_PROPS}>
      <Skeleton height={height} radius={RADII.card} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { overflow: 'hidden', backgroundColor: colors.field },
  highlight: { width: HIGHLIGHT_WIDTH, height: '100%' },
  row: { height: 60 },
}));
