// What the shop, a product and a party have until the owner says otherwise.
import type { PartyDetails, ProductDetails } from '../types/drafts';
import type { Settings } from '../types/settings';
import { ONE } from './money';

export const DEFAULT_SETTINGS: Omit<Settings, 'shopName' | 'createdAt'> = {
  currency: '₺',
  defaultLowStock: 5 * ONE,
  language: 'en',
  shopDetails: null,
  scaleLabels: null,
  categoryColours: [],
};

export const PLAIN_PRODUCT: Omit<ProductDetails, 'name' | 'salePrice'> = {
  codes: [],
  unit: 'piece',
  wholesalePrice: null,
  pack: null,
  family: null,
  lowStock: null,
  warnLow: true,
  tracked: true,
  pinned: false,
  category: null,
};

export const PLAIN_PARTY: Omit<PartyDetails, 'id' | 'type' | 'name'> = {
  phone: null,
  note: null,
  creditLimit: null,
  wholesale: false,
  termDays: null,
};
