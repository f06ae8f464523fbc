// The app's one door to its data. Each action runs in its turn, and each write in one transaction.
import { stampOf } from '../rules/days';
import type { Storage } from '../types/storage';
import { audit } from './audit';
import { checkBackup, eraseAll, restoreBackup, undoRestore } from './backup/restore';
import { backupStatus, markBackedUp } from './backup/status';
import { writeBackup } from './backup/write';
import * as catalogue from './catalogue';
import type { Context } from './context';
import { salesRecostedBy } from './costRepair';
import { drawer, saveClosing } from './drawer';
import * as parties from './parties';
import * as payments from './payments';
import * as products from './products';
import { savePurchase } from './purchases';
import * as records from './records';
import * as reports from './reports';
import * as sales from './sales';
import { getSettings, saveSettings } from './settings';
import * as stock from './stock';
import * as history from './timeline';
import * as transfer from './transfer';

interface Dependencies {
  storage: Storage;
  now: () => Date;
  newId: () => string;
}

function actionsOn({ storage, now, newId }: Dependencies) {
  const through =
    (mode: 'read' | 'write' | 'replace' | 'rehearse') =>
    <Args extends unknown[], Result>(action: (context: Context, ...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> =>
      storage[mode]((tables) => action({ tables, stamp: stampOf(now()), newId }, ...args));
  const read = through('read');
  const write = through('write');

  const reads = {
    getSettings: read(getSettings),

    productFacts: read(products.productFacts),
    priceList: read(catalogue.priceList),
    listProducts: read(catalogue.listProducts),
    getProducts: read(catalogue.getProducts),
    scan: read(catalogue.scan),
    stockSummary: read(catalogue.stockSummary),
    categories: read(catalogue.categories),

    listMovements: read(stock.listMovements),
    productSuppliers: read(stock.productSuppliers),
    reorderList: read(stock.reorderList),

    loadCarts: read(sales.loadCarts),
    getRecord: read(records.getRecord),
    listRecords: read(records.listRecords),
    salesRecostedBy: read(salesRecostedBy),

    partyFacts: read(parties.partyFacts),
    getParties: read(parties.getParties),
    listParties: read(parties.listParties),
    ledgerSummary: read(parties.ledgerSummary),
    timeline: read(history.timeline),
    statement: read(history.statement),
    usualProducts: read(history.usualProducts),

    report: read(reports.report),
    productPerformance: read(reports.productPerformance),
    slowMovers: read(reports.slowMovers),
    partyVolumes: read(reports.partyVolumes),
    recordsBehind: read(reports.recordsBehind),
    drawer: read(drawer),

    planImport: read(transfer.planImport),
    exportProducts: read(transfer.exportProducts),
    exportLedger: read(transfer.exportLedger),
    exportSales: read(transfer.exportSales),

    exportBackup: read(writeBackup),
    backupStatus: read(backupStatus),
    audit: () => storage.read(audit),
  };

  const writes = {
    saveSettings: write(saveSettings),

    saveProduct: write(products.saveProduct),
    setProductArchived: write(products.setProductArchived),
    deleteProduct: write(products.deleteProduct),
    changePrices: write(products.changePrices),
    rankBestSellers: write(catalogue.rankBestSellers),

    adjustStock: write(stock.adjustStock),

    saveSale: write(sales.saveSale),
    saveReturn: write(sales.saveReturn),
    saveCarts: write(sales.saveCarts),
    savePurchase: write(savePurchase),
    recordPayment: write(payments.recordPayment),
    recordEntry: write(payments.recordEntry),
    recordExpense: write(payments.recordExpense),
    voidRecord: write(records.voidRecord),

    saveParty: write(parties.saveParty),
    setPartyArchived: write(parties.setPartyArchived),
    deleteParty: write(parties.deleteParty),

    saveClosing: write(saveClosing),

    runImport: write(transfer.runImport),

    markBackedUp: write(markBackedUp),
    checkBackup: through('rehearse')(checkBackup),
    restoreBackup: through('replace')(restoreBackup),
    undoRestore: through('replace')(undoRestore),
    async eraseAll() {
      await storage.replace(eraseAll);
      // The shop is gone by now, so a disk too full to compact must not read as "nothing was changed".
      await storage.compact().catch(() => undefined);
    },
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
