import { sumOf } from './collections';

const LETTER_WIDTH = 0.61;
const WIDER_BY: [letters: RegExp, em: number][] = [
  [/[\s.,:;!'’·iıIİjl]/g, -0.3],
  [/[frt()/-]/g, -0.17],
  [/[A-ZÇĞÖŞÜ]/g, 0.11],
  [/[mw%]/gi, 0.3],
];

/** About how wide a text is, in font sizes. It errs on the wide side, so that what is thought to fit does. */
export const widthOf = (text: string): number =>
  text.length * LETTER_WIDTH + sumOf(WIDER_BY, ([letters, em]) => (text.match(letters)?.length ?? 0) * em);
