import fc from 'fast-check';
import { errorTrace } from '@/src/rules/errorTrace';
import { Refusal } from '@/src/rules/refusal';
import { createErrorLog } from '@/src/service/errorLog';
import { memoryMemos } from './support/memos';

const HERMES_FRAMES = `
    at saveSale (address at index.android.bundle:1:48213)
    at apply (native)
    at anonymous (address at /var/containers/Bundle/Application/0A1B/Tezgah.app/main.jsbundle:1:977)`;
const KEPT_FRAMES = '\n  at saveSale 1:48213\n  at anonymous 1:977';

const thrown = (message, fields = {}) => ({
  name: 'Error',
  message,
  stack: `Error: ${message}${HERMES_FRAMES}`,
  ...fields,
});
const logOn = (memos) => createErrorLog(memos, () => 'Monday');

test('an error keeps its kind, a known cause and its place, and no path', () => {
  const error = thrown('UNIQUE constraint failed: "Örnek Kafe"', { code: 'ERR_INTERNAL_SQLITE_ERROR' });
  expect(errorTrace(error)).toBe(`Error, ERR_INTERNAL_SQLITE_ERROR, UNIQUE constraint failed${KEPT_FRAMES}`);
});

test('nothing of a message is kept, even one that reads like a stack', () => {
  const line = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('    at Kafe (index.bundle:1:125000)'));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(errorTrace(thrown(lines.join('\n')))).toBe(`Error${KEPT_FRAMES}`);
    }),
    { seed: 12 },
  );
});

test.each([
  ['Örnek Kafe', 'Thrown string'],
  [125000, 'Thrown number'],
  [undefined, 'Thrown undefined'],
  [{ name: 'Süt', code: '8690000000017' }, 'Thrown object'],
])('a thrown %j is kept by its type alone', (value, trace) => {
  expect(errorTrace(value)).toBe(trace);
});

test('of the refusals, only damage is logged', () => {
  const log = logOn(memoryMemos());
  log.add('saveProduct', new Refusal('codeTaken', 'Süt'));
  expect(log.text()).toBe('');
  log.add('report', new Refusal('damagedDatabase', 'Süt'));
  expect(log.text().split('\n')[1]).toBe('report: Error, damagedDatabase');
});

test('the last twenty outlast a restart, and a repeated one is kept once', () => {
  const memos = memoryMemos();
  for (let count = 1; count <= 25; count += 1) logOn(memos).add(`step${count}`, 1);
  for (let count = 1; count <= 25; count += 1) logOn(memos).add('loop', 1);
  const names = logOn(memos)
    .text()
    .match(/\w+(?=: Thrown)/g);
  expect([names.length, names[0], names[1], names.at(-1)]).toEqual([20, 'loop', 'step25', 'step7']);
});

test('an error that cannot be written can still be shared', () => {
  const full = () => {
    throw new Error('No space left on device');
  };
  const log = logOn({ get: full, set: full });
  log.add('saveSale', thrown('database or disk is full'));
  expect(log.text()).toBe(`Monday\nsaveSale: Error, database or disk is full${KEPT_FRAMES}`);
});
