// SQLite has no checksums, so a flipped bit in a name or a price would read as good. A seal is a column that holds
// a checksum of others. A statement that writes any of them must write them all, with the seal.
import { NO_SUM, withNumber, withText } from '@/src/rules/checksum';
import type { SqlValue } from '@/src/types/platform';

const sealing = (table: string, key: string, columns: string) => ({
  table,
  key: key.split(' '),
  columns: columns.split(/\s+/),
});

/** By the seal's column. What is left out is vouched for by an index, or worked out again by the audit. */
export const SEALS = {
  stateSeal: sealing('state', 'key', 'value'),
  productSeal: sealing(
    'products',
    'key',
    `name codes unit salePrice wholesalePrice pack family lowStock warnLow tracked pinned category archived
    createdAt updatedAt`,
  ),
  stockSeal: sealing('products', 'key', 'costPrice counted'),
  partySeal: sealing('parties', 'key', 'name phone note creditLimit wholesale termDays createdAt'),
  accountSeal: sealing('parties', 'key', 'archived dues'),
  recordSeal: sealing(
    'records',
    'seq',
    `kind createdAt hour side method reason total discount cardPart tendered balanceBefore due instalments
    fillsCosts expected note place`,
  ),
  markSeal: sealing('records', 'seq', 'voidedAt replaced turn'),
  lineSeal: sealing(
    'lines',
    'record position',
    'name unit qty packSize unitPrice listPrice priceBefore total net tracked baseline source returnedBefore',
  ),
  costSeal: sealing('lines', 'record position', 'unitCost costBefore filledAt'),
};

export type Seal = keyof typeof SEALS;

export const isSeal = (column: string): column is Seal => column in SEALS;

/** Half a letter comes back from each driver as something else, so these do not count. */
const UNSTEADY = /[\ud800-\udfff\ufffd?]/gu;

/** Fifteen bits, which SQLite stores in two bytes. */
export function sealOf(seal: Seal, valueOf: (column: string) => SqlValue | undefined): number {
  let sum = NO_SUM;
  for (const column of SEALS[seal].columns) {
    const value = valueOf(column) ?? -1;
    sum =
      typeof value === 'string'
        ? withText(withNumber(sum, 0), value.replace(UNSTEADY, ''))
        : withNumber(withNumber(sum, value), value / 2 ** 32);
  }
  return (sum >>> 0) % 32749;
}
