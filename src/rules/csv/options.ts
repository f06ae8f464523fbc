// Sizes and colours as tills export them: a row each, with the style's name on the first row only.
import type { Cells } from './cells';
import { PRODUCT_TITLES, interpreter, type CsvField } from './words';

const OPTIONS = ['option1', 'option2', 'option3'] as const;
const OPTION_NAMES = OPTIONS.map((option) => `${option}Name` as const);
const VALUES: CsvField[] = ['size', 'colour', ...OPTIONS];
/** What is written once for a whole style. */
const SHARED: CsvField[] = ['name', 'category', 'unit', 'weighed', 'tracked', ...OPTION_NAMES];
const DETAILS = (Object.keys(PRODUCT_TITLES) as CsvField[]).filter((field) => field !== 'handle');
/** The one option of a product that has none. */
const NO_OPTION = /^default( title)?$/i;

const namesColour = interpreter({ colour: PRODUCT_TITLES.colour });

/**
 * Makes a function that completes each row, in the file's order, from its style's first row. It gives null for a
 * row that only adds a picture or the like to a style.
 */
export function styleCompleter() {
  const firstRows = new Map<string, Cells>();
  return (cell: Cells): Cells | null => {
    const handle = cell('handle').toLowerCase();
    const first = firstRows.get(handle);
    if (cell('name') !== '' && !(handle && cell('name') === first?.('name'))) {
      firstRows.set(handle, cell).set('', cell);
      return cell;
    }
    if (first && handle && !DETAILS.some(cell)) return null;
    if (!first || !VALUES.some(cell)) return cell;
    return (field) => cell(field) || (SHARED.includes(field) || field === 'handle' ? first(field) : '');
  };
}

/** A family has two ways to differ. Without a colour, the last of several options stands in its place. */
export function sizeAndColour(cell: Cells): { size: string; colour: string } {
  if (!VALUES.some(cell)) return { size: '', colour: '' };
  const given = OPTIONS.filter(
    (option) => cell(option) && !NO_OPTION.test(cell(option)) && cell(option) !== cell('name'),
  );
  const isColour = (option: (typeof OPTIONS)[number]) => namesColour(cell(`${option}Name`));
  const sizes = [cell('size'), ...given.filter((option) => !isColour(option)).map(cell)].filter(Boolean);
  const colours = [cell('colour'), ...given.filter(isColour).map(cell)].filter(Boolean);
  const last = colours.length === 0 && sizes.length > 1 ? sizes.splice(-1) : colours;
  return { size: sizes.join(' / '), colour: last.join(' / ') };
}
