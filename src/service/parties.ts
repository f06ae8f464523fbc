import { EMPTY_ACCOUNT, bandRanges } from '../rules/balance';
import { byId } from '../rules/collections';
import { checked, ensure } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import { searchWords } from '../rules/text';
import type { PartyDraft } from '../types/drafts';
import type { Party, PartyType, ShopRecord } from '../types/records';
import type { PartyQuery, Tables } from '../types/storage';
import { chosenDay, newRecord, one, pageAt, type Context } from './context';
import { post } from './posting';
import { preferences } from './settings';

/** Any record but the opening balance locks a party's type and opening balance, and keeps it from deletion. */
export const isLocked = async (tables: Tables, partyId: string) =>
  (await tables.findRecords({ partyId, limit: 2 })).some((record) => record.kind !== 'opening');

const openingOf = async (tables: Tables, partyId: string) =>
  (await tables.findRecords({ partyId, kinds: ['opening'], limit: 1 }))[0];

export async function partyFacts({ tables }: Context, id: string) {
  const [party] = await tables.getParties([id]);
  if (!party) return null;
  const opening = await openingOf(tables, id);
  return {
    party,
    locked: await isLocked(tables, id),
    opening: opening ? { amount: opening.total, day: opening.day } : null,
  };
}

async function dropOpening(tables: Tables, id: string) {
  const opening = await openingOf(tables, id);
  if (opening) await tables.deleteRecords([opening.id]);
  await tables.putOpenDebts(new Map([[id, []]]));
  return opening && { amount: opening.total, day: opening.day };
}

/** Creates or updates many parties at once. */
export async function storeParties(context: Context, drafts: PartyDraft[]): Promise<void> {
  const { tables, stamp } = context;
  const parties = byId(await tables.getParties(drafts.map((draft) => draft.id)));
  const openings: ShopRecord[] = [];
  for (const draft of drafts) {
    const { opening: typed, ...details } = checked(schemas.partyDraft, draft, draft.name);
    const { id, type } = details;
    const old = parties.get(id);
    const restarts = old && (typed !== undefined || old.type !== type);
    if (restarts) ensure(!(await isLocked(tables, id)), 'partyLocked', old.name);
    const earlier = restarts ? await dropOpening(tables, id) : undefined;
    const base = old ?? { ...EMPTY_ACCOUNT, archived: false, createdAt: stamp.createdAt };
    parties.set(id, { ...base, ...(restarts ? EMPTY_ACCOUNT : {}), ...details });

    const opening = typed ?? earlier;
    if (!opening || opening.amount === 0) continue;
    const day = chosenDay(context, opening.day);
    openings.push(newRecord(context, 'opening', { partyId: id, side: type, total: opening.amount, day }));
  }
  await tables.putParties([...parties.values()]);
  await post(tables, openings);
}

export async function saveParty(context: Context, draft: PartyDraft): Promise<Party> {
  await storeParties(context, [draft]);
  return one(context.tables.getParties([draft.id]));
}

export async function setPartyArchived({ tables }: Context, id: string, archived: boolean) {
  const party = await one(tables.getParties([id]));
  ensure(!archived || party.balance === 0, 'hasBalance');
  await tables.putAccounts([{ ...party, archived }]);
}

export async function deleteParty({ tables }: Context, id: string) {
  ensure(!(await isLocked(tables, id)), 'hasHistory');
  await dropOpening(tables, id);
  await tables.deleteParty(id);
}

export const getParties = ({ tables }: Context, ids: string[]) => tables.getParties(ids);

export interface PartyFilter {
  type: PartyType;
  text?: string;
  sort?: PartyQuery['sort'];
  /** An index into AGE_BANDS. */
  band?: number | null;
  archived?: boolean;
}

export async function listParties(context: Context, filter: PartyFilter, cursor?: number) {
  const { type, text = '', sort = 'name', band, archived = false } = filter;
  const { language } = await preferences(context);
  const owingFrom = typeof band === 'number' ? bandRanges(context.stamp.day)[band] : undefined;
  return pageAt(cursor ?? 0, (slice) =>
    context.tables.findParties({
      type,
      sort,
      archived,
      language,
      owingFrom,
      words: searchWords(text),
      ...slice,
    }),
  );
}

export async function ledgerSummary({ tables, stamp }: Context) {
  const bands = bandRanges(stamp.day);
  return {
    customer: await tables.ledgerSide('customer', bands),
    supplier: await tables.ledgerSide('supplier', bands),
  };
}
