// A step is a function of { app, page, stack }.
export const openTab = (name) => (context) => context.app.openTab(name);
export const tapRadio = (name) => (context) => context.app.tapRadio(name);
export const fillField = (label, text) => (context) => context.app.fillField(label, text);

export function tapButtons(...names) {
  return async ({ app }) => {
    for (const name of names) await app.tapButton(name);
  };
}

/** `steps` lead from the previous visit to a view of `route` that shows `expectedText`. */
export function createVisit(route, expectedText, ...steps) {
  return { route, expectedText, steps };
}

/** Makes each of `visits` in order, and calls `onVisit(name)` once its content has loaded. */
export async function runVisits(context, visits, onVisit) {
  const { app } = context;
  for (const { route, expectedText, steps } of visits) {
    for (const runStep of steps) await runStep(context);
    await app.getText(expectedText).filter({ visible: true }).first().waitFor();
    await app.getControl('progressbar', 'Loading').first().waitFor({ state: 'hidden' });
    await onVisit(`${route}: ${expectedText}`);
  }
}
