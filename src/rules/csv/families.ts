// The family that each size of a file goes into.
import type { FamilyMember, Product } from '../../types/products';
import { obtain } from '../collections';
import { memberName } from '../family';
import { inSlices, type Pace } from '../slices';
import { caseKey } from '../text';
import type { ProductRow } from './productRows';

interface Family {
  id: string;
  name: string;
  nextPosition: number;
  members: Set<string>;
}

/**
 * Makes a function that places a size after the others of its style. A style goes on the saved family of its name,
 * or where there are several, on the one that holds its other sizes.
 */
export async function familyPlacer(
  saved: Product[],
  matched: { row: ProductRow; old?: Product }[],
  newId: () => string,
  pace: Pace,
) {
  const empty = (id: string, name: string): Family => ({ id, name, nextPosition: 0, members: new Set() });
  const [byId, unclaimed, byStyle] = [
    new Map<string, Family>(),
    new Map<string, Family>(),
    new Map<string, Family>(),
  ];
  await inSlices(saved, pace, ({ name, family: member }) => {
    if (!member) return;
    const family = obtain(byId, member.id, () => empty(member.id, member.name));
    family.nextPosition = Math.max(family.nextPosition, member.position + 1);
    family.members.add(caseKey(name));
    unclaimed.set(caseKey(member.name), family);
  });

  function claim(style: string, family: Family) {
    byStyle.set(style, family);
    unclaimed.delete(caseKey(family.name));
  }
  for (const {
    row: { member },
    old,
  } of matched) {
    const family = member && !byStyle.has(member.style) && byId.get(old?.family?.id ?? '');
    if (family && caseKey(family.name) === caseKey(member.name)) claim(member.style, family);
  }

  return ({ style, ...member }: NonNullable<ProductRow['member']>): FamilyMember => {
    const key = caseKey(memberName(member));
    const known = byStyle.get(style) ?? unclaimed.get(caseKey(member.name));
    // A family holds each size and colour once.
    const family = known && !known.members.has(key) ? known : empty(newId(), member.name);
    claim(style, family);
    family.members.add(key);
    return { ...member, id: family.id, name: family.name, position: family.nextPosition++ };
  };
}
