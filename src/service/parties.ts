import { EMPTY_ACCOUNT, bandRanges } from '../rules/balance';
import { byId, idsOf } from '../rules/collections';
import { ALL_TIME } from '../rules/days';
import { dueRanges } from '../rules/dues';
import { checked, ensure } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import { ledgerSearchWords } from '../rules/text';
import type { PartyDraft } from '../types/drafts';
import type { Party } from '../types/parties';
import type { LedgerView, PartyQuery } from '../types/queries';
import type { PartyType, ShopRecord } from '../types/records';
import type { Tables } from '../types/storage';
import { chosenDay, newRecord, one, type Context } from './context';
import { PAGE_SIZE, pageAt } from './paging';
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
  const parties = byId(await tables.getParties(idsOf(drafts)));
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
  /** Left out, both sides are listed. */
  type?: PartyType;
  /** Looks in names, phones and notes, and finds the archived too. */
  text?: string;
  sort?: PartyQuery['sort'];
  view?: LedgerView;
  /** An index into AGE_BANDS or DUE_SPANS, as the view is. */
  band?: number | null;
}

const RANGES = { age: bandRanges, due: dueRanges };

export async function listParties(context: Context, filter: PartyFilter, cursor?: number) {
  const { type, text = '', sort = 'name', view = 'all', band } = filter;
  const { language } = await preferences(context);
  const words = ledgerSearchWords(text);
  const rangeOf = (by: keyof typeof RANGES) => RANGES[by](context.stamp.day)[band ?? -1] ?? ALL_TIME;
  const views: Record<LedgerView, () => Partial<PartyQuery>> = {
    all: () => (words.length > 0 ? {} : { archived: false }),
    due: () => ({ dueIn: rangeOf('due'), sort: 'due' }),
    age: () => ({ owingFrom: rangeOf('age'), sort: 'oldest' }),
    inCredit: () => ({ inCredit: true }),
    archived: () => ({ archived: true }),
  };
  return pageAt(cursor ?? 0, (slice) =>
    context.tables.findParties({ type, sort, language, words, ...views[view](), ...slice }),
  );
}

/** Those who have this name already, the archived too. */
export const namesakes = ({ tables }: Context, type: PartyType, name: string) =>
  tables.findParties({
    type,
    named: schemas.name.safeParse(name).data ?? '',
    sort: 'name',
    language: 'en',
    offset: 0,
    limit: PAGE_SIZE,
  });

export const ledgerSummary = async ({ tables }: Context) => ({
  customer: await tables.ledgerSide('customer'),
  supplier: await tables.ledgerSide('supplier'),
});

/** What is owed in each of AGE_BANDS, or of DUE_SPANS. */
export const ledgerBands = ({ tables, stamp }: Context, type: PartyType, by: keyof typeof RANGES) =>
  tables.owedIn(type, by, RANGES[by](stamp.day));
