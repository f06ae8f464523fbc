import { setTimeout as sleep } from 'node:timers/promises';

/**
 * A scanner's keys and its Enter, which go wherever the focus is. They carry their time, as real keys do, so a busy
 * machine does not make them look typed. `heldUpMs` is how long each then waits for the app.
 */
export async function scan(page, code, { heldUpMs = 0 } = {}) {
  const port = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  const keys = [...code].map((key) => ({ key, text: key }));
  for (const key of [...keys, { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 }]) {
    await port.send('Input.dispatchKeyEvent', { ...key, type: 'keyDown', timestamp });
    await port.send('Input.dispatchKeyEvent', { ...key, type: 'keyUp', timestamp });
    await sleep(heldUpMs);
  }
  await port.detach();
}
