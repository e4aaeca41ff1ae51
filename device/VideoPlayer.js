import { useMemo, useState } from 'react';
import Video from 'react-native-video';

const MILLISECONDS_PER_SECOND = 1000;

export function VideoPlayer({
  url,
  label,
  startPositionSec,
  style,
  onProgress,
  onPause,
  onEnd,
  onError,
}) {
  // A changed source reloads the video, so later values of `startPositionSec` are ignored.
  const [startPositionMs] = useState(Math.round(startPositionSec * MILLISECONDS_PER_SECOND));
  const source = useMemo(
    () => ({ uri: url, startPosition: startPositionMs }),
    [url, startPositionMs],
  );

  function handlePlaybackStateChange({ isPlaying, isSeeking }) {
    if (!isPlaying && !isSeeking) onPause();
  }

  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      accessibilityLabel={label}
      style={style}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onPlaybackStateChanged={handlePlaybackStateChange}
      onEnd={() => onEnd()}
      onError={() => onError()}
    />
  );
}
