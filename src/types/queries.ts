// What the storage can be asked to find.
import type { DayRange, Method, PartyType, Quantity, RecordKind, ShopRecord } from './records';
import type { Language } from './settings';

export interface Slice {
  offset: number;
  limit: number;
}

interface ListQuery extends Slice {
  /** Folded words, all of which must occur. */
  words?: string[];
  /** Left out, both active and archived rows match. */
  archived?: boolean;
  language: Language;
}

export interface ProductQuery extends ListQuery {
  sort: 'name' | 'quantity' | 'entry';
  category?: string;
  trackedOnly?: boolean;
  /** Only low products, given this default threshold. */
  lowAt?: Quantity;
  onlyIds?: string[];
  /** With `byFamily`, their whole families are left out. */
  exceptIds?: string[];
  /** Only the members of this family. */
  familyId?: string;
  /** The earliest entered member that matches stands for its family, and sorts by the family's stock. */
  byFamily?: boolean;
}

/** Ranked by how well the name matches, then favourites first, then by name. */
export interface MatchQuery extends Slice, Pick<ProductQuery, 'language' | 'trackedOnly' | 'byFamily'> {
  /** Each folded word in its forms, one of which must occur. */
  words: string[][];
  /** The words as typed. A product or a family of just this name ranks above whole words and word starts. */
  phrase: string;
  /** A name that holds this ranks first of all. */
  opening: string | null;
  favourites: string[];
}

export const PARTY_SORTS = ['amount', 'oldest', 'recent', 'name'] as const;
export type LedgerView = 'all' | 'due' | 'age' | 'inCredit' | 'archived';

export interface PartyQuery extends ListQuery {
  sort: (typeof PARTY_SORTS)[number] | 'due' | 'entry';
  type?: PartyType;
  /** Only parties with an unsettled debt from these days. */
  owingFrom?: DayRange;
  /** Only parties with something unsettled that falls due on these days. */
  dueIn?: DayRange;
  inCredit?: boolean;
  /** The whole name, but for case and accents. */
  named?: string;
}

/** Newest first, by day and then entry order. */
export interface RecordQuery {
  kinds?: readonly RecordKind[];
  range?: DayRange;
  partyId?: string;
  before?: Pick<ShopRecord, 'day' | 'seq'>;
  afterSeq?: number;
  standingOnly?: boolean;
  /** Leaves the lines unread. */
  headsOnly?: boolean;
  hour?: number;
  withoutParty?: boolean;
  /** With a `range`: only sales and returns of this product. Null is open amounts. */
  sold?: string | null;
  limit: number;
}

/** In entry order: oldest first with `after`, otherwise newest first. */
export interface HistoryQuery {
  kinds?: readonly RecordKind[];
  before?: number;
  after?: number;
  onlySeqs?: number[];
  limit: number;
}

export interface RecordSearch {
  kind: RecordKind;
  words: string[];
  number: number | null;
  range?: DayRange;
  /** Only standing records that were paid this way, or partly so. */
  method?: Method;
  before?: number;
  limit: number;
}
