import { partyDraft, purchaseDraft } from '../node/support/shop';
import { choose, openStock, press, sees } from './goods';
import { button, expect, field, openTab, scan, test } from './shop';

test.use({ viewport: { width: 360, height: 640 } });

const COLA = { costPrice: 1000, pack: { size: 24000, price: null, code: null } };

async function startLine(page, name) {
  await press(page, 'New purchase');
  await field(page, 'Search or scan a product').fill(name);
  await button(page, new RegExp(`^${name}`))
    .first()
    .click();
}

test('a line total follows the quantity until it is typed, and then outlasts a switch to cases', async ({
  page,
}) => {
  await openStock(page, { Cola: COLA });
  await startLine(page, 'Cola');
  await choose(page, 'Line total');
  await field(page, 'Quantity (piece)').fill('10');
  await expect(field(page, 'Line total')).toHaveValue('100.00');
  await field(page, 'Line total').fill('700');
  await choose(page, 'Case of 24 pieces');
  await field(page, 'Quantity (case)').fill('3');
  await press(page, 'Done', 'Save purchase · ₺700.00');
  await sees(page, '3 cases + 10');
});

test('a confirmed cost stays when the supplier is chosen last', async ({ page }) => {
  await openStock(page, { Bread: {} }, async (shop) => {
    await shop.saveParty(partyDraft('Bakery', 'supplier'));
    await shop.savePurchase(purchaseDraft('old', [['Bread', 1000, 900]], { partyId: 'Bakery' }));
    await shop.savePurchase(purchaseDraft('new', [['Bread', 1000, 1200]]));
  });
  await startLine(page, 'Bread');
  await press(page, 'Done');
  await choose(page, 'On account');
  await press(page, 'Save purchase · ₺12.00', 'Choose', /^Bakery/);
  await expect(button(page, /^Invoice, date and due date/)).toBeVisible();
  await press(page, 'Save purchase · ₺12.00');
  await sees(page, 'Purchase saved');
});

test('fifteen scans of one product with no pause are fifteen', async ({ page }) => {
  await openStock(page, { Tea: { codes: ['8690000000028'] } });
  await press(page, 'New purchase');
  await sees(page, /^Search or scan to add/);
  for (let count = 0; count < 15; count++) await scan(page, '8690000000028');
  await expect(field(page, 'Quantity (piece)')).toHaveValue('15');
  await press(page, 'Done');
  await sees(page, 'Save purchase · ₺1,350.00');
});

test('a scan is not lost to the line before it, which has no cost yet', async ({ page }) => {
  await openStock(page, {
    Salt: { costPrice: null, codes: ['8690000000011'] },
    Tea: { codes: ['8690000000028'] },
  });
  await press(page, 'New purchase');
  await sees(page, /^Search or scan to add/);
  await scan(page, '8690000000011');
  await expect(field(page, 'Quantity (piece)')).toBeFocused();
  await scan(page, '8690000000028');
  await expect(field(page, 'Unit cost')).toHaveValue('90.00');
  await press(page, 'Done', 'Save purchase · ₺90.00');
  await field(page, 'Unit cost').fill('5');
  await press(page, 'Done');
  await sees(page, 'Save purchase · ₺95.00');
});

test('one search brings a style’s sizes in, each in sight as it is added', async ({ page }) => {
  const sizes = ['34', '36', '38', '40', '42', '44', '46'];
  await openStock(page, {}, async (shop) => {
    const changes = { salePrice: 90000, costPrice: 40000 };
    await shop.saveFamily({ id: 'skirt', name: 'Skirt', sizes, colours: [], changes, cells: [] });
  });
  await startLine(page, 'Skirt');
  await press(page, 'Done');
  for (const size of sizes.slice(1)) {
    const offer = button(page, `Skirt · ${size} Not counted`);
    await expect(offer).toBeInViewport({ ratio: 1 });
    await offer.click();
    await press(page, 'Done');
    await expect(button(page, new RegExp(`^Skirt · ${size} 1 piece`))).toBeInViewport({ ratio: 1 });
  }
});

test('goods that came by the case go back singly', async ({ page }) => {
  await openStock(page, { Cola: COLA }, async (shop) => {
    const cases = purchaseDraft('p', [['Cola', 48000, 28800]]);
    await shop.savePurchase({ ...cases, lines: [{ ...cases.lines[0], packSize: 24000 }] });
  });
  await press(page, /^Cola/, 'Send back');
  await field(page, 'Quantity (piece)').fill('3');
  await press(page, 'Done', 'Send back · ₺36.00');
  await sees(page, '2 cases + 7');
});

test('a size takes the cost and new price of the one before it, unless it is priced apart', async ({
  page,
}) => {
  const size = (name, position, fields) => [
    `Skirt · ${name}`,
    { family: { id: 'skirt', name: 'Skirt', size: name, colour: null, position }, ...fields },
  ];
  const sizes = [
    size('S', 0),
    size('M', 1),
    size('L', 2, { codes: ['8690000000011'] }),
    size('XL', 3, { salePrice: 15000 }),
  ];
  await openStock(page, Object.fromEntries(sizes));
  await startLine(page, 'Skirt');
  await field(page, 'Unit cost').fill('100');
  await field(page, 'New sale price (optional)').fill('135');
  await press(page, 'Done', /^Skirt · M/, 'Done', /^Skirt · XL/, 'Done');
  await expect(field(page, 'Search or scan a product')).toBeFocused();
  await scan(page, '8690000000011');
  await expect(field(page, 'New sale price (optional)')).toHaveValue('135.00');
  await press(page, 'Done', 'Save purchase · ₺390.00');
  await sees(page, '₺135.00 – ₺150.00');
});

test('a supplier with a usual term is bought from on account, and a cost above the wholesale price warns', async ({
  page,
}) => {
  await openStock(page, { Tea: { wholesalePrice: 10000 } }, (shop) =>
    shop.saveParty(partyDraft('Mill', 'supplier', { termDays: 30 })),
  );
  await press(page, 'New purchase', 'Choose a supplier', /^Mill/);
  await field(page, 'Search or scan a product').fill('tea');
  await press(page, /^Tea In stock/);
  await field(page, 'Unit cost').fill('105');
  await sees(page, /^The wholesale or case price is below/);
  await press(page, 'Done', 'Save purchase · ₺105.00');
  await openTab(page, 'Ledger');
  await page.getByRole('radio', { name: /^Suppliers/ }).click();
  await press(page, /^Mill/, 'New purchase', /^Tea In stock/, 'Done', 'Save purchase · ₺105.00');
  await sees(page, 'Balance ₺210.00');
});
