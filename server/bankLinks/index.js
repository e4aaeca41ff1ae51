import { bankLinkRequestSchema } from '../../domain/bankLinks.js';
import { requireApprovedIdentity } from '../auth/sessionGuard.js';
import { getNowIso } from '../clock.js';
import { requireFound } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { listUserBankLinks, publishBankLink, serializeBankLink } from './bankLinkQueries.js';
import { handleBankLinkUpdated, linkBank } from './linkBank.js';

/** The row stays, because transfers refer to it. Pending transfers still finish. */
function removeBankLink(context, userId, bankLinkId) {
  const bankLink = context.db.get(
    `UPDATE bank_links SET removedAt = coalesce(removedAt, :now)
     WHERE id = :bankLinkId AND userId = :userId RETURNING *`,
    { bankLinkId, userId, now: getNowIso(context) },
  );
  requireFound(bankLink, 'bank account');
  context.events.emit('bankLinkRemoved', bankLink);
  publishBankLink(context, bankLink);
}

export function registerBankLinks(context, { investor: router }) {
  router.get('/bank-links', ({ session }, response) => {
    const items = listUserBankLinks(context, session.userId).map(serializeBankLink);
    response.json({ items, next: null });
  });

  router.post('/bank-links', requireApprovedIdentity, async ({ session, body }, response) => {
    const bankAccount = parseInput(bankLinkRequestSchema, body);
    const bankLink = await linkBank(context, session.userId, bankAccount);
    response.status(201).json(serializeBankLink(bankLink));
  });

  router.delete('/bank-links/:id', async ({ session, params }, response) => {
    await context.db.write(() => removeBankLink(context, session.userId, params.id));
    response.status(204).end();
  });

  context.partnerEventHandlers.set('bank_link.updated', handleBankLinkUpdated);
}
