// Records and lines for worked cases that need no storage.
import { expect } from '@jest/globals';
import { PLAIN_PRODUCT } from '@/src/rules/blanks';
import { BLANK_LINE, BLANK_RECORD } from '@/src/rules/records';

export const line = (fields = {}) => ({ ...BLANK_LINE, position: 0, productId: 'tea', ...fields });

export const record = (kind, fields = {}) => ({
  ...BLANK_RECORD,
  kind,
  day: '2026-03-02',
  hour: 9,
  lines: [],
  ...fields,
});

export const product = (fields = {}) => ({
  ...PLAIN_PRODUCT,
  id: 'tea',
  name: 'Tea',
  salePrice: 12000,
  costPrice: 9000,
  quantity: 10000,
  counted: true,
  archived: false,
  ...fields,
});

export const refuses = (rule, problem) => expect(rule).toThrow(expect.objectContaining({ problem }));
