// A style's lists of sizes and colours, and the grid that they make.
import type { FamilyMember, Product } from '../types/products';
import { groupBy } from './collections';
import { LIMITS } from './limits';
import { caseKey } from './text';

export type Cell = Pick<FamilyMember, 'size' | 'colour'>;

export interface Axes {
  sizes: string[];
  colours: string[];
}

const keyOf = (name: string | null) => caseKey(name ?? '');
export const cellKey = ({ size, colour }: Cell): string => `${keyOf(size)}\n${keyOf(colour)}`;

/** Without blanks, and without repeats in any case. */
export const distinctNames = (names: string[]): string[] =>
  [...groupBy(names.filter(Boolean), caseKey).values()].flatMap((same) => same.slice(0, 1));

/** Reads "S, M, L". The comma of a half size, as in "37,5", parts nothing, and nor does any in a list with semicolons. */
export function namesIn(typed: string): string[] {
  const names = typed.includes(';') ? typed.split(';') : (typed.match(/(?:\d\d,5(?!\d)|[^,])+/g) ?? []);
  return distinctNames(names.map((name) => name.trim()));
}

export const typedNames = (names: string[]): string =>
  names.some((name) => name.includes(',')) ? `${names.join('; ')};` : names.join(', ');

/** Every name once. A row that lacks some sizes still says which come before which. */
function mergedOrder(rows: (string | null)[][]): string[] {
  const order: string[] = [];
  const placeOf = (name: string | null) => order.findIndex((known) => keyOf(known) === keyOf(name));
  for (const row of rows) {
    let before = order.length;
    for (const name of [...row].reverse()) {
      if (name && placeOf(name) < 0) order.splice(before, 0, name);
      if (name) before = placeOf(name);
    }
  }
  return order;
}

const axesOf = (cells: Cell[]): Axes => ({
  sizes: mergedOrder(
    [...groupBy(cells, ({ colour }) => colour).values()].map((row) => row.map(({ size }) => size)),
  ),
  colours: distinctNames(cells.map(({ colour }) => colour ?? '')),
});

const orNone = (names: string[]) => (names.length > 0 ? names : [null]);

export function gridProblem({ sizes, colours }: Axes) {
  if (sizes.length + colours.length === 0) return 'noSizes';
  return orNone(sizes).length * orNone(colours).length > LIMITS.familyMembers ? 'tooManySizes' : null;
}

/** A new name that stands where one went missing is that one, spelled anew. */
function traced(names: string[], earlier: string[]) {
  const [now, before] = [orNone(names), orNone(earlier)];
  const among = (list: (string | null)[], name: string | null) => list.map(keyOf).includes(keyOf(name));
  return now.map((name, index) => {
    if (among(before, name)) return { name, was: name, added: false };
    const was = before[index];
    return was === undefined || among(now, was)
      ? { name, was: name, added: true }
      : { name, was, added: false };
  });
}

/**
 * The cells of these axes, colour by colour, each with the one of `earlier` that belongs there. A cell is `added` if
 * its size or its colour is.
 */
export function gridOf<Earlier extends Cell>(axes: Axes, earlier: Earlier[], before = axesOf(earlier)) {
  const held = new Map(earlier.map((cell) => [cellKey(cell), cell]));
  const sizes = traced(axes.sizes, before.sizes);
  return traced(axes.colours, before.colours).flatMap((colour) =>
    sizes.map((size) => ({
      size: size.name,
      colour: colour.name,
      added: earlier.length === 0 || size.added || colour.added,
      holds: held.get(cellKey({ size: size.was, colour: colour.was })),
    })),
  );
}

const cellsOf = (members: Product[]) =>
  members.map((product) => ({
    size: product.family?.size ?? null,
    colour: product.family?.colour ?? null,
    product,
  }));

export const axesOfMembers = (members: Product[]): Axes =>
  axesOf(cellsOf(members.filter(({ archived }) => !archived)));

/** Where a family's saved members stand on these axes, and those that have no place there. */
export function memberGrid(axes: Axes, members: Product[]) {
  const cells = gridOf(axes, cellsOf(members), axesOfMembers(members));
  const placed = new Set(cells.map(({ holds }) => holds?.product));
  return { cells, leftOff: cellsOf(members.filter((member) => !placed.has(member))) };
}
