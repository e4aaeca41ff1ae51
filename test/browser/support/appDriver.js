/** The steps and locators that browser tests share. They use only what a user can see or hear. */
export function createAppDriver(page, stack) {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = (name) => getControl('button', name);
  const tapButton = (name) => getButton(name).click();
  const tapRadio = (name) => getControl('radio', name).click();
  const openTab = (name) => getControl('tab', name).click();
  const fillField = (label, text) => getControl('textbox', label).fill(text);

  async function selectOption(fieldLabel, optionLabel) {
    await tapButton(new RegExp(`^${fieldLabel}: `));
    await page
      .getByRole('dialog')
      .getByRole('radio', { name: new RegExp(`^${optionLabel}`) })
      .click();
  }

  return {
    getControl,
    getButton,
    tapButton,
    tapRadio,
    openTab,
    fillField,
    selectOption,

    /** Text on the screen in front. Covered screens stay in the page, hidden from screen readers. */
    getText: (text) => page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')),

    /** A DetailRow, whether or not it can be tapped. */
    getRow: (label, value) =>
      getControl('group', `${label}: ${value}`).or(getButton(`${label}: ${value}`)),

    /** Opens the app with `investor` already signed in. */
    async openAs(investor) {
      const session = {
        token: investor.token,
        user: await investor.api.get('/me'),
        lastActivityMs: Date.now(),
      };
      await page.addInitScript((sessionJson) => {
        // Only on the first load, so that a reload finds whatever the app itself has stored.
        if (localStorage.length === 0) localStorage.setItem('secure:session', sessionJson);
      }, JSON.stringify(session));
      await page.goto(stack.baseUrl);
    },

    /** Opens the best match for `searchText` from Discover. */
    async openAsset(searchText, assetName) {
      await openTab('Discover');
      await fillField('Search by name or symbol', searchText);
      await page.getByRole('button', { name: assetName }).click();
    },
  };
}
