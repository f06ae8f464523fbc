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
export const MEAN_GAP_MS = 80;
const EDITS_KEPT = 128;

/** The edits that may still turn out to be a scan. Start with none, and again after each Enter. */
export function withEdit<Edit extends TextEdit>(edits: readonly Edit[], edit: Edit): Edit[] {
  const last = edits.at(-1);
  if (!last) return [edit];
  const gap = edit.at - last.at;
  const amidDigits = isDigits(inserted(last.from, last.to) + inserted(last.to, edit.to));
  return gap <= (amidDigits ? STALL_MS : KEY_GAP_MS) ? [...edits.slice(1 - EDITS_KEPT), edit] : [edit];
}

/** The keys at the end of one field's edits that came at a scanner's pace. */
function burstIn<Edit extends TextEdit>(edits: readonly Edit[]) {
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
 * The code that an Enter at this time ends, and its first edit in each field that got some of it. Null if a person
 * typed. Each run is one field's, in the order of the focus.
 */
export function scanIn<Edit extends TextEdit>(runs: readonly Edit[][], enterAt: number) {
  const starts: Edit[] = [];
  let code = '';
  let stalled = false;
  for (const run of [...runs].reverse()) {
    const burst = burstIn(run);
    if (!burst) break;
    const gap = (starts.at(-1)?.at ?? enterAt) - burst.last.at;
    // An end that could pass for a number looks further back for its start. A hand pauses at every field.
    const reach = code.length >= SHORTEST_CODE ? KEY_GAP_MS : stalled ? MEAN_GAP_MS : STALL_MS;
    if (gap > reach || (burst.atOnce && code !== '')) break;
    stalled ||= code !== '' && gap > MEAN_GAP_MS;
    starts.push(burst.first);
    code = burst.keys + code;
    if (burst.atOnce || burst.first !== run[0]) break;
  }
  return code.length >= SHORTEST_CODE ? { code, starts } : null;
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
