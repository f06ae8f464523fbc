// A screen lock, not encryption. Everything about it lives in the vault, never in the database or a backup.
import { createQueue } from '../rules/queue';
import { checked } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import type { Vault } from '../types/platform';

const KEY = 'pin';
const MAX_TRIES = 5;
const WAIT_MS = 30_000;

interface SavedPin {
  salt: string;
  hash: string;
  wrongTries: number;
  waitUntil: number;
}

interface Dependencies {
  vault: Vault;
  sha256: (text: string) => Promise<string>;
  newId: () => string;
  now: () => number;
}

export function createPinLock({ vault, sha256, newId, now }: Dependencies) {
  const inTurn = createQueue();
  const store = (pin: SavedPin) => vault.set(KEY, JSON.stringify(pin));

  async function load(): Promise<SavedPin | null> {
    const saved = JSON.parse((await vault.get(KEY)) ?? 'null') as SavedPin | null;
    if (!saved || saved.waitUntil <= now() + WAIT_MS) return saved;
    // The clock was set back, which must not lengthen the wait.
    const shortened = { ...saved, waitUntil: now() + WAIT_MS };
    await store(shortened);
    return shortened;
  }

  async function check(pin: string): Promise<boolean> {
    const saved = await load();
    if (!saved) return true;
    if (now() < saved.waitUntil) return false;
    const right = (await sha256(saved.salt + pin)) === saved.hash;
    const wrongTries = right ? 0 : saved.wrongTries + 1;
    await store({
      ...saved,
      wrongTries: wrongTries % MAX_TRIES,
      waitUntil: wrongTries === MAX_TRIES ? now() + WAIT_MS : 0,
    });
    return right;
  }

  async function set(pin: string): Promise<void> {
    const salt = newId();
    await store({ salt, hash: await sha256(salt + checked(schemas.pin, pin)), wrongTries: 0, waitUntil: 0 });
  }

  return {
    isSet: () => inTurn(async () => (await load()) !== null),
    /** Whole seconds until the next try is heard. */
    secondsToWait: () =>
      inTurn(async () => Math.max(0, Math.ceil((((await load())?.waitUntil ?? 0) - now()) / 1000))),
    check: (pin: string) => inTurn(() => check(pin)),
    set: (pin: string) => inTurn(() => set(pin)),
    remove: () => inTurn(() => vault.remove(KEY)),
  };
}
