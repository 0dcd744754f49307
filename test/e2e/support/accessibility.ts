import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page: enlarges all text by half, lists what a box then cuts off, and undoes it. */
function findTextCutAt150() {
  const holders = [...document.querySelectorAll('body *')].filter(
    (element) =>
      element instanceof HTMLElement &&
      element.checkVisibility() &&
      !element.closest('.leaflet-container') &&
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim()),
  );
  const before = holders.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, css: element.style.cssText, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of before) {
    element.style.fontSize = `${1.5 * parseFloat(fontSize)}px`;
    element.style.lineHeight = `${1.5 * parseFloat(lineHeight)}px`;
  }

  const isCut = (element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    // A space at the end of a wrapped line hangs over the edge by up to this much.
    const slack = 0.35 * parseFloat(element.style.fontSize);
    return [
      ['overflowX', 'right'],
      ['overflowY', 'bottom'],
    ].some(([axis, edge]) => {
      for (let box = element; box; box = box.parentElement) {
        const overflow = getComputedStyle(box)[axis];
        if (overflow === 'auto' || overflow === 'scroll') return false;
        if (overflow !== 'visible' && text[edge] > box.getBoundingClientRect()[edge] + slack)
          return true;
      }
      return false;
    });
  };
  const cut = holders.filter(isCut).map((element) => element.textContent);
  for (const { element, css } of before) element.style.cssText = css;
  return cut;
}

/** The screen has no serious axe finding, light or dark, and loses no text at 150 %. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'], iframes: false })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`));
    expect(serious).toEqual([]);
  }
  expect(await page.evaluate(findTextCutAt150), 'text cut off at 150 %').toEqual([]);
}
