import fc from 'fast-check';
import { scanIn, withEdit } from '@/src/rules/scanBurst';

/** Types runs of [keys, ms before each] into a field, where [ and ] mark the selection, and presses Enter. */
function typeInto(field, ...runs) {
  let [head, , tail] = field.split(/[[\]]/);
  let from = field.replace(/[[\]]/g, '');
  let [edits, at] = [[], 0];
  for (const [keys, gap] of runs) {
    for (const key of keys) {
      head += key;
      at += gap;
      edits = withEdit(edits, { from, to: head + tail, at });
      from = head + tail;
    }
  }
  return scanIn(edits, at + 5);
}

const scanOf = (code, pause = 1000) => [
  [code[0], pause],
  [code.slice(1), 5],
];

test('a scan is recognised wherever the caret or the selection is', () => {
  const digits = (minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom(...'018'), minLength, maxLength });
  fc.assert(
    fc.property(digits(0, 2), digits(0, 2), digits(0, 2), digits(8, 13), (head, selected, tail, code) => {
      expect(typeInto(`${head}[${selected}]${tail}`, ...scanOf(code))).toEqual({
        before: head + selected + tail,
        code,
      });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['bre', 120],
  ['3*', 120],
  ['2 ', 120],
  ['12', 400],
])('“%s” typed %i ms before a scan is not part of it', (before, pause) => {
  expect(typeInto('[]', [before, 120], ...scanOf('86900017', pause))).toEqual({ before, code: '86900017' });
});

test.each([
  ['has letters', 'ELB-0042-M', scanOf('ELB-0042-M')],
  [
    'is held up by a slow render',
    '86900017',
    [
      ['86', 250],
      ['900017', 1],
    ],
  ],
  ['comes over a slow radio', '86900017', [['86900017', 60]]],
  ['arrives in one piece', '86900017', [[['86900017'], 0]]],
])('a code that %s is a scan', (_how, code, runs) => {
  expect(typeInto('[]', ...runs)).toEqual({ before: '', code });
});

test.each([
  ['a quick typist', ['12500000', 110]],
  ['seven quick keys', ['1250000', 5]],
  ['a pasted amount', [['12500.50'], 0]],
  ['a suggested word', [['çikolata'], 0]],
])('%s is no scan', (_who, run) => {
  expect(typeInto('[]', run)).toBeNull();
});
