import type { FamilyMember } from '../types/products';

/** "Linen Shirt · M · Black". */
export const memberName = ({ name, size, colour }: Pick<FamilyMember, 'name' | 'size' | 'colour'>): string =>
  [name, size, colour].filter(Boolean).join(' · ');

/** Where a member stands in its family's grid: sizes go in a row for each colour, and colours alone share one row. */
export function gridPlace(member: Pick<FamilyMember, 'size' | 'colour'> | null) {
  const colour = member?.colour ?? null;
  return member?.size ? { row: colour, label: member.size } : { row: null, label: colour };
}
