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
  const scan = scanIn([edits], at + 5);
  return scan && { before: scan.starts[0].from, code: scan.code };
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

/** Each run of [keys, ms before the first, ms before each other] goes into an empty field of its own. */
function typeAcross(...fields) {
  let at = 0;
  const runs = fields.map(([keys, pause, gap = 5]) => {
    let [edits, text] = [[], ''];
    for (const key of keys) {
      at += text === '' ? pause : gap;
      edits = withEdit(edits, { from: text, to: (text += key), at });
    }
    return edits;
  });
  const scan = scanIn(runs, at + 5);
  return scan && [scan.code, scan.starts.length];
}

test.each([
  ['anywhere in it', ['8690000000018', 2], ['8', 0], ['690000000018', 5]],
  ['twice', ['8690000000018', 3], ['869000', 0], ['0', 5], ['000018', 5]],
  ['slowly, just before its end', ['8690000000018', 2], ['86900000000', 0], ['18', 250]],
  ['just before it', ['8690000000018', 1], ['12', 0], ['8690000000018', 200]],
])('a scan is whole when the focus moves %s', (_when, scan, ...fields) => {
  expect(typeAcross(...fields)).toEqual(scan);
});

test.each([
  ['typed', ['1250', 0, 110], ['9900', 200, 110]],
  ['pasted', [['1250'], 0], [['9900'], 20]],
  ['typed in a row of cells', ...[...'23312201'].map((digit) => [digit, 130])],
  ['typed in quick pairs', ...['12', '10', '24', '12'].map((pair) => [pair, 130, 65])],
  ['a pause apart', ['1250', 0], ['9900', 400]],
])('numbers that are %s are no scan', (_how, ...fields) => {
  expect(typeAcross(...fields)).toBeNull();
});
