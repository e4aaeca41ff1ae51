const STATUS_DURATION_MS = 4000;
let statusTimer;

export const getElement = (id) => document.getElementById(id);

/** Leaves an unchanged text alone, so that a refresh does not clear the user's selection. */
export function setText(element, text) {
  if (element.textContent !== text) element.textContent = text;
}

/** Fills each descendant that has `data-text="field"` with that field of `values`. */
export function fillTextFields(element, values) {
  for (const field of element.querySelectorAll('[data-text]'))
    setText(field, values[field.dataset.text]);
}

/**
 * Shows `items` in the element `listId`, each as a copy of the template `<listId>-item`.
 * An item keeps its element between calls, so typed text and focus survive a refresh.
 */
export function renderList(listId, items, getKey, updateElement) {
  const list = getElement(listId);
  const keys = items.map((item, index) => String(getKey(item, index)));
  const elementsByKey = new Map(
    [...list.children].map((element) => [element.dataset.key, element]),
  );
  for (const [key, element] of elementsByKey) {
    if (!keys.includes(key)) element.remove();
  }
  for (const [index, item] of items.entries()) {
    const element =
      elementsByKey.get(keys[index]) ??
      getElement(`${listId}-item`).content.firstElementChild.cloneNode(true);
    element.dataset.key = keys[index];
    fillTextFields(element, item);
    updateElement?.(element, item);
    if (list.children[index] !== element) list.insertBefore(element, list.children[index] ?? null);
  }
}

export function showStatus(text, { isError = false } = {}) {
  const status = getElement('status');
  setText(status, text);
  status.classList.toggle('error', isError);
  clearTimeout(statusTimer);
  statusTimer = setTimeout(() => setText(status, ''), STATUS_DURATION_MS);
}
