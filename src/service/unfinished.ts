// A long form that was left half done, kept beside the books until it is saved or given up.
import { z } from 'zod';
import * as schemas from '../rules/schemas';
import { shelfCount, withoutProducts } from '../rules/shelfCount';
import type { Context } from './context';
import { readState, writeState } from './state';

export type UnfinishedKind = 'count' | 'purchase' | 'sendBack';

/** Its id is that of the record which it will become. */
export interface Unfinished {
  id: string;
}

const keyOf = (kind: UnfinishedKind) => `unfinished:${kind}`;
const stored = z.looseObject({ id: schemas.id });

/** Null gives it up. */
export const keepUnfinished = ({ tables }: Context, kind: UnfinishedKind, document: Unfinished | null) =>
  writeState(tables, keyOf(kind), document);

/** A document whose record was saved is finished, even if the app died before it was cleared. */
export async function loadUnfinished({ tables }: Context, kind: UnfinishedKind): Promise<Unfinished | null> {
  const document = await readState(tables, keyOf(kind), stored);
  return document && !(await tables.hasRecord(document.id)) ? document : null;
}

/** A product that is counted by itself leaves the unfinished count, or its difference would be saved twice. */
export async function forgetCounted(context: Context, productIds: Iterable<string>) {
  const count = await readState(context.tables, keyOf('count'), shelfCount);
  if (count) await keepUnfinished(context, 'count', withoutProducts(count, new Set(productIds)));
}
