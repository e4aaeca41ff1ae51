import { ACCOUNT_LABELS } from '../../domain/accounts.js';
import { formatAssetLabel } from '../../domain/assets.js';
import { formatCents } from '../../domain/formatNumber.js';
import { requireEventAccount } from '../accounts/accounts.js';
import { changeCash, isReferencePosted } from '../cash/cash.js';
import { createNotice } from '../notices/createNotice.js';
import { requireEventAsset } from './splits.js';

export function handleDividendPaid(context, event) {
  const { amountCents, symbol } = event;
  const account = requireEventAccount(context, event);
  const reference = `dividend:${event.dividendId}`;
  if (isReferencePosted(context, account.id, reference)) return;

  const description = `Dividend from ${formatAssetLabel(requireEventAsset(context, event))}`;
  changeCash(context, account.id, {
    entry: { kind: 'dividend', amountCents, description, symbol, reference },
  });
  createNotice(context, {
    userId: account.userId,
    kind: 'account',
    title: description,
    body: `${formatCents(amountCents)} added to your ${ACCOUNT_LABELS[account.type]} account.`,
    symbol,
  });
}
