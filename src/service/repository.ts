// The app's one door to its data. Each action runs in its turn, and each write in one transaction.
import { ALL_TIME, inRange, stampOf } from '../rules/days';
import { ensure } from '../rules/refusal';
import type { Storage } from '../types/storage';
import { audit } from './audit/audit';
import { backupStatus, markBackedUp } from './backup/status';
import { writeBackup } from './backup/write';
import * as carts from './carts';
import * as catalogue from './catalogue';
import { clockDoubt } from './clock';
import type { Context } from './context';
import { salesRecostedBy } from './costs';
import { countDrawer, drawer } from './drawer';
import * as csv from './exports';
import { planImport, runImport } from './imports';
import { overview } from './overview';
import { familyMembers } from './families';
import * as familyEdits from './familyEdits';
import * as parties from './parties';
import * as payments from './payments';
import * as picking from './picking';
import * as products from './products';
import { savePurchase, saveSendBack } from './purchases';
import * as records from './records';
import { recordsAbout, recordsBehind } from './reportRecords';
import * as reports from './reports';
import * as repricing from './repricing';
import * as sales from './sales';
import { getSettings, saveSettings } from './settings';
import * as stock from './stock';
import * as supply from './supply';
import * as history from './timeline';
import { keepUnfinished, loadUnfinished } from './unfinished';
import { pricesSetBy, voidRecord } from './voids';

interface Dependencies {
  storage: Storage;
  now: () => Date;
  newId: () => string;
  /** Takes the safety copy. If that fails, so does the import. */
  beforeImport?: () => Promise<void>;
}

function actionsOn({ storage, now, newId, beforeImport }: Dependencies) {
  const through =
    (mode: 'read' | 'write' | 'snapshot') =>
    <Args extends unknown[], Result>(action: (context: Context, ...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> =>
      storage[mode]((tables) => action({ tables, stamp: stampOf(now()), newId }, ...args));
  const read = through('read');
  const snapshot = through('snapshot');
  /** A write that leaves the shop's books as they are, so that no backup is due for it. */
  const keep = through('write');
  const write: typeof keep = (action) =>
    keep(async (context, ...args) => {
      ensure(inRange(context.stamp.day, ALL_TIME), 'badClock');
      await context.tables.noteChange(context.stamp.createdAt);
      return action(context, ...args);
    });
  const afterCopy: typeof keep =
    (action) =>
    async (...args) => {
      await beforeImport?.();
      return write(action)(...args);
    };

  const reads = {
    getSettings: read(getSettings),

    productFacts: read(products.productFacts),
    productNamesake: read(products.productNamesake),
    lastPriceChange: read(repricing.lastPriceChange),
    familyFacts: read(familyEdits.familyFacts),
    familyMembers: read(familyMembers),
    priceList: read(catalogue.priceList),
    listProducts: read(catalogue.listProducts),
    getProducts: read(catalogue.getProducts),
    scan: read(catalogue.scan),
    pickProducts: read(picking.pickProducts),
    pricesPaid: read(picking.pricesPaid),
    stockSummary: read(catalogue.stockSummary),
    categories: read(catalogue.categories),

    loadUnfinished: read(loadUnfinished),
    listMovements: read(stock.listMovements),
    productSuppliers: read(stock.productSuppliers),
    supplyOf: read(supply.supplyOf),
    goodsBought: read(supply.goodsBought),
    startGoodsForm: read(supply.startGoodsForm),
    reorderList: read(stock.reorderList),

    loadCarts: read(carts.loadCarts),
    getRecord: read(records.getRecord),
    listRecords: read(records.listRecords),
    pricesSetBy: read(pricesSetBy),
    clockDoubt: read(clockDoubt),
    salesRecostedBy: read(salesRecostedBy),

    partyFacts: read(parties.partyFacts),
    getParties: read(parties.getParties),
    listParties: read(parties.listParties),
    ledgerSummary: read(parties.ledgerSummary),
    ledgerBands: read(parties.ledgerBands),
    partyNamesakes: read(parties.namesakes),
    timeline: read(history.timeline),
    statement: read(history.statement),
    usualProducts: read(history.usualProducts),

    overview: read(overview),
    report: read(reports.report),
    topProducts: read(reports.topProducts),
    groupingsInUse: read(reports.groupingsInUse),
    groupPerformance: read(reports.groupPerformance),
    missingCosts: read(reports.missingCosts),
    productPerformance: read(reports.productPerformance),
    slowMovers: read(reports.slowMovers),
    partyVolumes: read(reports.partyVolumes),
    recordsBehind: read(recordsBehind),
    recordsAbout: read(recordsAbout),
    drawer: read(drawer),

    planImport: read(planImport),
    exportProducts: snapshot(csv.exportProducts),
    exportLedger: snapshot(csv.exportLedger),
    exportSales: snapshot(csv.exportSales),

    exportBackup: snapshot(writeBackup),
    backupStatus: read(backupStatus),
    audit: () => storage.read(audit),
  };

  const writes = {
    saveSettings: write(saveSettings),

    saveProduct: write(products.saveProduct),
    saveProducts: write(products.saveProducts),
    saveCosts: write(products.saveCosts),
    setProductArchived: write(products.setProductArchived),
    deleteProduct: write(products.deleteProduct),
    rankBestSellers: keep(picking.rankBestSellers),
    setPinned: write(picking.setPinned),
    addCode: write(picking.addCode),
    saveFamily: write(familyEdits.saveFamily),
    setFamilyArchived: write(familyEdits.setFamilyArchived),
    deleteFamily: write(familyEdits.deleteFamily),
    savePriceChange: write(repricing.savePriceChange),
    takeBackPriceChange: write(repricing.takeBackPriceChange),

    keepUnfinished: keep(keepUnfinished),
    adjustStock: write(stock.adjustStock),

    saveSale: write(sales.saveSale),
    saveReturn: write(sales.saveReturn),
    saveCarts: keep(carts.saveCarts),
    savePurchase: write(savePurchase),
    saveSendBack: write(saveSendBack),
    recordPayment: write(payments.recordPayment),
    recordEntry: write(payments.recordEntry),
    recordExpense: write(payments.recordExpense),
    recordIncome: write(payments.recordIncome),
    recordOwnCash: write(payments.recordOwnCash),
    voidRecord: write(voidRecord),

    saveParty: write(parties.saveParty),
    setPartyArchived: write(parties.setPartyArchived),
    deleteParty: write(parties.deleteParty),

    countDrawer: write(countDrawer),

    runImport: afterCopy(runImport),

    markBackedUp: keep(markBackedUp),
  };

  return { reads, writes };
}

type Actions = ReturnType<typeof actionsOn>;
export type Reads = Actions['reads'];
export type Writes = Actions['writes'];
export type Repository = Reads & Writes;

export function createRepository(dependencies: Dependencies): Repository {
  const { reads, writes } = actionsOn(dependencies);
  return { ...reads, ...writes };
}
