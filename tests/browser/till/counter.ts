// A small shop with one of everything that the till sells, and the hands that work it.
import { partyDraft, productDraft } from '../../node/support/shop';
import { openSeededShop } from '../seeded';
import { button, expect, field, scan } from '../shop';

export const CODES = {
  milk: '8690000000012',
  gum: '86900017',
  cheese: '2700001',
  cheeseLabel: '2700001007357',
  waterCase: '18690000000026',
  shirtL: '8690000000043',
  archived: '8690000000050',
};

const shirt = (size, position, codes = []) =>
  productDraft(`Shirt · ${size}`, {
    salePrice: 109900,
    lowStock: 0,
    codes,
    family: { id: 'shirt', name: 'Shirt', size, colour: null, position },
  });

export async function openCounter(page, live = async (_shop, _clock) => {}) {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSeededShop(page, async (shop, clock) => {
    const plenty = { startingQuantity: 100_000 };
    await shop.saveProducts([
      productDraft('Bread', { ...plenty, salePrice: 1250 }),
      productDraft('Milk', { ...plenty, salePrice: 3490, wholesalePrice: 3000, codes: [CODES.milk] }),
      productDraft('Gum', { salePrice: 500, codes: [CODES.gum], startingQuantity: null }),
      productDraft('Cheese', { ...plenty, salePrice: 20000, unit: 'kg', codes: [CODES.cheese] }),
      productDraft('Water', {
        ...plenty,
        salePrice: 1000,
        pack: { size: 24000, price: 20000, code: CODES.waterCase },
      }),
      productDraft('Tea', { startingQuantity: 2000, lowStock: 1000 }),
      productDraft('Repair', { salePrice: 0, tracked: false }),
      productDraft('Old Soap', { salePrice: 2200, codes: [CODES.archived] }),
      shirt('M', 0),
      shirt('L', 1, [CODES.shirtL]),
    ]);
    await shop.setProductArchived('Old Soap', true);
    await shop.saveParty(partyDraft('Sample Cafe', 'customer', { opening: { amount: 50000 } }));
    await shop.saveParty(partyDraft('Sample Market', 'customer', { wholesale: true }));
    await live(shop, clock);
  });
  const press = (name) => button(page, name).last().click();
  const tile = (name) => button(page, new RegExp(`^${name}, `)).last();
  await expect(tile('Bread')).toBeVisible();
  return {
    press,
    tile,
    box: field(page, 'Search or scan a code'),
    async add(...names) {
      for (const name of names) await tile(name).click();
    },
    scan: (code, meanwhile) => scan(page, code, meanwhile),
    method: (name) => page.getByRole('radio', { name, exact: true }).click(),
    openCart: () => press(/^Cart · /),
    async answer(label, text) {
      await field(page, label).fill(text);
      await page.keyboard.press('Enter');
    },
    asks: (amount) => expect(button(page, `Confirm ₺${amount}`)).toBeVisible(),
    sees: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    async confirm(amount) {
      await press(`Confirm ₺${amount}`);
      await expect(button(page, 'Print/Share PDF')).toBeVisible();
    },
  };
}
