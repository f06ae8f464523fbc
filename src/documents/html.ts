// A4 pages for expo-print. iOS does not repeat table headers, so pages are broken here, by estimated height.
// Scripts and remote addresses in the HTML would run on iOS, so all text is escaped.
import { light } from '@/lib/theme/palettes';
import { sumOf } from '@/src/rules/collections';
import { widthOf } from '@/src/rules/textWidth';
import type { Language } from '@/src/types/settings';
import type { FigureRow } from './figureTables';

/** In CSS pixels, with room to spare on A4 at either platform's scale. */
export const PAGE_WIDTH = 520;
const PAGE_HEIGHT = 750;
const GAP = 8;
const HEADING_HEIGHT = 32;

/** A font's size, the height of its lines, and the room around a row of them. */
const BODY = { size: 10, line: 13, padding: 7 };
const DENSE = { size: 9, line: 11, padding: 2 };
const DETAIL = { ...DENSE, padding: 3 };
const TITLE = { size: 17, line: 22, padding: 8 };

type Type = typeof BODY;

export interface Column {
  label: string;
  /** The column's part of the width, against the other columns'. */
  share: number;
  numeric?: boolean;
}

export interface PrintRow {
  cells: string[];
  /** A `detail` belongs to the row above it. */
  look?: 'strong' | 'struck' | 'detail';
  /** In place of its table's. */
  columns?: Column[];
  /** It starts no page: the row before it comes along. */
  follows?: boolean;
  /** Printed above it where it starts a page. */
  continues?: PrintRow;
}

/** Every string is plain text, but for a drawing's `svg`, whose maker escapes it. */
export type Section =
  | { heading?: string; columns: Column[]; rows: PrintRow[]; unbroken?: boolean }
  | { heading?: string; svg: string; height: number }
  | { note: string };

interface Printout {
  title: string;
  /** Lines under the title, on every page. */
  subtitles: string[];
  language: Language;
  /** Rows are smaller, and stand closer. */
  dense?: boolean;
  sections: Section[];
}

/** What cannot be split. Its `lead` goes before it where it starts its section or a page. */
interface Piece {
  html: string;
  height: number;
  lead?: Piece;
  follows?: boolean;
  continues?: Piece;
}

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** A table of labels and values, without a header row. It stays on one page, and without a heading never alone. */
export const valueTable = (rows: FigureRow[], heading?: string): Section => ({
  heading,
  columns: [
    { label: '', share: 2 },
    { label: '', share: 1, numeric: true },
  ],
  rows: rows.map(({ label, value, strong }) => ({
    cells: [label, value],
    look: strong ? 'strong' : undefined,
  })),
  unbroken: true,
});

const STYLE = `
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; }
body { margin: 0; color: ${light.colors.text}; font: ${BODY.size}px/${BODY.line}px -apple-system, Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
/* Chromium and Android fit 96 pixels in an inch. iOS, the only one with this property, prints them larger. */
@supports not (-webkit-touch-callout: none) { body { zoom: 1.3; } }
section + section { break-before: page; page-break-before: always; }
header { display: flex; gap: 12px; justify-content: space-between; padding-bottom: 6px;
  border-bottom: 2px solid ${light.colors.accent}; }
header > span, .numeric { text-align: right; }
header > span { white-space: nowrap; }
h1 { margin: 0; font-size: ${TITLE.size}px; line-height: ${TITLE.line}px; color: ${light.colors.accent}; }
h2 { margin: 0; padding: 14px 0 2px; font-size: 12px; line-height: 16px; }
p { margin: 0; padding-top: ${BODY.padding}px; white-space: pre-line; }
svg { display: block; width: 100%; }
.row { display: flex; gap: ${GAP}px; padding: 3px 0; border-bottom: 1px solid ${light.colors.line}; break-inside: avoid; }
.dense .row { padding: 1px 0 0; }
.dense .row, .detail { font-size: ${DENSE.size}px; line-height: ${DENSE.line}px; }
.row > div { min-width: 0; }
.strong { font-weight: 700; }
.detail { margin-top: -1px; padding-top: 0; background: ${light.colors.panel}; color: ${light.colors.muted}; }
.struck { text-decoration: line-through; }`;

export const textWidth = (text: string, { size } = BODY): number => size * widthOf(text);

