// Reads a backup a value at a time, however it is indented, within the limits on size and nesting. Only the ends
// of values are looked for here. JSON.parse does the rest, many times faster than a parser in JavaScript would.
import { LIMITS } from '../../rules/limits';
import { ensure } from '../../rules/refusal';
import type { ByteSource } from '../../types/platform';
import type { Watch } from '../../types/safety';
import { ensureValid, invalidBackup } from './format';

const FIRST_CHUNK_BYTES = 4096;
const CHUNK_BYTES = 256 * 1024;

const STRING = String.raw`"[^"\\]*(?:\\.[^"\\]*)*"`;
const SPACES = /[ \t\r\n]*/y;
const PLAIN_VALUE = new RegExp(String.raw`${STRING}|[^"\s,\]}]*(?=[\s,\]}])`, 'y');
const UP_TO_BRACKET = new RegExp(String.raw`[^"[\]{}]*(?:${STRING}[^"[\]{}]*)*`, 'y');

/** Gives a backup's text piece by piece, and then null. */
export type Feed = () => Promise<string | null>;

function parsing<Result>(step: () => Result): Result {
  try {
    return step();
  } catch (error) {
    throw invalidBackup(error);
  }
}

export function fileFeed(source: ByteSource, { progress, signal }: Watch = {}): Feed {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let offset = 0;
  return async () => {
    signal?.throwIfAborted();
    // After the first bytes, so that a huge video is called what it is: not a backup.
    ensure(offset === 0 || source.size <= LIMITS.backupBytes, 'backupTooBig');
    progress?.(offset, source.size);
    const length = Math.min(offset === 0 ? FIRST_CHUNK_BYTES : CHUNK_BYTES, source.size - offset);
    const bytes = length > 0 ? await source.read(offset, length) : null;
    if (!bytes?.length) return null;
    offset += bytes.length;
    return parsing(() => decoder.decode(bytes, { stream: true }));
  };
}

/** Where a match that starts at `from` ends, or null. */
function endOfMatch(pattern: RegExp, text: string, from: number): number | null {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex : null;
}

/** Null if the text stops before the value does. */
function endOfValue(text: string, start: number): number | null {
  if (text[start] !== '{' && text[start] !== '[') return endOfMatch(PLAIN_VALUE, text, start);
  for (let depth = 1, at = start + 1; ;) {
    at = endOfMatch(UP_TO_BRACKET, text, at) ?? text.length;
    const mark = text[at++];
    if (mark === undefined || mark === '"') return null;
    depth += mark === '{' || mark === '[' ? 1 : -1;
    if (depth === 0) return at;
    ensureValid(depth <= LIMITS.backupDepth, 'nested too deeply');
  }
}

/** Reads the members of the file's one object, which must come in the order in which they are asked for. */
export function createReader(feed: Feed) {
  let text = '';
  let at = 0;
  let beforeKey = '{';

  async function readMore(): Promise<boolean> {
    ensureValid(text.length - at <= LIMITS.backupItemBytes, 'item too large');
    const piece = await feed();
    text = text.slice(at) + (piece ?? '');
    at = 0;
    return piece !== null;
  }

  async function nextMark(): Promise<string | undefined> {
    do at = endOfMatch(SPACES, text, at) ?? at;
    while (at === text.length && (await readMore()));
    return text[at];
  }

  async function pass(mark: string) {
    ensureValid((await nextMark()) === mark, `no ${mark}`);
    at += 1;
  }

  async function value(): Promise<unknown> {
    await nextMark();
    for (;;) {
      const end = parsing(() => endOfValue(text, at));
      if (end !== null) return parsing(() => JSON.parse(text.slice(at, (at = end))));
      ensureValid(await readMore(), 'cut off');
    }
  }

  async function passKey(key: string) {
    await pass(beforeKey);
    beforeKey = ',';
    ensureValid((await value()) === key, `no ${key}`);
    await pass(':');
  }

  return {
    member: (key: string) => passKey(key).then(value),
    async list(key: string, take: (item: unknown) => Promise<void> | undefined) {
      await passKey(key);
      await pass('[');
      for (let first = true; (await nextMark()) !== ']'; first = false) {
        if (!first) await pass(',');
        await take(await value());
      }
      await pass(']');
    },
    async end() {
      await pass('}');
      ensureValid((await nextMark()) === undefined, 'text after the end');
    },
  };
}
