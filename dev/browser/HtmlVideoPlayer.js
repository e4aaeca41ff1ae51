import { useRef } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

/** The browser's stand-in for the VideoPlayer service. */
export function HtmlVideoPlayer({
  url,
  label,
  startPositionSec,
  style,
  onProgress,
  onPause,
  onEnd,
  onError,
}) {
  const reportedPositionSec = useRef(startPositionSec);

  function reportPosition(positionSec) {
    reportedPositionSec.current = positionSec;
    onProgress(positionSec);
  }

  // At a high playback rate, timeupdate events are seconds apart, which the app would take for
  // seeks. The seconds in between were played, so each is reported.
  function handleTimeUpdate({ currentTarget: video }) {
    if (video.seeking) return;
    while (video.currentTime - reportedPositionSec.current > 1) {
      reportPosition(reportedPositionSec.current + 1);
    }
    reportPosition(video.currentTime);
  }

  function seekToStartPosition({ currentTarget: video }) {
    video.currentTime = startPositionSec;
  }

  return (
    <View style={style}>
      <video
        src={url}
        aria-label={label}
        autoPlay
        controls
        playsInline
        style={VIDEO_STYLE}
        onLoadedMetadata={seekToStartPosition}
        onSeeking={({ currentTarget: video }) => reportPosition(video.currentTime)}
        onTimeUpdate={handleTimeUpdate}
        onPause={() => onPause()}
        onEnded={() => onEnd()}
        onError={() => onError()}
      />
    </View>
  );
}
