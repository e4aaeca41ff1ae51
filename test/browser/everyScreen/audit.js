import AxeBuilder from '@axe-core/playwright';
import { MIN_TOUCH_SIZE } from '../../../src/theme/metrics.js';

const FAILING_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=switch]';

async function listAxeViolations(page) {
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// Runs in the page.
function listSmallControls(controls, minimumSize) {
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
    .map((control) => `small control: ${control.ariaLabel ?? control.textContent}`);
}

// Runs in the page. A name may end in an ellipsis, but a figure must show whole and on one line.
function listTextOverflows() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    const isScroller = getComputedStyle(element).overflowX === 'auto';
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  function isFigureIntact(textNode, match, boxRight) {
    const range = new Range();
    range.setStart(textNode, match.index);
    range.setEnd(textNode, match.index + match[0].length);
    const lines = range.getClientRects();
    return lines.length === 1 && lines[0].right <= boxRight + 1;
  }

  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const textBox = textNode.parentElement.closest(':not(span)');
    if (!textBox.checkVisibility({ visibilityProperty: true })) continue;

    const { left, right } = textBox.getBoundingClientRect();
    const maximumRight = Math.min(innerWidth, textBox.parentElement.getBoundingClientRect().right);
    if ((left < 0 || right > maximumRight + 1) && !isInHorizontalScroller(textBox)) {
      problems.push(`horizontal overflow: ${textNode.data}`);
    }
    for (const match of textNode.data.matchAll(/[+−]?(\$\d+|\d+(?=[,.%]))([,.]\d+)*%?/g)) {
      if (!isFigureIntact(textNode, match, right)) problems.push(`clipped figure: ${match[0]}`);
    }
  }
  return problems;
}

// Runs in the page. Contrast and sizes are wrong while a font loads or a modal fades in.
function waitForStableRendering() {
  const animations = document.getAnimations().map(({ finished }) => finished);
  return Promise.allSettled([document.fonts.ready, ...animations]).then(() => {});
}

/** Describes each accessibility or layout problem of what `page` shows. */
export async function listScreenProblems(page) {
  await page.evaluate(waitForStableRendering);
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return [
    ...(await listAxeViolations(page)),
    ...(await controls.evaluateAll(listSmallControls, MIN_TOUCH_SIZE)),
    ...(await page.evaluate(listTextOverflows)),
  ];
}
