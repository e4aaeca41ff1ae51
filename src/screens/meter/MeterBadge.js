import { METER_LABELS } from '../../../domain/meter.js';
import { Badge } from '../../components/Badge.js';
import { LABEL_TONES } from './meterFormat.js';

/** `label` is undefined while loading, and null for an asset with too little history. */
export function MeterBadge({ label }) {
  if (label === undefined) return null;
  if (label === null) return <Badge label="Unrated" />;
  return <Badge label={METER_LABELS[label]} tone={LABEL_TONES[label]} />;
}
