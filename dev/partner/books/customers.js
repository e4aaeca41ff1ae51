import { requireRecord } from '../errors.js';
import { MAGIC_INPUTS, matchesMagicInput } from '../magicInputs.js';
import { emitEvent } from './events.js';

const REJECTION_REASON =
  "We couldn't match your name and date of birth to your Social Security number.";

/** Stores an identity decision. Nothing else about the customer is kept. */
export function recordDecision({ db }, customerId, status) {
  const decision = db.get(
    `INSERT INTO customers VALUES (:customerId, :status, :reason, 1)
     ON CONFLICT DO UPDATE SET status = :status, reason = :reason, revision = revision + 1
     RETURNING status, reason, revision`,
    { customerId, status, reason: status === 'rejected' ? REJECTION_REASON : null },
  );
  return { brokerCustomerId: `customer-${customerId}`, ...decision };
}

function getIdentityStatus({ behaviour }, ssn) {
  if (matchesMagicInput(ssn, MAGIC_INPUTS.rejectedSsn)) return 'rejected';
  if (matchesMagicInput(ssn, MAGIC_INPUTS.pendingSsn)) return 'pending';
  return behaviour.kyc;
}

export function submitCustomer(state, customerId, { ssn }) {
  return recordDecision(state, customerId, getIdentityStatus(state, ssn));
}

export function reviewCustomer(state, customerId) {
  requireRecord(
    state.db.get('SELECT 1 FROM customers WHERE id = ?', customerId),
    `customer ${customerId}`,
  );
  return recordDecision(state, customerId, state.behaviour.kyc);
}

export function decidePendingCustomers(state, status) {
  for (const { id } of state.db.all("SELECT id FROM customers WHERE status = 'pending'")) {
    const { brokerCustomerId, ...decision } = recordDecision(state, id, status);
    emitEvent(state, { type: 'customer.updated', customerId: id, ...decision });
  }
}
