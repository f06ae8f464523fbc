import type { Quantity } from './records';

export const LANGUAGES = ['en', 'tr'] as const;
export const LABEL_READINGS = ['weight', 'price'] as const;
export const CATEGORY_COLOURS = ['green', 'amber', 'red', 'blue', 'teal', 'stone', 'accent'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LabelReading = (typeof LABEL_READINGS)[number];
export type CategoryColour = (typeof CATEGORY_COLOURS)[number];

export interface Settings {
  shopName: string;
  currency: string;
  defaultLowStock: Quantity;
  language: Language;
  /** Address, phone or IBAN, for receipts, statements and reminders. */
  shopDetails: string | null;
  /** What a scale's label holds. Null until the owner has said. */
  scaleLabels: LabelReading | null;
  /** By each category's `caseKey`. */
  categoryColours: { category: string; colour: CategoryColour }[];
  createdAt: string;
}
