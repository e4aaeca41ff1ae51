import { formatCents } from '../../domain/formatNumber.js';
import { changeCash, collectOwedFee } from '../cash/cash.js';
import { getNowIso } from '../clock.js';
import { createNotice } from '../notices/createNotice.js';
import { requestCancel } from '../orders/cancelOrder.js';
import { listOpenOrders } from '../orders/orderQueries.js';
import { InvalidEventError } from '../partner/errors.js';
import { deleteUnsentCommand, enqueueCommand } from '../partner/outbox.js';
import { getPendingChange } from './createTransfer.js';
import {
  findTransfer,
  getTransferBank,
  listPendingTransfers,
  publishTransfer,
} from './transferQueries.js';

function buildLedgerEntry(context, transfer) {
  const { last4 } = getTransferBank(context, transfer);
  const isDeposit = transfer.direction === 'deposit';
  return {
    kind: 'transfer',
    transferId: transfer.id,
    amountCents: isDeposit ? transfer.amountCents : -transfer.amountCents,
    description: isDeposit ? `Deposit from ••${last4}` : `Withdrawal to ••${last4}`,
  };
}

function saveStatus(context, transfer, status, failureReason = null) {
  const completedAt = status === 'completed' ? getNowIso(context) : transfer.completedAt;
  const updatedTransfer = { ...transfer, status, failureReason, completedAt };
  context.db.run(
    `UPDATE transfers SET status = :status, failureReason = :failureReason, completedAt = :completedAt
     WHERE id = :id`,
    updatedTransfer,
  );
  publishTransfer(context, transfer);
  context.events.emit('transferEnded', updatedTransfer);
}

function createTransferNotice(context, transfer, outcomeText, body) {
  const title = `Your ${formatCents(transfer.amountCents)} ${transfer.direction} ${outcomeText}`;
  createNotice(context, { userId: transfer.userId, kind: 'transfer', title, body });
}

function completeTransfer(context, transfer) {
  const account = changeCash(context, transfer.accountId, {
    entry: buildLedgerEntry(context, transfer),
    ...getPendingChange(transfer.direction, -transfer.amountCents),
  });
  if (transfer.direction === 'deposit') collectOwedFee(context, account, transfer);
  saveStatus(context, transfer, 'completed');
}

/** Ends a pending transfer without moving cash. `status` is 'failed' or 'cancelled'. */
function abortTransfer(context, transfer, status, reason) {
  changeCash(
    context,
    transfer.accountId,
    getPendingChange(transfer.direction, -transfer.amountCents),
  );
  const outcomeText = status === 'failed' ? 'failed' : 'was cancelled';
  createTransferNotice(context, transfer, outcomeText, `No money moved. ${reason ?? ''}`.trim());
  saveStatus(context, transfer, status, reason);
}

function cancelWithdrawalsAndBuys(context, account) {
  const pendingTransfers = listPendingTransfers(context, account.id);
  for (const transfer of pendingTransfers.filter(({ direction }) => direction === 'withdrawal')) {
    if (deleteUnsentCommand(context, transfer.id, 'transfer.create')) {
      abortTransfer(context, transfer, 'cancelled', null);
    } else {
      enqueueCommand(context, transfer.id, { type: 'transfer.cancel', transferId: transfer.id });
    }
  }
  for (const order of listOpenOrders(context, account).filter(({ side }) => side === 'buy')) {
    requestCancel(context, order, 'deposit_returned');
  }
}

/** Reverses a completed transfer. What a returned deposit cannot take back becomes debt. */
function returnTransfer(context, transfer, reason) {
  const entry = buildLedgerEntry(context, transfer);
  const account = changeCash(context, transfer.accountId, {
    entry: {
      ...entry,
      amountCents: -entry.amountCents,
      description: `${entry.description} returned by the bank`,
    },
    allowDebt: true,
  });
  const isDeposit = transfer.direction === 'deposit';
  const effect = isDeposit
    ? 'We took it back from your cash, and are cancelling any open buys and withdrawals. See Cash for anything you still owe.'
    : 'The money is back in your account.';
  createTransferNotice(context, transfer, 'was returned', `${effect} ${reason ?? ''}`.trim());
  saveStatus(context, transfer, 'failed', reason);
  if (isDeposit) cancelWithdrawalsAndBuys(context, account);
}

export function handleTransferEnded(context, { transferId, outcome, reason }) {
  const transfer = findTransfer(context, transferId);
  if (!transfer)
    throw new InvalidEventError('unknown_transfer', `Transfer ${transferId} is unknown`);
  const reportedStatus = outcome === 'returned' ? 'failed' : outcome;

  // A failed transfer stays failed: a return can overtake the completion that it undoes.
  if (transfer.status === reportedStatus || transfer.status === 'failed') return;
  if (transfer.status === 'pending' && reportedStatus === 'completed') {
    completeTransfer(context, transfer);
  } else if (transfer.status === 'pending') {
    abortTransfer(context, transfer, reportedStatus, reason);
  } else if (transfer.status === 'completed' && reportedStatus === 'failed') {
    returnTransfer(context, transfer, reason);
  } else {
    const message = `Transfer is ${transfer.status} and cannot become ${outcome}`;
    throw new InvalidEventError('transfer_ended', message);
  }
}
