import { useCallback, useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { advancePlayback, isPlayedStep } from '../../../domain/playback.js';
import { SECOND_MS } from '../../../domain/time.js';
import { useSaveLessonProgressMutation } from '../../store/api/lessonsApi.js';
import { recordUserActivity } from '../../store/sessionThunks.js';

const SAVE_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Tracks what is played, and saves it every few seconds and on unmount. Each save carries every
 * range since mount, so the next one makes up for one that failed.
 */
export function useLessonPlayback(lessonId, startPositionSec) {
  const dispatch = useDispatch();
  const [saveProgress, { error: saveError }] = useSaveLessonProgressMutation();
  const playback = useRef({ positionSec: startPositionSec, playedRanges: [] });
  const hasUnsentChanges = useRef(false);

  const savePlayback = useCallback(() => {
    hasUnsentChanges.current = false;
    saveProgress({ lessonId, ...playback.current });
  }, [saveProgress, lessonId]);

  // A save extends the session, so a paused player must send none.
  const saveIfChanged = useCallback(() => {
    if (hasUnsentChanges.current) savePlayback();
  }, [savePlayback]);

  useEffect(() => {
    const initialPlayback = playback.current;
    const timer = setInterval(saveIfChanged, SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      if (playback.current !== initialPlayback) savePlayback();
    };
  }, [saveIfChanged, savePlayback]);

  function recordPosition(positionSec) {
    const previousPositionSec = playback.current.positionSec;
    if (positionSec === previousPositionSec) return;
    playback.current = advancePlayback(playback.current, positionSec);
    hasUnsentChanges.current = true;
    if (isPlayedStep(previousPositionSec, positionSec)) dispatch(recordUserActivity());
  }

  return { recordPosition, savePlayback, saveIfChanged, saveError };
}
