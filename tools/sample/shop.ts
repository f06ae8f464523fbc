// An invented grocer's month, entered through the repository. The screenshots and the browser tests restore it.
import { randomUUID } from 'node:crypto';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { PLAIN_PARTY } from '@/src/rules/blanks';
import { addDays, dayOf } from '@/src/rules/days';
import { ONE, isWeighed } from '@/src/rules/money';
import { createRepository, type Repository } from '@/src/service/repository';
import { upgradeShop } from '@/src/service/upgrade';
import type { Party } from '@/src/types/parties';
import type { Product } from '@/src/types/products';
import type { Method, PartyType } from '@/src/types/records';
import type { Language } from '@/src/types/settings';
import { createDice, type Dice } from '../bench/seed';
import { nodeDriver } from '../nodeDriver';
import { sampleGoods } from './goods';

export interface Clock {
  now: Date;
}

/** The backup of a shop that `live` fills. Its clock starts at `now`, and stands still unless `live` sets it. */
export async function backupOf(live: (shop: Repository, clock: Clock) => Promise<void>, now = new Date()) {
  const clock = { now };
  const storage = await openSqliteStorage(nodeDriver(), upgradeShop);
  const shop = createRepository({ storage, now: () => clock.now, newId: randomUUID });
  await shop.saveSettings({ shopName: 'Corner Grocery' });
  await live(shop, clock);
  const pieces: string[] = [];
  await shop.exportBackup(async (text) => void pieces.push(text));
  await storage.close();
  return Buffer.from(pieces.join(''));
}

const DAYS = 30;
const MINUTE_MS = 60_000;
const TRADES = ['Kafe', 'Lokanta', 'Berber', 'Terzi', 'Çay Ocağı', 'Büfe', 'Eczane', 'Pansiyon'];
const PLACES = ['Köşe', 'Çınar', 'Sahil', 'Meydan', 'İstasyon'];
const SUPPLIERS = ['Ova Gıda Toptan', 'Yayla Süt Dağıtım', 'Mahalle Fırını', 'Hal Sebze Meyve'];
const METHOD_ODDS: Method[] = [
  'cash',
  'cash',
  'cash',
  'cash',
  'cash',
  'card',
  'card',
  'card',
  'credit',
  'credit',
];

interface Cast {
  products: Product[];
  customers: Party[];
  suppliers: Party[];
}

async function setUp(shop: Repository, dice: Dice, firstDay: string): Promise<Cast> {
  const enrol = (type: PartyType, names: string[]) =>
    Promise.all(
      names.map((name, index) =>
        shop.saveParty({
          ...PLAIN_PARTY,
          id: dice.newId(),
          type,
          name,
          phone: `0555 000 ${type === 'customer' ? '00' : '01'} ${String(index + 1).padStart(2, '0')}`,
          termDays: index % 4 === 0 ? 14 : null,
          opening: {
            amount: index % 3 === 0 ? 25_000 * (1 + dice.below(9)) : 0,
            day: addDays(firstDay, -dice.below(90)),
          },
        }),
      ),
    );
  const goods = sampleGoods(dice);
  const saved = await shop.saveProducts(goods);
  return {
    products: goods.flatMap(({ id }) => saved.filter((product) => product.id === id)),
    customers: await enrol(
      'customer',
      PLACES.flatMap((place) => TRADES.map((trade) => `${place} ${trade}`)),
    ),
    suppliers: await enrol('supplier', SUPPLIERS),
  };
}

function sell(shop: Repository, { products, customers }: Cast, { below, pick, newId }: Dice) {
  const method = METHOD_ODDS[below(METHOD_ODDS.length)] ?? 'cash';
  const basket = new Set(Array.from({ length: 1 + below(4) }, () => pick(products)));
  const lines = [...basket].map(({ id: productId, name, unit, salePrice: unitPrice }) => {
    const qty = isWeighed(unit) ? 250 + 5 * below(200) : (1 + below(2)) * ONE;
    return { productId, name, unit, qty, unitPrice, packSize: null, listPrice: null, amount: null };
  });
  const partyId = method === 'credit' ? pick(customers).id : null;
  return shop.saveSale({
    id: newId(),
    lines,
    method,
    partyId,
    discount: null,
    cardPart: null,
    tendered: null,
    paidNow: null,
  });
}

async function takeDelivery(shop: Repository, { suppliers }: Cast, { pick, newId }: Dice) {
  const low = (await shop.listProducts({ lowOnly: true })).items;
  if (low.length === 0) return;
  const lines = low.map(({ id: productId, costPrice, salePrice }) => ({
    productId,
    qty: (salePrice < 2000 ? 120 : 24) * ONE,
    packSize: null,
    costIs: 'unit' as const,
    cost: costPrice ?? Math.round(salePrice * 0.75),
    newSalePrice: null,
  }));
  await shop.savePurchase({
    id: newId(),
    partyId: pick(suppliers).id,
    method: 'credit',
    paidNow: null,
    lines,
  });
}

/** Its last sale is a few minutes before the clock's time. */
export async function liveSampleMonth(shop: Repository, clock: Clock, language: Language): Promise<void> {
  const dice = createDice(2026);
  const { below, pick, newId } = dice;
  const end = clock.now;
  const today = dayOf(end);
  clock.now = new Date(`${addDays(today, -DAYS)}T08:00`);
  await shop.saveSettings({ shopName: language === 'tr' ? 'Köşe Bakkalı' : 'Corner Grocery', language });
  const cast = await setUp(shop, dice, dayOf(clock.now));

  for (let ago = DAYS - 1; ago >= 0; ago--) {
    const day = addDays(today, -ago);
    const closes = Math.min(Date.parse(`${day}T20:00`), end.getTime());
    const opens = Math.max(
      Math.min(Date.parse(`${day}T08:00`), closes - 120 * MINUTE_MS),
      Date.parse(`${day}T00:00`),
    );
    const sales = 11 + below(8);
    clock.now = new Date(opens);
    if (ago % 4 === 3) await takeDelivery(shop, cast, dice);
    for (let index = 0; index < sales; index++) {
      clock.now = new Date(opens + ((index + below(100) / 100) / sales) * (closes - opens));
      await sell(shop, cast, dice);
    }
    const [payer] = await shop.getParties([pick(cast.customers).id]);
    const amount = 5000 * Math.floor((payer?.balance ?? 0) / 10_000);
    if (payer && amount > 0)
      await shop.recordPayment({ id: newId(), partyId: payer.id, amount, method: 'cash', refund: false });
    if (ago % 7 === 0)
      await shop.recordExpense({ id: newId(), category: 'transport', amount: 15_000, method: 'cash' });
    if (ago === 20)
      await shop.recordExpense({ id: newId(), category: 'rent', amount: 450_000, method: 'transfer' });
    if (ago === 1 || ago === 2) {
      const counted = (await shop.drawer(day)).expected ?? 185_000;
      await shop.countDrawer({ id: newId(), counted, left: 50_000 });
    }
  }
  clock.now = end;
}
