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

export function createRepository({ storage, now, newId }: Dependencies) {
  const through =
    (mode: 'read' | 'write' | 'replace' | 'rehearse') =>
    <Args extends unknown[], Result>(action: (context: Context, ...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> =>
      storage[mode]((tables) => action({ tables, stamp: stampOf(now()), newId }, ...args));
  const read = through('read');
  const write = through('write');

  return {
    getSettings: read(getSettings),
    saveSettings: write(saveSettings),

    saveProduct: write(products.saveProduct),
    productFacts: read(products.productFacts),
    setProductArchived: write(products.setProductArchived),
    deleteProduct: write(products.deleteProduct),
    changePrices: write(products.changePrices),
    priceList: read(catalogue.priceList),
    listProducts: read(catalogue.listProducts),
    getProducts: read(catalogue.getProducts),
    scan: read(catalogue.scan),
    stockSummary: read(catalogue.stockSummary),
    categories: read(catalogue.categories),
    rankBestSellers: write(catalogue.rankBestSellers),

    adjustStock: write(stock.adjustStock),
    listMovements: read(stock.listMovements),
    productSuppliers: read(stock.productSuppliers),
    reorderList: read(stock.reorderList),

    saveSale: write(sales.saveSale),
    saveReturn: write(sales.saveReturn),
    loadCarts: read(sales.loadCarts),
    saveCarts: write(sales.saveCarts),
    savePurchase: write(savePurchase),
    recordPayment: write(payments.recordPayment),
    recordEntry: write(payments.recordEntry),
    recordExpense: write(payments.recordExpense),
    getRecord: read(records.getRecord),
    listRecords: read(records.listRecords),
    voidRecord: write(records.voidRecord),
    salesRecostedBy: read(salesRecostedBy),

    saveParty: write(parties.saveParty),
    partyFacts: read(parties.partyFacts),
    setPartyArchived: write(parties.setPartyArchived),
    deleteParty: write(parties.deleteParty),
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
    saveClosing: write(saveClosing),

    planImport: read(transfer.planImport),
    runImport: write(transfer.runImport),
    exportProducts: read(transfer.exportProducts),
    exportLedger: read(transfer.exportLedger),
    exportSales: read(transfer.exportSales),

    exportBackup: read(writeBackup),
    backupStatus: read(backupStatus),
    markBackedUp: write(markBackedUp),
    checkBackup: through('rehearse')(checkBackup),
    restoreBackup: through('replace')(restoreBackup),
    undoRestore: through('replace')(undoRestore),
    async eraseAll() {
      await storage.replace(eraseAll);
      // The shop is gone by now, so a disk too full to compact must not read as "nothing was changed".
      await storage.compact().catch(() => undefined);
    },
    audit: () => storage.read(audit),
  };
}

export type Repository = ReturnType<typeof createRepository>;
