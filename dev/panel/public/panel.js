import { fillTextFields, getElement, renderList, setText, showStatus } from './dom.js';

const REFRESH_INTERVAL_MS = 1000;
const LIVE_MODE_TEXT = 'Orders fill by themselves, or when you say so here.';
const MANUAL_MODE_TEXT = 'The clock and prices stand still, and nothing fills until you say so.';

let pendingActionCount = 0;

async function requestJson(path, options) {
  const response = await fetch(path, options).catch(() => {
    throw new Error("Can't reach the sandbox. Check that npm run dev is running.");
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.error.message);
  return body;
}

function postJson(path, body = {}) {
  const headers = { 'Content-Type': 'application/json' };
  return requestJson(path, { method: 'POST', headers, body: JSON.stringify(body) });
}

/** Runs `action`, and shows the text that it resolves to or its error. */
async function runAction(action) {
  pendingActionCount += 1;
  try {
    showStatus(await action());
  } catch (error) {
    showStatus(error.message, { isError: true });
  }
  pendingActionCount -= 1;
  await refreshPanel();
}

/** `action` takes the fields that are filled in and the value of the pressed button. */
function handleSubmit(form, action) {
  form.onsubmit = async (event) => {
    event.preventDefault();
    const fields = Object.fromEntries([...new FormData(form)].filter(([, text]) => text.trim()));
    event.submitter.disabled = true;
    await runAction(async () => {
      const statusText = await action(fields, event.submitter.value);
      form.reset();
      return statusText;
    });
    event.submitter.disabled = false;
  };
}

function updateLogin(form, { role, email, password }) {
  form.querySelector('a').hidden = role !== 'staff';
  // Signing in hands the session to the page around this one.
  form.querySelector('button').hidden = role === 'staff' || parent === window;
  handleSubmit(form, async () => {
    const { token, user } = await postJson('/api/auth/login', { email, password });
    parent.postMessage({ type: 'sandbox-sign-in', token, user }, location.origin);
    return `Signed in as ${email}.`;
  });
}

function updateClockMove(form, { now }) {
  handleSubmit(form, async () => {
    showStatus('Moving the clock…');
    await postJson('/sandbox/clock', { now });
    return 'Moved the clock.';
  });
}

function updateAssetOption(option, { symbol, label }) {
  if (option.value !== symbol) Object.assign(option, { value: symbol, textContent: label });
}

function updateOrder(form, { id, defaultPrice }) {
  form.elements.price.placeholder = defaultPrice;
  handleSubmit(form, async (fields, action) => {
    const isFill = action === 'fill';
    const body = isFill
      ? { price: defaultPrice, ...fields }
      : { reason: 'The exchange refused it.' };
    await postJson(`/sandbox/orders/${id}/${action}`, body);
    return isFill ? 'Sent the fill.' : 'Rejected the order.';
  });
}

function updateTransfer(form, { id }) {
  handleSubmit(form, async (_fields, action) => {
    await postJson(`/sandbox/transfers/${id}/${action}`);
    return action === 'complete' ? 'Completed the transfer.' : 'Failed the transfer.';
  });
}

const getValueProperty = (control) => (control.type === 'checkbox' ? 'checked' : 'value');

function renderBehaviour(behaviour) {
  for (const control of getElement('behaviour').elements) {
    const property = getValueProperty(control);
    if (control[property] !== behaviour[control.name]) control[property] = behaviour[control.name];
  }
}

function renderPanel(state) {
  setText(getElement('mode'), state.isManual ? MANUAL_MODE_TEXT : LIVE_MODE_TEXT);
  setText(getElement('password'), state.logins[0].password);
  setText(getElement('time'), state.clock.label);
  setText(getElement('market-state'), state.clock.isMarketOpen ? 'Market open' : 'Market closed');
  fillTextFields(getElement('magic-inputs'), state.magicInputs);
  renderList('logins', state.logins, ({ email }) => email, updateLogin);
  renderList('clock-moves', state.clock.moves, (_move, index) => index, updateClockMove);
  renderList('symbol', state.assets, ({ symbol }) => symbol, updateAssetOption);
  renderList('orders', state.orders, ({ id }) => id, updateOrder);
  renderList('transfers', state.transfers, ({ id }) => id, updateTransfer);
  renderList('mails', state.mails, (_mail, index) => index);
  const asset = state.assets.find(({ symbol }) => symbol === getElement('symbol').value);
  getElement('quote-form').elements.price.placeholder = `Now ${asset.price}`;
  if (pendingActionCount === 0) renderBehaviour(state.behaviour);
}

async function refreshPanel() {
  try {
    renderPanel(await requestJson('/sandbox/state'));
  } catch (error) {
    showStatus(error.message, { isError: true });
  }
}

handleSubmit(getElement('quote-form'), async ({ price }) => {
  const quote = await postJson('/sandbox/quotes', { symbol: getElement('symbol').value, price });
  return `${quote.symbol} is now $${quote.price}.`;
});

handleSubmit(getElement('split-form'), async ({ ratio }) => {
  const quote = await postJson('/sandbox/splits', { symbol: getElement('symbol').value, ratio });
  return `${quote.symbol} has split, and is now $${quote.price}.`;
});

getElement('symbol').onchange = refreshPanel;
getElement('behaviour').onchange = ({ target }) =>
  runAction(async () => {
    await postJson('/sandbox/behaviour', { [target.name]: target[getValueProperty(target)] });
    return "Changed the partner's behaviour.";
  });

refreshPanel();
setInterval(() => document.hidden || refreshPanel(), REFRESH_INTERVAL_MS);
