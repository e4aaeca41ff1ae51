import { NOT_ENOUGH_HISTORY } from '../../../domain/meter.js';
import { Explanation } from '../../components/Explanation.js';

export function NotEnoughHistory() {
  return (
    <Explanation
      icon="timer-sand"
      title={NOT_ENOUGH_HISTORY}
      text="The AI meter needs about a year of changing prices to rate an asset."
    />
  );
}
