// A4 pages for expo-print. iOS does not repeat table headers, so pages are broken here, by estimated height.
// Scripts and remote addresses in the HTML would run on iOS, so all text is escaped.
import { light } from '@/lib/theme/palettes';
import { sumOf } from '@/src/rules/collections';
import type { Language } from '@/src/types/records';

/** In CSS pixels, with room to spare on A4 at either platform's scale. */
export const PAGE_WIDTH = 520;
const PAGE_HEIGHT = 750;
const LINE_HEIGHT = 13;
const CELL_PADDING = 7;
const DENSE_PADDING = 2;
const HEADING_HEIGHT = 32;
/** A title's letters against those of the text. */
const TITLE_SCALE = 1.7;
/** Wider than most letters, so that an estimate errs towards an early break. */
const LETTER_WIDTH = 6;

interface Column {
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
  /** Rows stand closer. */
  dense?: boolean;
  sections: Section[];
}

/** What cannot be split. Its `lead` goes before it where it starts its section or a page. */
interface Piece {
  html: string;
  height: number;
  lead?: Piece;
  /** It starts no page: the piece before it comes along. */
  follows?: boolean;
}

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** A table of labels and values, without a header row. It stays on one page, and without a heading never alone. */
export const valueTable = (rows: PrintRow[], heading?: string): Section => ({
  heading,
  columns: [
    { label: '', share: 2 },
    { label: '', share: 1, numeric: true },
  ],
  rows,
  unbroken: true,
});

const STYLE = `
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; }
body { margin: 0; color: ${light.colors.text}; font: 10px/${LINE_HEIGHT}px -apple-system, Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
/* Chromium and Android fit 96 pixels in an inch. iOS, the only one with this property, prints them larger. */
@supports not (-webkit-touch-callout: none) { body { zoom: 1.3; } }
section + section { break-before: page; page-break-before: always; }
header { display: flex; gap: 12px; justify-content: space-between; padding-bottom: 6px;
  border-bottom: 2px solid ${light.colors.accent}; }
header > span, .numeric { text-align: right; }
header > span { white-space: nowrap; }
h1 { margin: 0; font-size: 17px; line-height: 22px; color: ${light.colors.accent}; }
h2 { margin: 0; padding: 14px 0 2px; font-size: 12px; line-height: 16px; }
p { margin: 0; padding-top: ${CELL_PADDING}px; }
svg { display: block; width: 100%; }
.row { display: flex; gap: 8px; padding: 3px 0; border-bottom: 1px solid ${light.colors.line}; break-inside: avoid; }
.dense .row { padding: 1px 0 0; }
.row > div { min-width: 0; }
.strong { font-weight: 700; }
.detail { margin-top: -1px; padding-top: 0; background: ${light.colors.panel}; color: ${light.colors.muted}; }
.struck { text-decoration: line-through; }`;

const textHeight = (text: string, width: number) =>
  LINE_HEIGHT * (text === '' ? 1 : Math.ceil((text.length * LETTER_WIDTH) / width));

function rowPiece(table: Column[], { cells, look, columns = table }: PrintRow, padding: number): Piece {
  const whole = sumOf(columns, (column) => column.share);
  const drawn = columns.map(({ share, numeric }, index) => {
    const text = cells[index] ?? '';
    return {
      html: `<div style="flex:${share}"${numeric ? ' class="numeric"' : ''}>${escapeHtml(text)}</div>`,
      height: textHeight(text, (PAGE_WIDTH * share) / whole),
    };
  });
  return {
    html: `<div class="row ${look ?? ''}">${drawn.map((cell) => cell.html).join('')}</div>`,
    height: Math.max(...drawn.map((cell) => cell.height)) + padding,
  };
}

function piecesOf(section: Section, padding: number): Piece[] {
  if ('note' in section) {
    const height = textHeight(section.note, PAGE_WIDTH) + CELL_PADDING;
    return [{ html: `<p>${escapeHtml(section.note)}</p>`, height, follows: true }];
  }
  const lead = section.heading
    ? { html: `<h2>${escapeHtml(section.heading)}</h2>`, height: HEADING_HEIGHT }
    : { html: '<p></p>', height: CELL_PADDING };
  if ('svg' in section) return [{ html: section.svg, height: section.height, lead }];

  const { columns, rows } = section;
  if (columns.some((column) => column.label !== '')) {
    const labels = rowPiece(
      columns,
      { cells: columns.map((column) => column.label), look: 'strong' },
      padding,
    );
    lead.html += labels.html;
    lead.height += labels.height;
  }
  const pieces = rows.map((row) => ({ ...rowPiece(columns, row, padding), lead }));
  if (!section.unbroken || pieces.length === 0) return pieces;
  const html = pieces.map((piece) => piece.html).join('');
  return [{ html, height: sumOf(pieces, ({ height }) => height), lead, follows: !section.heading }];
}

/** The height of the pieces, from this one on, that must share a page with the one before. */
function heightFollowing(pieces: Piece[], at: number): number {
  const piece = pieces[at];
  return piece?.follows ? (piece.lead?.height ?? 0) + piece.height + heightFollowing(pieces, at + 1) : 0;
}

function paginate(pieces: Piece[], room: number): string[] {
  const pages: string[] = [];
  let page = { html: '', height: 0 };
  let shownLead: Piece | undefined;
  for (const [at, piece] of pieces.entries()) {
    let lead = piece.lead === shownLead ? undefined : piece.lead;
    const needed = (lead?.height ?? 0) + piece.height + heightFollowing(pieces, at + 1);
    if (page.height > 0 && page.height + needed > room) {
      pages.push(page.html);
      page = { html: '', height: 0 };
      lead = piece.lead;
    }
    page.html += (lead?.html ?? '') + piece.html;
    page.height += (lead?.height ?? 0) + piece.height;
    shownLead = piece.lead;
  }
  return [...pages, page.html];
}

/** A table without rows is left out, with its heading. */
export function a4Document({ title, subtitles, language, dense, sections }: Printout): string {
  const titleHeight = TITLE_SCALE * textHeight(title, PAGE_WIDTH / TITLE_SCALE) + CELL_PADDING;
  const headerHeight = titleHeight + sumOf(subtitles, (line) => textHeight(line, PAGE_WIDTH));
  const pieces = sections.flatMap((section) => piecesOf(section, dense ? DENSE_PADDING : CELL_PADDING));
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
