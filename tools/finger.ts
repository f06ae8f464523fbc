// The app ignores a touch that follows another at the same point too soon, and Playwright is quicker than any hand.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '@/src/rules/doubleTap';

interface Touches {
  count: number;
  x: number;
  y: number;
}

const NOTE_TOUCHES = `
  if (!window.touches) {
    window.touches = { count: 0 };
    addEventListener('pointerup', ({ x, y }) => (window.touches = { count: touches.count + 1, x, y }), true);
    // Playwright's clock would give an event the time at which it is handled, in place of the time that it carries.
    const carried = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
    for (const type of ['pointerdown', 'keydown', 'input'])
      addEventListener(type, () => Object.defineProperty(Event.prototype, 'timeStamp', carried), true);
  }`;
const SPARE_MS = 20;
const SPARE_REACH = 8;
const TOUCH_GAP_MS = 200;

const liftedAt = new WeakMap<Page, number>();
const touchesOn = (page: Page) => page.evaluate<Touches>('window.touches');
const timeLeft = (page: Page) =>
  (liftedAt.get(page) ?? -Infinity) + DOUBLE_TAP_MS + SPARE_MS - performance.now();

async function middleOf(target: Locator, timeout?: number) {
  await target.scrollIntoViewIfNeeded({ timeout });
  const box = await target.boundingBox({ timeout });
  if (!box) throw new Error(`${target} is not on the screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function landsElsewhere(target: Locator, timeout: number) {
  const [next, last] = await Promise.all([middleOf(target, timeout), touchesOn(target.page())]);
  return Math.hypot(next.x - last.x, next.y - last.y) > DOUBLE_TAP_REACH + SPARE_REACH;
}

/** Waits only if the touch could be taken for the second half of a double tap. */
async function deliberately(target: Locator, touch: () => Promise<void>, atMiddle = true) {
  const page = target.page();
  const left = timeLeft(page);
  const clear = left <= 0 || (atMiddle && (await landsElsewhere(target, left).catch(() => false)));
  if (!clear) await sleep(Math.max(timeLeft(page), 0));
  await touch();
  liftedAt.set(page, performance.now());
}

let slowed = false;

/** Makes every locator's `click` and `tap` in this process as deliberate as a finger. */
export async function clickLikeAFinger(page: Page): Promise<void> {
  await page.context().addInitScript(NOTE_TOUCHES);
  await page.evaluate(NOTE_TOUCHES);
  if (slowed) return;
  slowed = true;
  const everyLocator: Locator = Object.getPrototypeOf(page.locator('body'));
  for (const name of ['click', 'tap'] as const) {
    const touch = everyLocator[name];
    everyLocator[name] = function (this: Locator, options?: Parameters<Locator['tap']>[0]) {
      return deliberately(this, () => touch.call(this, options), !options?.position);
    };
  }
}

/** Real touches 200 ms apart at the target's middle. They carry their times, so a busy machine does not part them. */
export async function doubleTap(target: Locator, times = 2): Promise<void> {
  const page = target.page();
  const screen = await page.context().newCDPSession(page);
  await target.hover();
  await deliberately(target, async () => {
    const point = await middleOf(target);
    const start = Date.now();
    for (let at = start; at < start + times * TOUCH_GAP_MS; at += TOUCH_GAP_MS) {
      await sleep(Math.max(at - Date.now(), 0));
      const timestamp = at / 1000;
      await Promise.all([
        screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp }),
        screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp }),
      ]);
    }
    // The last touch becomes a click, and what that does is drawn.
    await page.evaluate('new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))');
  });
  await screen.detach();
}

/** How many times the steps touch the screen. */
export async function countTaps(page: Page, steps: () => Promise<unknown>): Promise<number> {
  const before = await touchesOn(page);
  await steps();
  return (await touchesOn(page)).count - before.count;
}
