import { area, line } from 'd3-shape';
import { memo, useId, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../theme/theme.js';
import { ScrubArea } from './ScrubArea.js';

const VERTICAL_PADDING = 8;
const DOT_SIZE = 10;

function createScales(series, width, height) {
  const values = series.flatMap((eachSeries) => eachSeries.values);
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  const lastIndex = series[0].values.length - 1;
  const getFraction = (value) => (span === 0 ? 0.5 : (value - minimum) / span);
  return {
    lastIndex,
    getX: (index) => (index / lastIndex) * width,
    getY: (value) => VERTICAL_PADDING + (1 - getFraction(value)) * (height - 2 * VERTICAL_PADDING),
  };
}

const SeriesPaths = memo(function SeriesPaths({
  values,
  color,
  isFilled,
  isDashed,
  scales,
  height,
}) {
  const gradientId = useId();
  const strokeColor = useTheme().colors[color];
  const getX = (_value, index) => scales.getX(index);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={strokeColor} stopOpacity={0.26} />
          <Stop offset="1" stopColor={strokeColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {isFilled && (
        <Path d={area(getX, height, scales.getY).digits(1)(values)} fill={`url(#${gradientId})`} />
      )}
      <Path
        d={line(getX, scales.getY).digits(1)(values)}
        fill="none"
        stroke={strokeColor}
        strokeWidth={isDashed ? 1.5 : 2}
        strokeDasharray={isDashed ? '4 3' : undefined}
        strokeLinejoin="round"
      />
    </>
  );
});

function ScrubMarker({ series, scales, index }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.scrubLine, { left: scales.getX(index) }]}>
      {series.map(({ values, color }) => (
        <View
          key={color}
          style={[styles.dot, { top: scales.getY(values[index]), backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

/**
 * Draws `series` of equal length, each { values, color, isFilled?, isDashed? } with two values or
 * more. Memoize `series`. While a finger is down, `onScrub` gets its index, and then null.
 */
export function LineChart({ label, series, height = 150, scrubIndex = null, onScrub }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scales = useMemo(() => createScales(series, width, height), [series, width, height]);

  function getNearestIndex(offsetX) {
    const fraction = Math.min(1, Math.max(0, offsetX / width));
    return Math.round(fraction * scales.lastIndex);
  }

  function measureWidth({ nativeEvent: { layout } }) {
    // A hidden screen measures 0, and keeping the last width avoids a blank frame on return.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <ScrubArea
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={measureWidth}
      isEnabled={Boolean(onScrub)}
      onScrub={(offsetX) => onScrub(offsetX === null ? null : getNearestIndex(offsetX))}
    >
      {width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {series.map((eachSeries) => (
              <SeriesPaths key={eachSeries.color} {...eachSeries} scales={scales} height={height} />
            ))}
          </Svg>
          {scrubIndex !== null && (
            <ScrubMarker
              series={series}
              scales={scales}
              index={Math.min(scrubIndex, scales.lastIndex)}
            />
          )}
        </View>
      )}
    </ScrubArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Touches must land on the outer view, because locationX is relative to the touched element.
  drawing: { position: 'absolute', pointerEvents: 'none' },
  scrubLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.neutralGraphic,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
  },
}));
