// How the till's tiles are told apart.
import { CATEGORY_COLOURS, type CategoryColour, type Settings } from '../types/settings';
import { sumOf } from './collections';
import { caseKey } from './text';
import { widthOf } from './textWidth';

/** Each category's colour, by its `caseKey`. One that was not chosen follows from the name, and avoids those in use. */
export function categoryColours(names: string[], chosen: Settings['categoryColours']) {
  const keys = names.map(caseKey);
  const colours = new Map(
    chosen.filter(({ category }) => keys.includes(category)).map((c) => [c.category, c.colour]),
  );
  for (const key of keys.filter((each) => !colours.has(each))) {
    const start = sumOf([...key], (letter) => letter.charCodeAt(0)) % CATEGORY_COLOURS.length;
    const uses = (colour: CategoryColour) => [...colours.values()].filter((used) => used === colour).length;
    const wheel = [...CATEGORY_COLOURS.slice(start), ...CATEGORY_COLOURS.slice(0, start)];
    colours.set(
      key,
      wheel.reduce((best, colour) => (uses(colour) < uses(best) ? colour : best)),
    );
  }
  return colours;
}

/** A line does not break inside "1 L" or "500 ml". */
export const withWholeSizes = (name: string) => name.replace(/(\d) (?=\S{1,2}( |$))/g, '$1\u00a0');

/**
 * Names differ most at the end ("… 500 ml", "… 1 L"), so one that is too long for two lines of this width keeps
 * its last words for the second line. Null if it fits as it is.
 */
export function nameInTwo(name: string, lineWidth: number): [start: string, end: string] | null {
  const words = name.split(' ');
  let at = words.length - 1;
  while (at > 0 && widthOf(words.slice(at - 1).join(' ')) <= lineWidth) at -= 1;
  const start = words.slice(0, at).join(' ');
  return widthOf(start) <= lineWidth ? null : [start, words.slice(at).join(' ')];
}
