// Tells a keyboard scanner from a person: it types eight or more characters a few milliseconds apart, then Enter.

/** One change of a field's text, at a time in milliseconds. */
export interface TextEdit {
  from: string;
  to: string;
  at: number;
}

const SHORTEST_CODE = 8;
const KEY_GAP_MS = 50;
/** A busy phone can hold a scanner's next key back this long. Nobody types and then scans any sooner. */
export const STALL_MS = 300;
/** No thumb keeps this pace up for eight keys. */
const MEAN_GAP_MS = 80;
const EDITS_KEPT = 128;

/** The edits that may still turn out to be a scan. Start with none, and again after each Enter. */
export function withEdit(edits: readonly TextEdit[], edit: TextEdit): TextEdit[] {
  const last = edits.at(-1);
  if (!last) return [edit];
  const gap = edit.at - last.at;
  const amidDigits = isDigits(inserted(last.from, last.to) + inserted(last.to, edit.to));
  return gap <= (amidDigits ? STALL_MS : KEY_GAP_MS) ? [...edits.slice(1 - EDITS_KEPT), edit] : [edit];
}

/** The keys at the end of one field's edits that came at a scanner's pace. */
function burstIn(edits: readonly TextEdit[]) {
  const last = edits.at(-1);
  if (!last) return null;
  for (const [index, first] of edits.entries()) {
    // The first key may have replaced a selection, and the caret need not be at the end.
    const kept = first.to.length - Math.max(inserted(first.from, first.to).length, 1);
    const afterCaret = Math.min(kept, ...edits.slice(index).map(({ to }) => sharedEnd(first.from, to)));
    const keys = last.to.slice(kept - afterCaret, last.to.length - afterCaret);
    const quick = last.at - first.at <= (keys.length - 1) * MEAN_GAP_MS;
    // Some scanners hand over the whole code at once, but so does a paste or a keyboard's suggestion.
    const atOnce = first === last && keys.length > 1;
    if (quick && (!atOnce || isDigits(keys))) return { keys, first, last, atOnce };
  }
  return null;
}

/**
 * The code that an Enter at this time ends. Null if a person typed. Each run is one field's, in the order of the focus,
 * and `parts` are those that got some of the code, with the text that they held before it.
 */
export function scanIn<Run extends { edits: readonly TextEdit[] }>(runs: readonly Run[], enterAt: number) {
  const parts: (Run & { before: string })[] = [];
  let code = '';
  let nextAt = enterAt;
  for (const run of [...runs].reverse()) {
    const burst = burstIn(run.edits);
    // An end that could pass for a number looks further back for its start.
    const reach = code.length < SHORTEST_CODE ? STALL_MS : KEY_GAP_MS;
    if (!burst || nextAt - burst.last.at > reach || (burst.atOnce && code !== '')) break;
    parts.push({ ...run, before: burst.first.from });
    code = burst.keys + code;
    nextAt = burst.first.at;
    if (burst.atOnce || burst.first !== run.edits[0]) break;
  }
  return code.length >= SHORTEST_CODE ? { code, parts } : null;
}

export const couldBeBarcode = (text: string): boolean =>
  text.split(/\D/).some((digits) => digits.length >= SHORTEST_CODE);

const isDigits = (text: string) => /^\d+$/.test(text);

function sharedEnd(one: string, other: string): number {
  let count = 0;
  while (count < one.length && one.at(-1 - count) === other.at(-1 - count)) count += 1;
  return count;
}

/** What an edit put between the parts that it left alone. */
function inserted(from: string, to: string): string {
  let start = 0;
  while (start < from.length && from[start] === to[start]) start += 1;
  return to.slice(start, to.length - sharedEnd(from.slice(start), to.slice(start)));
}
