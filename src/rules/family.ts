import type { FamilyMember } from '../types/records';

/** "Linen Shirt · M · Black". */
export const memberName = ({ name, size, colour }: Pick<FamilyMember, 'name' | 'size' | 'colour'>): string =>
  [name, size, colour].filter(Boolean).join(' · ');
