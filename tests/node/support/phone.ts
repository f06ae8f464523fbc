// A shop in a folder of its own, opened as the app opens it.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeFolder } from '@/tools/nodeDriver';
import { nodeKeeper } from '@/tools/nodeKeeper';
import { backupOf } from './backups';
import { partyDraft, productDraft, purchaseDraft, saleDraft } from './shop';

export const PAGE = 2048;

const root = fs.mkdtempSync(join(tmpdir(), 'tezgah-'));
const keepers = [];
afterEach(() => Promise.all(keepers.splice(0).map((keeper) => keeper.storage.close())));
afterAll(() => fs.rmSync(root, { recursive: true }));

/** Empty, or a copy of another. */
export function newFolder(from) {
  const path = fs.mkdtempSync(join(root, 'shop-'));
  if (from) fs.cpSync(from, path, { recursive: true });
  return path;
}

/** `change` stands in for parts of the platform. A launch that fails leaves its cause in `keeper.trouble()`. */
export async function launch(path = newFolder(), change = () => ({})) {
  const clock = { now: new Date(2026, 3, 2, 9) };
  const folder = nodeFolder(path);
  const keeper = nodeKeeper({ ...folder, ...change(folder) }, () => clock.now);
  keepers.push(keeper);
  await keeper.open().catch(() => undefined);
  return {
    keeper,
    clock,
    path,
    shop: keeper.repository,
    files: () => fs.readdirSync(path).filter((name) => !/-(wal|shm)$/.test(name)),
    copies: async () => (await keeper.listCopies()).map(({ state, reason }) => `${state} ${reason}`),
    nextDay: () => (clock.now = new Date(clock.now.getTime() + 86_400_000)),
  };
}

export const sell = (shop, id, fields) => shop.saveSale(saleDraft(id, [['Çay 0', 1000]], fields));

/** A small shop with credit, a purchase, a return and a void. */
export async function trading(sales = 6, change) {
  const phone = await launch(undefined, change);
  const { shop } = phone;
  const product = (index) => `Çay ${index % 5}`;
  await shop.saveSettings({ shopName: 'Corner Shop' });
  for (let index = 0; index < 5; index++)
    await shop.saveProduct(productDraft(product(index), { unit: 'kg' }));
  await shop.saveProduct(productDraft('Simit 🥯'));
  await shop.saveParty(partyDraft('cafe', 'customer', { phone: '0555 000 00 00' }));
  await shop.saveParty(partyDraft('mill', 'supplier'));
  const credit = { method: 'credit', paidNow: { amount: 100, method: 'cash' } };
  await shop.savePurchase(purchaseDraft('purchase', [['Çay 1', 1000, 500]], { ...credit, partyId: 'mill' }));
  for (let index = 0; index < sales; index++) {
    const lines = [0, 1, 2].map((line) => [product(index + line), 1000 + index]);
    await shop.saveSale(saleDraft(`sale-${index}`, lines, index % 3 ? {} : { ...credit, partyId: 'cafe' }));
  }
  await shop.saveReturn({
    id: 'return',
    saleId: 'sale-0',
    method: 'cash',
    lines: [{ position: 0, qty: 500 }],
  });
  await shop.voidRecord('purchase');
  return phone;
}

/** A closed shop with the day's copy taken, and its backup. */
export async function closedShop(sales) {
  const { keeper, shop, path } = await trading(sales);
  await keeper.upkeep();
  const text = await backupOf(shop);
  await keeper.storage.close();
  return { path, text };
}

export function changeFile(path, change) {
  const bytes = fs.readFileSync(path);
  change(bytes);
  fs.writeFileSync(path, bytes);
}

export const zeroPage = (path, page) =>
  changeFile(path, (bytes) => bytes.fill(0, page * PAGE, (page + 1) * PAGE));

export function format1Folder() {
  const path = newFolder();
  fs.writeFileSync(join(path, 'shop.db'), fs.readFileSync('tests/fixtures/format-1.db'));
  return path;
}

export const refused = (promise, problem) => expect(promise).rejects.toMatchObject({ problem });
