import { expect, test } from '@jest/globals';
import { TRADE_WITH, VOIDABLE_KINDS, goesBack, isVoidable, kindsWhere, sideOf } from '@/src/rules/kinds';
import { record } from '../support/records';

const kindsThat = (holds) => kindsWhere(() => true).filter((kind) => holds(record(kind)));
const CORRECTABLE = ['sale', 'purchase', 'sendBack', 'payment', 'entry', 'expense', 'income', 'ownCash'];

test('all that the owner enters can be voided, but no opening balance, starting quantity, typed cost or void', () => {
  expect(kindsThat((each) => !isVoidable(each))).toEqual(['opening', 'start', 'cost', 'void']);
  expect(new Set(VOIDABLE_KINDS)).toEqual(new Set([...CORRECTABLE, 'return', 'drawer', 'adjust']));
});

test('a return, a count and an adjustment are voided, never corrected', () => {
  expect(kindsWhere(({ correctable }) => correctable)).toEqual(CORRECTABLE);
});

test('goods go out to customers and come in from suppliers, and back either way', () => {
  expect(TRADE_WITH).toEqual({ customer: ['sale', 'return'], supplier: ['purchase', 'sendBack'] });
  expect(kindsThat(goesBack)).toEqual(['return', 'sendBack']);
});

test('a payment, an entry and an opening balance are on the side of their party', () => {
  const withSupplier = kindsThat((each) => sideOf({ ...each, side: 'supplier' }) === 'supplier');
  expect(withSupplier).toEqual(['purchase', 'sendBack', 'payment', 'entry', 'opening']);
});
