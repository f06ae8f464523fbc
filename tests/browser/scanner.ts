/** No hand goes from a key to the scanner's trigger any sooner. */
const REACH_MS = 100;

/**
 * A scanner's keys and its Enter, which go wherever the focus is. They carry their time, as real keys do, so a busy
 * machine does not make them look typed. `meanwhile` runs after each, with the count of those that were handled.
 */
export async function scan(page, code, meanwhile = async (_count) => {}) {
  const port = await page.context().newCDPSession(page);
  const timestamp = (Date.now() + REACH_MS) / 1000;
  async function press(key) {
    for (const type of ['keyDown', 'keyUp'])
      await port.send('Input.dispatchKeyEvent', { ...key, type, timestamp });
  }
  for (const [at, key] of [...code].entries()) {
    await press({ key, text: key });
    await meanwhile(at + 1);
  }
  await press({ key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 });
  await port.detach();
}
