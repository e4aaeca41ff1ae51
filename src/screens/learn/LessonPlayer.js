import { useState } from 'react';
import { resolveVideoUrl } from '../../../domain/lessons.js';
import { Banner } from '../../components/Banner.js';
import { useServices } from '../../services/services.js';
import { RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { useLessonPlayback } from './useLessonPlayback.js';

function getStartPositionSec({ progress, durationSec }) {
  return progress.positionSec < durationSec ? progress.positionSec : 0;
}

export function LessonPlayer({ lesson, onError }) {
  const styles = useStyles();
  const { VideoPlayer, apiUrl } = useServices();
  const [startPositionSec] = useState(getStartPositionSec(lesson));
  const playback = useLessonPlayback(lesson.id, startPositionSec);

  function handleEnd() {
    playback.recordPosition(lesson.durationSec);
    playback.saveIfChanged();
  }

  return (
    <>
      <VideoPlayer
        url={resolveVideoUrl(lesson.videoUrl, apiUrl)}
        label={lesson.title}
        startPositionSec={startPositionSec}
        style={styles.player}
        onProgress={playback.recordPosition}
        onPause={playback.saveIfChanged}
        onEnd={handleEnd}
        onError={onError}
      />
      {playback.saveError && (
        <Banner
          tone="error"
          title="Your progress isn't saved yet"
          message={playback.saveError.message}
          actions={[{ label: 'Try again', onPress: playback.savePlayback }]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
}));
