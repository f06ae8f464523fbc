// Works quantities, balances and report totals out from the records alone, and notes what does not fit.
import { EMPTY_ACCOUNT, balanceDelta } from '../../rules/balance';
import { byId, distinct, obtain } from '../../rules/collections';
import { twoDigits } from '../../rules/days';
import { linesByProduct } from '../../rules/records';
import { stockDelta } from '../../rules/stock';
import { PARTY_SUMS, PRODUCT_SUMS, addInto, tallyOf } from '../../rules/tally';
import { codesOf } from '../../rules/text';
import type { Account, Party } from '../../types/parties';
import type { Product } from '../../types/products';
import type { ShopRecord } from '../../types/records';
import type { Tables, Tally } from '../../types/storage';
import { recordFaults } from './soundness';

export type Sums = Map<string, Partial<Record<string, number>>>;

export class Recount {
  readonly faults: string[] = [];
  readonly products = new Map<string, Product>();
  readonly parties = new Map<string, Party>();
  readonly sums: Record<'month' | 'day' | 'hour' | 'product' | 'party', Sums> = {
    month: new Map(),
    day: new Map(),
    hour: new Map(),
    product: new Map(),
    party: new Map(),
  };
  /** Voided records that moved goods, until their void is met. */
  readonly unreversed = new Set<string>();
  lastSeq = 0;
  lastSaleNumber = 0;
  private readonly codes = new Set<string>();

  addProducts(products: Omit<Product, 'quantity'>[]): Product[] {
    return products.map((details) => {
      const product = { ...details, quantity: 0 };
      if (this.products.has(product.id)) this.faults.push(`product ${product.id}: repeated id`);
      for (const code of product.archived ? [] : codesOf(product)) {
        if (this.codes.has(code)) this.faults.push(`product ${product.id}: repeated code`);
        this.codes.add(code);
      }
      this.products.set(product.id, { ...product });
      return product;
    });
  }

  addParties(parties: Omit<Party, keyof Account>[]): Party[] {
    return parties.map((details) => {
      const party = { ...details, ...EMPTY_ACCOUNT };
      if (this.parties.has(party.id)) this.faults.push(`party ${party.id}: repeated id`);
      this.parties.set(party.id, { ...party });
      return party;
    });
  }

  /** Takes the next records in entry order. All earlier ones must be in `tables`. */
  async addRecords(tables: Tables, records: ShopRecord[]): Promise<Tally> {
    const known = byId(await tables.getRecords(distinct(records.map((record) => record.parentId))));
    for (const record of records) {
      const parent = known.get(record.parentId ?? '');
      const unsound = [...this.follow(record), ...this.charge(record, parent)];
      const faults = unsound.length > 0 ? unsound : this.move(record);
      for (const fault of faults) this.faults.push(`${record.kind} ${record.id}: ${fault}`);
      known.set(record.id, record);
    }
    // The arithmetic of reports is defined for sound records only.
    const tally = tallyOf(this.faults.length === 0 ? records : []);
    this.total(tally);
    return tally;
  }

  private follow({ seq, number }: ShopRecord): string[] {
    const rises = seq > this.lastSeq && (number === null || number > this.lastSaleNumber);
    this.lastSeq = seq;
    this.lastSaleNumber = number ?? this.lastSaleNumber;
    return rises ? [] : ['out of order'];
  }

  private move(record: ShopRecord): string[] {
    const faults: string[] = [];
    for (const [id, lines] of linesByProduct(record.lines)) {
      const product = this.products.get(id);
      if (product) product.quantity += stockDelta(record, lines);
      else faults.push('unknown product');
    }
    if (record.lines.some((line) => line.tracked)) {
      if (record.voidedAt !== null) this.unreversed.add(record.id);
      if (record.kind === 'void' && !this.unreversed.delete(record.parentId ?? ''))
        faults.push('nothing to reverse');
    }
    return faults;
  }

  private charge(record: ShopRecord, parent: ShopRecord | undefined): string[] {
    const party = this.parties.get(record.partyId ?? '');
    if (record.partyId !== null && !party) return ['unknown party'];
    if (party) party.balance += balanceDelta(record);
    return recordFaults(record, party?.type ?? null, parent && parent.seq < record.seq ? parent : undefined);
  }

  private total({ hours, products, parties }: Tally) {
    const row = (sums: Sums, key: string) => obtain(sums, key, () => ({}));
    for (const { day, hour, figures } of hours) {
      const fields = Object.keys(figures);
      addInto(row(this.sums.month, day.slice(0, 7)), figures, fields);
      addInto(row(this.sums.day, day), figures, fields);
      addInto(row(this.sums.hour, twoDigits(hour)), figures, fields);
    }
    for (const sums of products) addInto(row(this.sums.product, sums.productId), sums, PRODUCT_SUMS);
    for (const sums of parties) addInto(row(this.sums.party, sums.partyId), sums, PARTY_SUMS);
  }
}
