import { Badge } from '../../../src/components/Badge.js';

const STATUS_BADGES = {
  running: { label: 'Posting', tone: 'warning' },
  waiting: { label: 'Waiting', tone: 'warning' },
  completed: { label: 'Posted', tone: 'success' },
};

export function RunStatusBadge({ run }) {
  return run ? <Badge {...STATUS_BADGES[run.status]} /> : <Badge label="Not posted" />;
}
