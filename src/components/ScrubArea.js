import { useRef } from 'react';
import { View } from 'react-native';

// Less than the 8 points of vertical travel at which Android's scroll view takes over a touch.
const HORIZONTAL_DRAG_THRESHOLD = 5;

/**
 * Calls `onScrub` with a finger's x offset while it is down, and then with null. A vertical drag
 * is left to the surrounding scroll view. A horizontal drag passes to the outer View, which blocks
 * scrolling until the finger lifts. `children` must not be touch targets.
 */
export function ScrubArea({ isEnabled, onScrub, ...viewProps }) {
  const touchStartRef = useRef(null);

  // During a move, Android gives locationX relative to whichever view is under the finger.
  function reportPosition({ nativeEvent }) {
    const { pageX, locationX } = touchStartRef.current;
    onScrub(locationX + nativeEvent.pageX - pageX);
  }

  function startScrub(event) {
    const { pageX, pageY, locationX } = event.nativeEvent;
    touchStartRef.current = { pageX, pageY, locationX };
    reportPosition(event);
  }

  function isHorizontalDrag({ nativeEvent }) {
    if (!touchStartRef.current) return false;
    const distanceX = Math.abs(nativeEvent.pageX - touchStartRef.current.pageX);
    const distanceY = Math.abs(nativeEvent.pageY - touchStartRef.current.pageY);
    return distanceX > Math.max(distanceY, HORIZONTAL_DRAG_THRESHOLD);
  }

  const trackingProps = {
    onResponderMove: reportPosition,
    onResponderRelease: () => onScrub(null),
    onResponderTerminate: () => onScrub(null),
  };

  return (
    <View
      onMoveShouldSetResponder={isHorizontalDrag}
      // Returning true stops native scroll views from intercepting the touch.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      {...trackingProps}
    >
      <View
        onStartShouldSetResponder={() => isEnabled}
        onResponderGrant={startScrub}
        {...trackingProps}
        {...viewProps}
      />
    </View>
  );
}
