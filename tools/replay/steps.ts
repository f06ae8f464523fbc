import type { PaidNow } from '@/src/types/drafts';
import type { AdjustReason, ExpenseCategory, Method, PartyType, PayMethod, Unit } from '@/src/types/records';
import type { Language } from '@/src/types/settings';
import type { ImportStep } from './importPreview';

/** In units, or as a plain count of packs. */
export interface Goods {
  product?: string;
  qty?: number;
  packs?: number;
  amount?: number;
}

interface Trade {
  party?: string;
  paidNow?: PaidNow;
  due?: string;
  instalments?: number;
}

interface SupplierTrade extends Trade {
  method: PayMethod | 'account';
  lines: (Goods & { cost?: number; total?: number })[];
}

interface Steps {
  settings: { language: Language };
  product: {
    name: string;
    price: number;
    cost?: number | null;
    qty?: number | null;
    unit?: Unit;
    code?: string;
    codes?: string[];
    pack?: { size: number; price?: number; code?: string };
    low?: number;
    tracked?: boolean;
  };
  party: { type: PartyType; name: string; opening?: number; phone?: string };
  sale: Trade & {
    method: Method;
    lines: (Goods & { price?: number })[];
    discount?: number;
    percent?: number;
    cardPart?: number;
  };
  return: { sale: string; method: Method; lines: { line: number; qty: number }[] };
  purchase: SupplierTrade;
  sendBack: SupplierTrade;
  payment: { party: string; amount: number; method: PayMethod; refund?: boolean };
  entry: { party: string; amount: number; due?: string };
  expense: { category: ExpenseCategory; amount: number; method: PayMethod };
  income: { amount: number; method: PayMethod };
  ownCash: { amount: number };
  drawer: { counted: number; opening?: boolean };
  adjust: { product: string; qty: number; reason: AdjustReason };
  cost: { product: string; cost: number | null; since?: string };
  void: object;
  import: ImportStep;
}

/** A step's label serves as the record's id. */
export type Action = {
  [Name in keyof Steps]: { do: Name; id?: string; date?: string } & Steps[Name];
}[keyof Steps];
