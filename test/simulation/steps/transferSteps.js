import assert from 'node:assert/strict';
import { getBalances } from '../model/accounts.js';
import { formatPrice } from '../model/fixedPoint.js';
import { addTransfer, findTransferRefusal } from '../model/transfers.js';
import { checkOrderReply, pickAmount } from './orderSteps.js';
import { submitRequest } from './submissions.js';

async function requestTransfer(round, terms) {
  const { account, direction, amountCents } = terms;
  const reply = await submitRequest(round, account, '/transfers', { direction, amountCents });
  assert.equal(reply.refusalCode, findTransferRefusal(round.model, terms));
  if (reply.record) addTransfer(round.model, { ...terms, id: reply.record.id });
  else round.countOutcome(`${direction} refused: ${reply.refusalCode}`);
  return reply;
}

export function requestDeposit(round) {
  const account = round.random.pickItem(round.model.accounts);
  const maxCents = round.random.pickBoolean(10) ? 5_02 : account.investor.maxDepositCents;
  const amountCents = round.random.pickInteger(4_99, maxCents);
  return requestTransfer(round, { account, direction: 'deposit', amountCents });
}

export function requestWithdrawal(round) {
  const account = round.random.pickItem(round.model.accounts);
  const { withdrawableCents } = getBalances(account);
  const amountCents = Number(pickAmount(round.random, BigInt(withdrawableCents)));
  return requestTransfer(round, { account, direction: 'withdrawal', amountCents });
}

/** Both requests share one commit, and each needs more than half of the available cash. */
export async function raceWithdrawalAndBuy(round) {
  const { random, model } = round;
  const account = random.pickItem(model.accounts);
  const { cashAvailableCents, withdrawableCents } = getBalances(account);
  const amountCents = Math.floor(cashAvailableCents / 2) + 1;
  if (amountCents < 5_00 || amountCents > withdrawableCents) return false;

  const asset = model.assets.find(({ isToken }) => isToken);
  const limitPrice = formatPrice(asset.price - (asset.price % asset.tickSize));
  const body = { symbol: asset.symbol, side: 'buy', type: 'limit', limitPrice, amountCents };
  const withdraw = () => requestTransfer(round, { account, direction: 'withdrawal', amountCents });
  async function buy() {
    const reply = await submitRequest(round, account, '/orders', body);
    checkOrderReply(round, { account, asset, body }, reply);
    return reply;
  }

  const requests = random.pickBoolean(50) ? [withdraw(), buy()] : [buy(), withdraw()];
  const acceptedReplies = (await Promise.all(requests)).filter(({ record }) => record);
  assert.equal(acceptedReplies.length, 1, 'Exactly one of a racing withdrawal and buy must win');
}

function pickTransferId({ random, link }, outcome) {
  const entries = [...link.transferOutcomes].filter((entry) => entry[1] === outcome);
  return random.pickItem(entries)?.[0];
}

export function endPendingTransfer(round) {
  const transferId = pickTransferId(round, 'pending');
  if (!transferId) return false;
  const { completeTransfer, failTransfer } = round.partner.controls;
  const failurePercent = round.model.transfers.get(transferId).schedule ? 40 : 12;
  if (round.random.pickBoolean(failurePercent)) failTransfer({ transferId });
  else completeTransfer({ transferId });
  round.link.collectEvents();
}

export function returnCompletedTransfer(round) {
  const transferId = pickTransferId(round, 'completed');
  if (!transferId) return false;
  round.partner.controls.failTransfer({ transferId });
  round.link.collectEvents();
}
