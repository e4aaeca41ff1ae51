import { InvalidEventError } from './errors.js';
import { EVENT_SCHEMAS } from './schemas.js';

/**
 * Inside a write, validates a partner event and passes it to its feature's handler.
 * `isStaffOverride` tells the handler to book what it would otherwise set aside.
 */
export function applyEvent(context, event, { isStaffOverride = false } = {}) {
  const handleEvent = context.partnerEventHandlers.get(event.type);
  if (!handleEvent) {
    throw new InvalidEventError(
      'unknown_type',
      `Event type ${JSON.stringify(event.type)} is unknown`,
    );
  }
  const result = EVENT_SCHEMAS[event.type].safeParse(event);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new InvalidEventError('malformed', `Field ${path.join('.')} is invalid: ${message}`);
  }
  handleEvent(context, result.data, { isStaffOverride });
}
