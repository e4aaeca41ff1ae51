/** Opens the form for INTC from the Dashboard, and types a level of $50. */
export async function fillPriceAlert(app) {
  await app.tapButton('Alerts');
  await app.tapButton('New alert');
  await app.fillField('Search by name or symbol', 'intel');
  await app.tapButton(/^INTC Intel/);
  await app.fillField('Price in dollars', '$50');
}

export function listShownNoticeTitles(page) {
  return page.evaluate(() => window.localPush.shownNotices.map(({ title }) => title));
}

/** Grants the permission from the inbox, and returns to the Dashboard. */
export async function allowNotifications(app) {
  await app.tapButton(/^Inbox/);
  await app.tapButton('Turn on notifications');
  await app.tapButton('Allow');
  await app.tapButton('Back');
}
