// A screen lock, not encryption. Its hash, wrong tries and wait live in the vault, never in the database or a backup.
// A memo says only whether there is a PIN, so that a shop without one never depends on the vault.
import { createQueue } from '../rules/queue';
import { checked } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import type { Memos, Vault } from '../types/platform';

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
  memos: Memos;
  sha256: (text: string) => Promise<string>;
  newId: () => string;
  now: () => number;
}

const ignore = () => null;

export function createPinLock({ vault, memos, sha256, newId, now }: Dependencies) {
  const inTurn = createQueue();
  /** Read once for each launch, so a vault that fails later locks nobody out, and wrong tries still count. */
  let known: SavedPin | null | undefined;

  const noted = async () => memos.get(KEY);

  async function note(state: 'set' | 'none'): Promise<void> {
    if ((await noted().catch(ignore)) !== state) memos.set(KEY, state);
  }

  async function read(): Promise<SavedPin | null> {
    const state = await noted().catch(ignore);
    if (state === 'none') return null;
    const saved = JSON.parse((await vault.get(KEY)) ?? 'null') as SavedPin | null;
    // One empty answer from the vault must not turn a PIN off for good.
    if (state !== 'set') await note(saved ? 'set' : 'none').catch(ignore);
    return saved;
  }

  async function keepTries(pin: SavedPin): Promise<void> {
    known = pin;
    await vault.set(KEY, JSON.stringify(pin)).catch(ignore);
  }

  async function load(): Promise<SavedPin | null> {
    if (known === undefined) known = await read();
    // A clock that was set back must not lengthen the wait.
    if (known && known.waitUntil > now() + WAIT_MS) await keepTries({ ...known, waitUntil: now() + WAIT_MS });
    return known;
  }

  async function check(pin: string): Promise<boolean> {
    const saved = await load();
    if (!saved) return true;
    if (now() < saved.waitUntil) return false;
    const right = (await sha256(saved.salt + pin)) === saved.hash;
    const wrongTries = right ? 0 : saved.wrongTries + 1;
    await keepTries({
      ...saved,
      wrongTries: wrongTries % MAX_TRIES,
      waitUntil: wrongTries === MAX_TRIES ? now() + WAIT_MS : 0,
    });
    return right;
  }

  async function set(pin: string): Promise<void> {
    const salt = newId();
    const saved = { salt, hash: await sha256(salt + checked(schemas.pin, pin)), wrongTries: 0, waitUntil: 0 };
    await vault.set(KEY, JSON.stringify(saved));
    // Deleting needs no free space, and without a memo the vault decides.
    await note('set').catch(() => memos.remove(KEY));
    known = saved;
  }

  /** Either step turns the PIN off, so it fails only if both do. */
  async function remove(): Promise<void> {
    await note('none').then(
      () => vault.remove(KEY).catch(ignore),
      () => vault.remove(KEY),
    );
    known = null;
  }

  async function isSet(): Promise<boolean> {
    known = undefined;
    return (await load()) !== null;
  }

  return {
    /** Reads afresh. Rejects if there may be a PIN and the vault cannot be read. */
    isSet: () => inTurn(isSet),
    /** Whole seconds until the next try is heard. */
    secondsToWait: () =>
      inTurn(async () => Math.max(0, Math.ceil((((await load())?.waitUntil ?? 0) - now()) / 1000))),
    check: (pin: string) => inTurn(() => check(pin)),
    set: (pin: string) => inTurn(() => set(pin)),
    remove: () => inTurn(remove),
  };
}
