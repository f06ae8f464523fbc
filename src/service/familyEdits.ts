// Saving and removing a whole style at once.
import { PLAIN_PRODUCT } from '../rules/blanks';
import { memberName } from '../rules/family';
import { cellKey, gridProblem, memberGrid } from '../rules/familyGrid';
import { Refusal, checked, ensure } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import type { FamilyDraft, ProductDraft } from '../types/drafts';
import type { Product } from '../types/products';
import type { Context } from './context';
import { familyMembers } from './families';
import { deleteProduct, factsOf, saveProducts, setProductArchived } from './products';

const everyMember = (context: Context, id: string) => familyMembers(context, id, { archivedToo: true });

/** The member that new sizes take after. */
const leaderOf = (members: Product[]) => members.find(({ archived }) => !archived) ?? members[0];

export async function familyFacts(context: Context, id: string) {
  const members = await everyMember(context, id);
  const leader = leaderOf(members);
  return leader ? { ...(await factsOf(context.tables, leader, members)), members } : null;
}

/** A boutique holds one or two of a size, so with the shop's threshold all of it would be low. */
const NEW_STYLE = { ...PLAIN_PRODUCT, lowStock: 0, salePrice: undefined };

/**
 * Makes the members that the grid lacks, and passes the changes on to the saved ones. A gap that the grid already had
 * stays one unless something is typed into it, and a member that is left off the grid stays, at the end. An archived
 * size or colour that is added again comes back.
 */
export async function saveFamily(context: Context, { changes, ...draft }: FamilyDraft): Promise<Product[]> {
  const { id, name, cells, ...axes } = checked(schemas.familyDraft, draft);
  const problem = gridProblem(axes);
  if (problem) throw new Refusal(problem);
  const members = await everyMember(context, id);
  const typed = new Map(cells.map((cell) => [cellKey(cell), cell]));
  const { cells: places, leftOff } = memberGrid(axes, members);
  const grid = places.flatMap(({ added, holds, ...cell }) => {
    const { code, startingQuantity = null } = typed.get(cellKey(cell)) ?? {};
    const wanted = holds || added || code || startingQuantity !== null;
    return wanted ? { ...cell, product: holds?.product, code, startingQuantity } : [];
  });
  const untyped = { code: undefined, startingQuantity: null };
  const model = leaderOf(members) ?? NEW_STYLE;

  const drafts = [...grid, ...leftOff.map((cell) => ({ ...cell, ...untyped }))].map(
    ({ size, colour, product, code, startingQuantity }, position): ProductDraft => {
      const family = { id, name, size, colour, position };
      const base = product
        ? { ...product, costPrice: undefined }
        : { ...model, id: context.newId(), codes: [] };
      const salePrice = changes.salePrice ?? base.salePrice;
      ensure(salePrice !== undefined, 'required');
      const codes = code === undefined ? base.codes : [code ?? [], base.codes.slice(1)].flat();
      const pack = product ? product.pack : null;
      return {
        ...base,
        ...changes,
        name: memberName(family),
        family,
        salePrice,
        codes,
        pack,
        startingQuantity,
      };
    },
  );
  await saveProducts(context, drafts);
  for (const { added, holds } of places)
    if (added && holds?.product.archived) await setProductArchived(context, holds.product.id, false);
  return familyMembers(context, id);
}

export async function setFamilyArchived(context: Context, id: string, archived: boolean) {
  for (const member of await everyMember(context, id)) await setProductArchived(context, member.id, archived);
}

export async function deleteFamily(context: Context, id: string) {
  for (const member of await everyMember(context, id)) await deleteProduct(context, member.id);
}
