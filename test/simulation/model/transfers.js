import { getNewYorkYear } from '../../../domain/time.js';
import { getBalances } from './accounts.js';
import { sumCents } from './fixedPoint.js';
import { cancelOrder } from './orders.js';

// For investors under 50, in 2026 and later.
const IRA_LIMIT_CENTS = 7_500_00;

function getIraRoomCents(model, investor) {
  const contributions = investor.transfers.filter(
    ({ taxYear, status }) =>
      taxYear === getNewYorkYear(model.nowMs) && (status === 'pending' || status === 'completed'),
  );
  return IRA_LIMIT_CENTS - sumCents(contributions);
}

/** The code with which the server must refuse the transfer, or undefined. */
export function findTransferRefusal(model, { account, direction, amountCents }) {
  if (direction === 'deposit') {
    if (amountCents < 5_00) return 'below_minimum';
    const isOverLimit =
      account.type !== 'individual' && amountCents > getIraRoomCents(model, account.investor);
    return isOverLimit ? 'ira_limit_exceeded' : undefined;
  }
  const { debtCents, cashAvailableCents, withdrawableCents } = getBalances(account);
  if (debtCents > 0) return 'debt_outstanding';
  if (amountCents > cashAvailableCents) return 'insufficient_cash';
  return amountCents > withdrawableCents ? 'cash_unsettled' : undefined;
}

/** `terms` is { id, account, direction, amountCents, schedule? }. */
export function addTransfer(model, terms) {
  const { account, direction } = terms;
  const isContribution = direction === 'deposit' && account.type !== 'individual';
  const taxYear = isContribution ? getNewYorkYear(model.nowMs) : null;
  const transfer = { ...terms, taxYear, status: 'pending', mayHaveBeenSent: false };
  model.transfers.set(transfer.id, transfer);
  account.pendingTransfers.add(transfer);
  account.investor.transfers.push(transfer);
  transfer.schedule?.debits.push(transfer);
}

function pauseAfterTwoFailures(model, schedule) {
  const statuses = schedule.debits
    .map(({ status }) => status)
    .filter((status) => status === 'completed' || status === 'failed');
  if (!schedule.isActive || statuses.at(-1) !== 'failed' || statuses.at(-2) !== 'failed') return;
  schedule.isActive = false;
  model.countOutcome('schedule paused by two failures');
}

function setStatus(model, transfer, status) {
  transfer.status = status;
  transfer.account.pendingTransfers.delete(transfer);
  if (transfer.schedule && status === 'failed') pauseAfterTwoFailures(model, transfer.schedule);
}

function getSignedCents({ direction, amountCents }) {
  return direction === 'deposit' ? amountCents : -amountCents;
}

function collectOwedFee(model, { account, amountCents }) {
  const { cashAvailableCents } = getBalances(account);
  const feeCents = Math.min(account.feeOwedCents, amountCents, cashAvailableCents);
  account.feeOwedCents -= feeCents;
  account.netCents -= feeCents;
  if (feeCents > 0) model.countOutcome('owed fee collected');
}

function cancelWithdrawalsAndBuys(model, account) {
  for (const transfer of account.pendingTransfers) {
    if (transfer.direction === 'withdrawal' && !transfer.mayHaveBeenSent) {
      setStatus(model, transfer, 'cancelled');
    }
  }
  for (const order of account.openOrders) if (order.isBuy) cancelOrder(model, order);
  if (getBalances(account).debtCents > 0) model.countOutcome('deposit returned, leaving debt');
}

/** An outcome that repeats or contradicts the transfer's status changes nothing. */
export function applyTransferOutcome(model, { transferId, outcome }) {
  const transfer = model.transfers.get(transferId);
  const { account, direction, status } = transfer;
  if (status === 'pending') {
    setStatus(model, transfer, outcome === 'returned' ? 'failed' : outcome);
    if (outcome === 'completed') account.netCents += getSignedCents(transfer);
    if (outcome === 'completed' && direction === 'deposit') collectOwedFee(model, transfer);
    model.countOutcome(`${direction} ${transfer.status}`);
  } else if (status === 'completed' && outcome === 'returned') {
    setStatus(model, transfer, 'failed');
    account.netCents -= getSignedCents(transfer);
    if (direction === 'deposit') cancelWithdrawalsAndBuys(model, account);
    model.countOutcome(`${direction} returned`);
  }
}
