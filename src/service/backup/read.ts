// Turns a backup's bytes into runs of unchecked items, within the limits on size and nesting.
import { JSONParser, TokenType } from '@streamparser/json';
import { obtain } from '../../rules/collections';
import { LIMITS } from '../../rules/limits';
import { Refusal, ensure } from '../../rules/refusal';
import type { ByteSource } from '../../types/platform';
import type { Progress } from '../../types/reports';
import { FORMAT, ensureValid, formatOf, invalidBackup, sectionsOf, type Section } from './format';

const FIRST_CHUNK_BYTES = 4096;
const CHUNK_BYTES = 256 * 1024;

/** Hands a backup over piece by piece. */
export type Feed = (take: (piece: Uint8Array | string) => Promise<void>) => Promise<void>;

export const fileFeed =
  (source: ByteSource, progress?: Progress): Feed =>
  async (take) => {
    for (let offset = 0; offset < source.size;) {
      const length = Math.min(offset === 0 ? FIRST_CHUNK_BYTES : CHUNK_BYTES, source.size - offset);
      const bytes = await source.read(offset, length);
      ensureValid(bytes.length > 0, 'cut off');
      await take(bytes);
      // After the first bytes, so that a huge video is called what it is: not a backup.
      ensure(source.size <= LIMITS.backupBytes, 'backupTooBig');
      offset += bytes.length;
      progress?.(offset, source.size);
    }
  };

function parsing(step: () => void) {
  try {
    step();
  } catch (error) {
    throw error instanceof Refusal ? error : invalidBackup(error);
  }
}

/** The first format has every section that any has. */
const WIDEST = formatOf(1);
const isList = (section: Section) => WIDEST.lists.some((list) => list === section);

export async function readBackup(feed: Feed, visit: (section: Section, items: unknown[]) => Promise<void>) {
  let sections = sectionsOf(WIDEST);
  const parser = new JSONParser({
    paths: sections.map((section) => (isList(section) ? `$.${section}.*` : `$.${section}`)),
    keepStack: false,
  });
  const runs = new Map<Section, unknown[]>();
  let depth = 0;
  let place = -1;
  let keyIsNext = false;
  let bytesSinceItem = 0;

  parser.onToken = ({ token, value }) => {
    ensureValid(depth > 0 || token === TokenType.LEFT_BRACE, 'not an object');
    if (keyIsNext) ensureValid(value === sections[++place], 'unexpected key');
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    ensureValid(depth <= LIMITS.backupDepth, 'nested too deeply');
    keyIsNext = depth === 1 && (token === TokenType.LEFT_BRACE || token === TokenType.COMMA);
  };
  parser.onValue = ({ value }) => {
    const section = sections[place] ?? 'format';
    if (section === 'format') ensureValid(value === FORMAT, 'another format');
    if (section === 'version') sections = sectionsOf(formatOf(value));
    obtain(runs, section, () => []).push(value);
    bytesSinceItem = 0;
  };

  await feed(async (piece) => {
    bytesSinceItem += piece.length;
    parsing(() => parser.write(piece));
    ensureValid(bytesSinceItem <= LIMITS.backupItemBytes, 'item too large');
    for (const [section, items] of runs) await visit(section, items);
    runs.clear();
  });
  ensureValid(parser.isEnded && place === sections.length - 1, 'cut off');
}
