import { setImmediate } from 'node:timers/promises';
import { getNewYorkDate } from '../../domain/time.js';
import { serializeAccount } from './accounts.js';

function listNewlySettledAccounts({ db }, userId, { previousDate, today }) {
  return db.all(
    `SELECT * FROM accounts WHERE userId = ? AND EXISTS
       (SELECT 1 FROM fills WHERE accountId = accounts.id AND settlesOn > ? AND settlesOn <= ?)`,
    userId,
    previousDate,
    today,
  );
}

/** Sales settle at midnight without a write, so this job tells connected apps. */
export function createSettlementPublisher(context) {
  const { clock, sockets } = context;
  let previousDate = getNewYorkDate(clock.now());

  return async function publishSettlements({ signal }) {
    const today = getNewYorkDate(clock.now());
    if (today === previousDate) return;
    for (const userId of sockets.listConnectedUserIds()) {
      if (signal.aborted) return;
      for (const account of listNewlySettledAccounts(context, userId, { previousDate, today })) {
        sockets.sendToUser(userId, 'account', serializeAccount(context, account));
      }
      await setImmediate();
    }
    previousDate = today;
  };
}
