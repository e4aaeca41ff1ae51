import { formatDuration } from '../../../domain/lessons.js';
import { IconCircle } from '../../components/Icon.js';
import { Card } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';

const COMPLETED_ICON = { name: 'check', color: 'gain', background: 'gainTint' };
const PLAY_ICON = { name: 'play', color: 'accent', background: 'accentTint' };

function describeProgress({ durationSec, progress: { completed, positionSec, playedSec } }) {
  if (completed) return 'Completed';
  if (positionSec > 0 && positionSec < durationSec) {
    return `Resume at ${formatDuration(positionSec)}`;
  }
  return playedSec > 0 ? 'Partly watched' : 'Not started';
}

export function LessonCard({ lesson, onPress }) {
  const { title, summary, durationSec, progress } = lesson;
  const status = `${formatDuration(durationSec)} · ${describeProgress(lesson)}`;
  return (
    <Touchable aria-label={`${title}, ${status}`} onPress={onPress}>
      <Card gap={6}>
        <ListRow
          leading={<IconCircle size={40} {...(progress.completed ? COMPLETED_ICON : PLAY_ICON)} />}
          title={title}
          subtitle={status}
        />
        {Boolean(summary) && <Text color="secondary">{summary}</Text>}
        {progress.playedSec > 0 && !progress.completed && (
          <ProgressBar
            label="Watched"
            color="accentGraphic"
            fraction={progress.playedSec / durationSec}
          />
        )}
      </Card>
    </Touchable>
  );
}
