// What every screen is held to: axe's WCAG AA rules, targets of 48, and text that fits.
import { readFile } from 'node:fs/promises';
import axe from 'axe-core';

/** Runs in the page. */
function layoutFaults() {
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  function isOffScreen(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
  }

  const controls = 'button, input, textarea, a, [role=button], [role=radio], [role=switch], [role=tab]';
  for (const control of [...document.querySelectorAll(controls)].filter(isShown)) {
    if (isOffScreen(control)) faults.push(`off the screen: ${control.ariaLabel ?? control.textContent}`);
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5)
      faults.push(`small target: ${control.ariaLabel ?? control.textContent}`);
  }

  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { data, parentElement } = texts.currentNode;
    if (!isShown(parentElement)) continue;
    if (isOffScreen(parentElement)) faults.push(`off the screen: ${data}`);
    for (const word of data.matchAll(/[^\s\-–/]+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, word.index);
      range.setEnd(texts.currentNode, word.index + word[0].length);
      const [first, ...rest] = range.getClientRects();
      if (rest.some(({ top }) => top > first.top + 2)) faults.push(`broken word: ${word[0]}`);
    }
  }
  return faults;
}

export async function faultsOn(page) {
  // Lets a sheet slide in.
  await page.waitForTimeout(300);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: ['iframe'] }, { runOnly: ['wcag2a', 'wcag2aa'] }),
  );
  const access = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  return [...access, ...new Set(await page.evaluate(layoutFaults))];
}

/** As a phone's font setting does: text grows, icons and the tab bar do not, and the app is told the scale. */
export async function enlargeText(page, scale) {
  if (scale === 1) return;
  await page.route('**/index-*.js', async (route) => {
    const script = await readFile(`dist${new URL(route.request().url()).pathname}`, 'utf8');
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1,', `fontScale:${scale},`),
    });
  });
  await page.addInitScript((zoom) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
      [dir=auto]:not([aria-hidden], [data-testid^=tab-] *, input, textarea) { zoom: ${zoom} }
      input, textarea { font-size: ${16 * zoom}px !important }`);
    document.adoptedStyleSheets = [sheet];
  }, scale);
}
