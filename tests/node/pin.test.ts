import { createHash, randomUUID } from 'node:crypto';
import { createPinLock } from '@/src/service/pin';
import { memoryMemos } from './support/memos';

async function lockedPhone() {
  const secrets = new Map<string, string>();
  const memos = memoryMemos();
  const clock = { now: 1_800_000_000_000 };
  const launch = () =>
    createPinLock({
      vault: {
        get: async (key) => secrets.get(key) ?? null,
        set: async (key, value) => void secrets.set(key, value),
        remove: async (key) => void secrets.delete(key),
      },
      memos,
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
      newId: randomUUID,
      now: () => clock.now,
    });
  await launch().set('2580');
  const miss = async (times: number) => {
    const lock = launch();
    await Promise.all(Array.from({ length: times }, () => lock.check('0000')));
  };
  return { launch, clock, miss, secrets, memos };
}

test.each(['123', '1234567', '12a4', ''])('"%s" is not a PIN', async (pin) => {
  const { launch } = await lockedPhone();
  await expect(launch().set(pin)).rejects.toThrow('badPin');
  expect(await launch().check('2580')).toBe(true);
});

test('five wrong tries wait 30 seconds, across a restart too', async () => {
  const { launch, clock, miss } = await lockedPhone();
  await miss(5);
  expect(await launch().secondsToWait()).toBe(30);
  clock.now += 29_999;
  expect(await launch().check('2580')).toBe(false);
  clock.now += 1;
  expect(await launch().check('2580')).toBe(true);
});

test('the right PIN starts the count again', async () => {
  const { launch, miss } = await lockedPhone();
  await miss(4);
  await launch().check('2580');
  await miss(4);
  expect(await launch().secondsToWait()).toBe(0);
});

test('setting the clock back does not lengthen the wait', async () => {
  const { launch, clock, miss } = await lockedPhone();
  await miss(5);
  clock.now -= 86_400_000;
  expect(await launch().secondsToWait()).toBe(30);
  clock.now += 30_000;
  expect(await launch().check('2580')).toBe(true);
});

test('a PIN whose memo is missing still locks, as after an upgrade', async () => {
  const { launch, memos } = await lockedPhone();
  memos.remove('pin');
  expect(await launch().isSet()).toBe(true);
  expect(await launch().check('0000')).toBe(false);
});

test('one empty answer from the vault does not turn the PIN off for good', async () => {
  const { launch, secrets } = await lockedPhone();
  const saved = secrets.get('pin');
  secrets.clear();
  expect(await launch().isSet()).toBe(false);
  secrets.set('pin', saved);
  expect(await launch().isSet()).toBe(true);
});

test('a PIN set while its memo cannot be written still locks', async () => {
  const { launch, memos } = await lockedPhone();
  await launch().remove();
  memos.set = () => {
    throw new Error('No space left on device');
  };
  await launch().set('1397');
  expect(await launch().isSet()).toBe(true);
});
