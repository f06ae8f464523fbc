import { expect, test } from '@jest/globals';
import { billByAmount, saleByAmount } from '@/src/rules/ledger';
import { workedCases } from '../support/books';
import { partyDraft } from '../support/shop';

const ids = async (shop, filter) => (await shop.listParties(filter)).items.map(({ id }) => id);

workedCases((inShop) => {
  test(
    'a debt written by its amount is a sale, and cash lent leaves the drawer',
    inShop(async ({ shop, pay, party, figures, drawer }) => {
      await shop.countDrawer({ id: 'count', counted: 50000 });
      const sale = await shop.saveSale(
        saleByAmount({ id: 's', partyId: 'cafe', amount: 14000, note: 'Bread' }),
      );
      await pay('lent', 'cafe', 5000, { refund: true });
      expect(sale).toMatchObject({ note: null, lines: [{ name: 'Bread', total: 14000 }] });
      expect((await figures(2)).sales).toBe(14000);
      expect([(await party('cafe')).balance, (await drawer()).expected]).toEqual([19000, 45000]);
    }),
  );

  test(
    'a bill entered by its amount is a purchase on account',
    inShop(async ({ shop, party, figures }) => {
      const bill = {
        id: 'b',
        partyId: 'mill',
        amount: 100001,
        note: 'A-17',
        due: '2026-03-31',
        instalments: 2,
      };
      expect((await shop.savePurchase(billByAmount(bill))).note).toBe('A-17');
      expect((await figures(2)).purchases).toBe(100001);
      expect((await party('mill')).dues).toEqual([
        { day: '2026-03-31', amount: 50001 },
        { day: '2026-04-30', amount: 50000 },
      ]);
    }),
  );

  test(
    '“Due” lists the latest payer last, and its totals follow payments, voids and the calendar',
    inShop(async ({ shop, at, pay }) => {
      const owe = (id, partyId, amount, due, instalments) =>
        shop.saveSale(saleByAmount({ id, partyId, amount, due, instalments }));
      const totals = () => shop.ledgerBands('customer', 'due');
      const due = (band) => ids(shop, { type: 'customer', view: 'due', band });
      for (const id of ['barber', 'tailor', 'kiosk']) await shop.saveParty(partyDraft(id));
      await owe('undated', 'kiosk', 7000, null);
      expect((await shop.ledgerSummary()).customer.dueCount).toBe(0);

      await owe('monday', 'tailor', 800, '2026-03-09');
      await owe('sunday', 'cafe', 400, '2026-03-08');
      await owe('wednesday', 'cafe', 200, '2026-03-04');
      await owe('parts', 'barber', 300, '2026-03-03', 3);
      await shop.savePurchase(billByAmount({ id: 'bill', partyId: 'mill', amount: 9000, due: '2026-03-04' }));
      at(4);
      expect([await totals(), await shop.ledgerBands('supplier', 'due')]).toEqual([
        [100, 200, 400],
        [0, 9000, 0],
      ]);
      expect(await Promise.all([null, 0, 1, 2].map(due))).toEqual([
        ['barber', 'cafe', 'tailor'],
        ['barber'],
        ['cafe'],
        ['cafe'],
      ]);
      expect((await shop.ledgerSummary()).customer.dueCount).toBe(3);

      await pay('p', 'barber', 100);
      expect([await totals(), await due(null)]).toEqual([
        [0, 200, 400],
        ['cafe', 'tailor', 'barber'],
      ]);
      await shop.voidRecord('p');
      await shop.saveParty(partyDraft('cafe', 'customer', { name: 'Renamed' }));
      at(8);
      expect([await totals(), await due(2)]).toEqual([[300, 400, 0], []]);
    }),
  );

  test(
    'a search finds notes, the archived, and a phone however it is spelled',
    inShop(async ({ shop, sell }) => {
      await shop.saveParty(
        partyDraft('cafe', 'customer', { phone: '0 (555) 000-11-22', note: 'Monday route' }),
      );
      await shop.saveParty(
        partyDraft('mill', 'supplier', { phone: '+90 555 700 33 44', note: 'Driver 0555 800 55 66' }),
      );
      await shop.saveParty(partyDraft('old', 'customer', { name: 'Müşteri 12', note: 'MONDAY' }));
      await shop.setPartyArchived('old', true);
      const found = {
        'route monday': ['cafe'],
        monday: ['cafe', 'old'],
        'musteri 12': ['old'],
        '%': [],
        '5550001122': ['cafe'],
        '+905550001122': ['cafe'],
        '0090 555 000 11 22': ['cafe'],
        '+90 (555) 000 1': ['cafe'],
        '05557003344': ['mill'],
        'mill 0555-700': ['mill'],
        '(0555) 700 33': ['mill'],
        '5558005566': ['mill'],
        '0555 000 11 23': [],
      };
      for (const [text, expected] of Object.entries(found))
        expect([text, await ids(shop, { text })]).toEqual([text, expected]);
      expect(await ids(shop, { type: 'customer' })).toEqual(['cafe']);

      await sell('s', [['tea', 1000]], { partyId: 'cafe' });
      expect((await shop.listRecords({ kinds: ['sale'], text: 'monday' })).items).toEqual([]);
    }),
  );

  test(
    'a namesake is found whatever the case or spacing, among the archived too',
    inShop(async ({ shop }) => {
      await shop.saveParty(partyDraft('first', 'customer', { name: 'Işık Kafe' }));
      await shop.saveParty(partyDraft('longer', 'customer', { name: 'Işık Kafe 2' }));
      await shop.setPartyArchived('first', true);
      expect(await shop.partyNamesakes('customer', ' ISIK  kafe')).toMatchObject([{ id: 'first' }]);
      expect(await shop.partyNamesakes('supplier', 'Işık Kafe')).toEqual([]);
    }),
  );

  test(
    'those in credit are listed apart',
    inShop(async ({ shop, pay }) => {
      await shop.saveParty(partyDraft('barber', 'customer', { opening: { amount: 900 } }));
      await pay('p', 'cafe', 500);
      expect(await ids(shop, { type: 'customer', view: 'inCredit' })).toEqual(['cafe']);
      expect((await shop.ledgerSummary()).customer).toMatchObject({ owed: 900, inCredit: 500 });
    }),
  );
});