/** A word that does not fit goes to the next line, and is cut only if it is longer than that too. */
function linesOf(text: string, width: number, type: Type): number {
  if (textWidth(text, type) <= width) return 1;
  let used = 0;
  for (const word of text.split(' ')) {
    const [needed, lineEnd] = [textWidth(`${word} `, type) / width, Math.ceil(used)];
    used = (used + needed > lineEnd ? lineEnd : used) + needed;
  }
  return Math.ceil(used);
}

const textHeight = (text: string, width: number, type = BODY) =>
  type.line * sumOf(text.split('\n'), (line) => linesOf(line, width, type));

const joined = (pieces: (Piece | undefined)[]): Piece => ({
  html: pieces.map((piece) => piece?.html ?? '').join(''),
  height: sumOf(pieces, (piece) => piece?.height ?? 0),
});

function rowPiece(table: Column[], row: PrintRow, usual: Type): Piece {
  const { cells, look, columns = table, follows, continues } = row;
  const type = look === 'detail' ? DETAIL : usual;
  const perShare = (PAGE_WIDTH - GAP * (columns.length - 1)) / sumOf(columns, (column) => column.share);
  const drawn = columns.map(({ share, numeric }, index) => {
    const text = cells[index] ?? '';
    return {
      html: `<div style="flex:${share}"${numeric ? ' class="numeric"' : ''}>${escapeHtml(text)}</div>`,
      height: textHeight(text, share * perShare, type),
    };
  });
  return {
    html: `<div class="row ${look ?? ''}">${drawn.map((cell) => cell.html).join('')}</div>`,
    height: Math.max(...drawn.map((cell) => cell.height)) + type.padding,
    follows,
    continues: continues && rowPiece(table, continues, usual),
  };
}

function piecesOf(section: Section, type: Type): Piece[] {
  if ('note' in section) {
    const height = textHeight(section.note, PAGE_WIDTH) + BODY.padding;
    return [{ html: `<p>${escapeHtml(section.note)}</p>`, height, follows: true }];
  }
  const heading = section.heading
    ? { html: `<h2>${escapeHtml(section.heading)}</h2>`, height: HEADING_HEIGHT }
    : { html: '<p></p>', height: BODY.padding };
  if ('svg' in section) return [{ html: section.svg, height: section.height, lead: heading }];

  const { columns, rows } = section;
  const labels = columns.map((column) => column.label);
  const lead = labels.some(Boolean)
    ? joined([heading, rowPiece(columns, { cells: labels, look: 'strong' }, type)])
    : heading;
  const pieces = rows.map((row) => ({ ...rowPiece(columns, row, type), lead }));
  if (!section.unbroken || pieces.length === 0) return pieces;
  return [{ ...joined(pieces), lead, follows: !section.heading }];
}

/** Each piece with those that follow it, and the leads that come between them. */
function runsOf(pieces: Piece[]) {
  const runs: { first: Piece; startsSection: boolean; parts: (Piece | undefined)[] }[] = [];
  for (const [at, piece] of pieces.entries()) {
    const startsSection = piece.lead !== pieces[at - 1]?.lead;
    const run = runs.at(-1);
    if (run && piece.follows) run.parts.push(startsSection ? piece.lead : undefined, piece);
    else runs.push({ first: piece, startsSection, parts: [piece] });
  }
  return runs;
}

function paginate(pieces: Piece[], room: number): string[] {
  const pages: string[] = [];
  let page = joined([]);
  for (const { first, startsSection, parts } of runsOf(pieces)) {
    const longer = joined([page, startsSection ? first.lead : undefined, ...parts]);
    const breaks = page.height > 0 && longer.height > room;
    if (breaks) pages.push(page.html);
    page = breaks ? joined([first.lead, first.continues, ...parts]) : longer;
  }
  return [...pages, page.html];
}

/** A table without rows is left out, with its heading. */
export function a4Document({ title, subtitles, language, dense, sections }: Printout): string {
  const headerHeight =
    textHeight(title, PAGE_WIDTH, TITLE) + TITLE.padding + textHeight(subtitles.join('\n'), PAGE_WIDTH);
  const pieces = sections.flatMap((section) => piecesOf(section, dense ? DENSE : BODY));
  const pages = paginate(pieces, PAGE_HEIGHT - headerHeight);
  const titles = `<div><h1>${escapeHtml(title)}</h1>${subtitles.map(escapeHtml).join('<br>')}</div>`;
  const body = pages.map(
    (page, index) =>
      `<section><header>${titles}<span>${index + 1} / ${pages.length}</span></header>${page}</section>`,
  );
  return `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title><style>${STYLE}</style></head><body class="${dense ? 'dense' : ''}">${body.join('')}</body></html>`;
}
