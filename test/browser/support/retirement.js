/** Opens the Retirement tab as an investor whose Roth IRA has had `contributedCents` paid in. */
export async function openWithRothIra(stack, app, contributedCents = 0) {
  const investor = await stack.createInvestor();
  const { id: iraId } = await investor.api.post('/accounts', { type: 'roth_ira' });
  await stack.sandbox.post('/sync');
  if (contributedCents > 0) {
    const deposit = { accountId: iraId, direction: 'deposit', amountCents: contributedCents };
    const transfer = await investor.api.post('/transfers', deposit);
    await stack.sandbox.post(`/transfers/${transfer.id}/complete`);
  }
  await app.openAs(investor);
  await app.openTab('Retirement');
  return { ...investor, iraId };
}
