// Each kind of record, described once: what it holds, and what it does to stock, balance, reports and cash.
import type { Description } from '../types/kinds';
import {
  ADJUST_REASONS,
  DRAWER_REASONS,
  ENTRY_REASONS,
  EXPENSE_CATEGORIES,
  METHODS,
  OWN_CASH_REASONS,
  PARTY_TYPES,
  PAYMENT_REASONS,
  PAY_METHODS,
  type PartyType,
  type RecordKind,
  type RecordOf,
  type ShopRecord,
  type VoidableKind,
} from '../types/records';
import { fromKeys } from './collections';
import * as parts from './figureParts';

const NONE = [null] as const;
const nothing = () => 0;
const onAccount = ({ method, total }: ShopRecord) => (method === 'credit' ? total : 0);
const offAccount = (record: ShopRecord) => 0 - onAccount(record);

export const KINDS: { [Kind in RecordKind]: Description<Kind, RecordOf<Kind>> } = {
  sale: {
    methods: METHODS,
    reasons: NONE,
    party: 'customer',
    parents: [null, 'return'],
    total: 'lines',
    goods: { moves: -1, costing: 'takes' },
    voided: 'returns',
    correctable: true,
    balance: onAccount,
    sold: 1,
    volume: 1,
    money: parts.saleSplit,
    figures: { sales: parts.total, saleCount: () => 1, cost: parts.cost, uncosted: parts.uncosted },
  },
  return: {
    methods: METHODS,
    reasons: NONE,
    party: 'customer',
    parents: ['sale'],
    total: 'lines',
    goods: { moves: 1, costing: 'returns' },
    voided: 'follows',
    correctable: false,
    balance: offAccount,
    sold: -1,
    volume: 0,
    money: parts.paidAs('Refunds'),
    figures: { returns: parts.total, returnedCost: parts.cost, uncosted: (own) => 0 - parts.uncosted(own) },
  },
  purchase: {
    methods: METHODS,
    reasons: NONE,
    party: 'supplier',
    parents: NONE,
    total: 'lines',
    goods: { moves: 1, costing: 'brings' },
    voided: 'dropsOut',
    correctable: true,
    balance: onAccount,
    sold: 0,
    volume: 1,
    money: parts.paidAs('Purchases'),
    figures: { purchases: parts.total },
  },
  sendBack: {
    methods: METHODS,
    reasons: NONE,
    party: 'supplier',
    parents: NONE,
    total: 'lines',
    goods: { moves: -1, costing: 'takes' },
    voided: 'follows',
    correctable: true,
    balance: offAccount,
    sold: 0,
    volume: -1,
    money: parts.paidAs('SentBack'),
    figures: { sentBack: parts.total, sentBackGain: parts.gain },
  },
  payment: {
    methods: PAY_METHODS,
    reasons: PAYMENT_REASONS,
    party: 'stated',
    total: 'amount',
    parents: [null, 'sale', 'purchase'],
    goods: null,
    voided: 'follows',
    correctable: true,
    balance: ({ reason, total }) => (reason === 'refund' ? total : 0 - total),
    sold: 0,
    volume: 0,
    money: parts.paymentFlows,
    figures: { collected: parts.settledBy('customer'), supplierPaid: parts.settledBy('supplier') },
  },
  entry: {
    methods: NONE,
    reasons: ENTRY_REASONS,
    party: 'stated',
    parents: NONE,
    total: 'signed',
    goods: null,
    voided: 'follows',
    correctable: true,
    balance: parts.total,
    sold: 0,
    volume: 0,
    money: {},
    figures: { writeOffs: parts.writtenOff },
  },
  expense: {
    methods: PAY_METHODS,
    reasons: EXPENSE_CATEGORIES,
    party: null,
    parents: NONE,
    total: 'amount',
    goods: null,
    voided: 'follows',
    correctable: true,
    balance: nothing,
    sold: 0,
    volume: 0,
    money: parts.paidAs('Expenses'),
    figures: { expenses: parts.total, ...parts.byReason(EXPENSE_CATEGORIES, 'Spent') },
  },
  income: {
    methods: PAY_METHODS,
    reasons: NONE,
    party: null,
    parents: NONE,
    total: 'amount',
    goods: null,
    voided: 'follows',
    correctable: true,
    balance: nothing,
    sold: 0,
    volume: 0,
    money: parts.paidAs('Income'),
    figures: { income: parts.total },
  },
  ownCash: {
    methods: NONE,
    reasons: OWN_CASH_REASONS,
    party: null,
    parents: [null, 'drawer'],
    total: 'amount',
    goods: null,
    voided: 'follows',
    correctable: true,
    balance: nothing,
    sold: 0,
    volume: 0,
    money: parts.byReason(OWN_CASH_REASONS, ''),
    figures: {},
  },
  drawer: {
    methods: NONE,
    reasons: DRAWER_REASONS,
    party: null,
    parents: NONE,
    total: 'amount',
    goods: null,
    voided: 'follows',
    correctable: false,
    balance: nothing,
    sold: 0,
    volume: 0,
    money: {},
    figures: {},
  },
  adjust: {
    methods: NONE,
    reasons: ADJUST_REASONS,
    party: null,
    total: null,
    parents: [null, 'sale', 'purchase', 'sendBack'],
    goods: { moves: 1, costing: 'takes' },
    voided: 'follows',
    correctable: false,
    balance: nothing,
    sold: 0,
    volume: 0,
    money: {},
    figures: parts.adjusted,
  },
  opening: {
    methods: NONE,
    reasons: NONE,
    party: 'stated',
    parents: NONE,
    total: 'signed',
    goods: null,
    voided: null,
    correctable: false,
    balance: parts.total,
    sold: 0,
    volume: 0,
    money: {},
    figures: {},
  },
  start: {
    methods: NONE,
    reasons: NONE,
    party: null,
    parents: NONE,
    total: null,
    goods: { moves: 1, costing: 'notes' },
    voided: null,
    correctable: false,
    balance: nothing,
    sold: 0,
    volume: 0,
    money: {},
    figures: {},
  },
  cost: {
    methods: NONE,
    reasons: NONE,
    party: null,
    parents: NONE,
    total: null,
    goods: { moves: 0, costing: 'sets' },
    voided: null,
    correctable: false,
    balance: nothing,
    sold: 0,
    volume: 0,
    money: {},
    figures: {},
  },
  void: {
    methods: NONE,
    reasons: 'parentKind',
    party: null,
    parents: [],
    total: null,
    goods: 'reversed',
    voided: null,
    correctable: false,
    balance: nothing,
    sold: 0,
    volume: 0,
    money: {},
    figures: {},
  },
};

export type KindDescription = Description<RecordKind, ShopRecord>;

export const kindOf = ({ kind }: Pick<ShopRecord, 'kind'>) => KINDS[kind] as KindDescription;

export const kindsWhere = (holds: (description: KindDescription) => unknown): RecordKind[] =>
  (Object.keys(KINDS) as RecordKind[]).filter((kind) => holds(kindOf({ kind })));

/** What the owner enters, and can take back. */
export const VOIDABLE_KINDS = kindsWhere(({ voided }) => voided);

/** Goods that change hands with one side, either way. */
export const TRADE_WITH = fromKeys(PARTY_TYPES, (side) => kindsWhere(({ party }) => party === side));

export const isVoidable = <Own extends ShopRecord>(record: Own): record is Own & RecordOf<VoidableKind> =>
  kindOf(record).voided !== null;

/** The side of the ledger on which its party is, or would be. */
export function sideOf(record: ShopRecord): PartyType | null {
  const { party } = kindOf(record);
  return party === 'stated' ? record.side : party;
}

/** Whether it undoes a part of a sale or a purchase. */
export const goesBack = (record: Pick<ShopRecord, 'kind'>): boolean =>
  kindOf(record).sold + kindOf(record).volume < 0;
