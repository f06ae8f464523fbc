// The backup file's parts, as docs/backup.md describes them, and how each version's items become today's.
import { z } from 'zod';
import { DEFAULT_SETTINGS, PLAIN_PARTY, PLAIN_PRODUCT } from '../../rules/blanks';
import { BLANK_LINE, BLANK_RECORD } from '../../rules/records';
import { Refusal } from '../../rules/refusal';
import type { Account, Party } from '../../types/parties';
import type { Product } from '../../types/products';
import type { Line, ShopRecord } from '../../types/records';
import * as format1 from './format1';
import * as format2 from './format2';

export const FORMAT = 'tezgah-backup';

/** The cause is for developers: the owner is told only that the file is not a valid backup. */
export const invalidBackup = (cause: unknown) => Object.assign(new Refusal('invalidBackup'), { cause });

export function ensureValid(condition: unknown, cause: unknown): asserts condition {
  if (!condition) throw invalidBackup(cause);
}

export type List = 'products' | 'parties' | 'closings' | 'records' | 'state';

interface Format {
  /** In the order in which they must come. */
  lists: readonly List[];
  /** Whether the file ends in a checksum. */
  summed: boolean;
  shop: z.ZodType<z.output<typeof format2.shopSchema>>;
  product: z.ZodType<Omit<Product, 'quantity'>>;
  party: z.ZodType<Omit<Party, keyof Account>>;
  /** Whether its fields suit its kind is for the audit to say. */
  record: z.ZodType<ShopRecord>;
}

type FileRecord = z.output<typeof format2.recordSchema>;

const placed = (record: FileRecord) =>
  Object.assign(record, {
    place: record.place ?? record.seq,
    turn: record.turn ?? record.seq,
    lines: record.lines.map((line, position): Line => Object.assign(line, { position })),
  }) as ShopRecord;

export const LISTS = ['products', 'parties', 'records', 'state'] as const;

/** Whether a row of state belongs in `state`. The settings have their own place, and a restore sets its own mark. */
export const isCarried = (key: string): boolean => key !== 'settings' && key !== 'backupMark';

const FORMATS: Format[] = [
  {
    lists: ['products', 'parties', 'closings', 'records'],
    summed: false,
    shop: format1.shopSchema.transform((shop) => ({
      ...shop,
      nextSeq: 1,
      settings: { ...DEFAULT_SETTINGS, ...shop.settings },
    })),
    product: format1.productSchema.transform(({ code, ...product }) => ({
      ...PLAIN_PRODUCT,
      ...product,
      codes: code === null ? [] : [code],
      counted: true,
    })),
    party: format1.partySchema.transform((party) => ({ ...PLAIN_PARTY, ...party })),
    record: format1.recordSchema.transform((record) =>
      placed({
        ...BLANK_RECORD,
        ...record,
        lines: record.lines.map(({ stockBefore: _, ...line }) => ({ ...BLANK_LINE, ...line })),
      }),
    ),
  },
  {
    lists: LISTS,
    summed: true,
    shop: format2.shopSchema,
    product: format2.productSchema,
    party: format2.partySchema,
    record: format2.recordSchema.transform(placed),
  },
];

export const VERSION = FORMATS.length;

export function formatOf(version: unknown): Format {
  const format = typeof version === 'number' ? FORMATS[version - 1] : undefined;
  if (format) return format;
  throw new Refusal(typeof version === 'number' && version > VERSION ? 'newerBackup' : 'invalidBackup');
}

/** Picks a schema's fields in its order, so that one shop always gives the same text. Blank values are left out. */
function itemFor<Schema extends z.ZodObject>({ shape }: Schema, blanks: Partial<z.output<Schema>> = {}) {
  const keys = Object.keys(shape) as (keyof z.output<Schema>)[];
  // Its type holds today's items to the format, so a new kind or unit does not compile without a new version.
  return (item: z.output<Schema>) => {
    const entry: Partial<Record<keyof z.output<Schema>, unknown>> = {};
    for (const key of keys) if (item[key] !== blanks[key]) entry[key] = item[key];
    return entry;
  };
}

export const productItem = itemFor(format2.productSchema);
export const partyItem = itemFor(format2.partySchema);
const lineItem = itemFor(format2.lineSchema, BLANK_LINE);
const headItem = itemFor(format2.recordSchema, BLANK_RECORD);

export const recordItem = (record: ShopRecord) => ({
  ...headItem(record),
  place: record.place === record.seq ? undefined : record.place,
  turn: record.turn === record.seq ? undefined : record.turn,
  lines: record.lines.length > 0 ? record.lines.map(lineItem) : undefined,
});
