import type { Wording } from '@/lib/format';
import { light } from '@/lib/theme/palettes';
import type { Drawer } from '@/src/rules/drawer';
import type { Results } from '@/src/rules/figures';
import { isCompared, type Report, type Volumes } from '@/src/rules/report';
import { salesSum, tradeLines } from '@/src/rules/sums';
import type { PartyType } from '@/src/types/records';
import type { Grouping, ProductFigures } from '@/src/types/reports';
import { CHART, barName, highestBar, placeBars } from './chart';
import { BREAKDOWNS, moneyTables, tableOf, type FigureTable } from './figureTables';
import { PAGE_WIDTH, a4Document, escapeHtml, valueTable, type Section } from './html';
import { dotted } from './recordWords';
import * as words from './reportWords';

const LIST_COLUMNS = [
  { label: '', share: 2.6 },
  { label: '', share: 3.2, numeric: true },
  { label: '', share: 1.2, numeric: true },
];

const SHORT_LIST = 12;

const printed = ({ heading, rows, note }: FigureTable): Section[] => [
  valueTable(rows, heading),
  ...(note ? [{ note }] : []),
];

const tradeTables = (figures: Results, wording: Wording): FigureTable[] => [
  ...tableOf(salesSum, figures, wording, { heading: wording.t('reports.figures.sales') }),
  ...tableOf(tradeLines, figures, wording, { heading: wording.t('reports.trade') }),
  ...BREAKDOWNS.earnings(figures, wording),
  ...BREAKDOWNS.expenses(figures, wording),
];

function chartSections(report: Report, { t, format }: Wording): Section[] {
  const peak = highestBar(report.bars);
  if (!peak?.sales) return [];
  const shapes = placeBars(report, PAGE_WIDTH, format).map(
    ({ box, middle, axisLabel }) =>
      `<rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" fill="${light.colors.accent}"/>` +
      `<text x="${middle}" y="${CHART.labelLine}" text-anchor="middle">${escapeHtml(axisLabel ?? '')}</text>`,
  );
  const axis = `<path d="M0 ${CHART.baseline}H${PAGE_WIDTH}" stroke="${light.colors.line}"/>`;
  return [
    {
      heading: `${t(`reports.chart.${report.grain}`)} (▲ ${barName(peak, report.grain, format)}: ${format.money(peak.sales)})`,
      svg: `<svg viewBox="0 0 ${PAGE_WIDTH} ${CHART.height}" height="${CHART.height}">${axis}${shapes.join('')}</svg>`,
      height: CHART.height,
    },
  ];
}

const listSection = (heading: string, rows: words.RankedRow[]): Section => ({
  heading,
  columns: LIST_COLUMNS,
  unbroken: rows.length <= SHORT_LIST,
  rows: rows.map(({ title, subtitle, caption, badge, value }) => ({
    cells: [title, dotted(subtitle, caption, badge?.label), value],
  })),
});

function volumeSection({ rows, others, unnamed }: Volumes, type: PartyType, wording: Wording): Section {
  const { t, format } = wording;
  return listSection(t(`reports.volume.${type}`), [
    ...rows.map((row) => words.volumeRow(row, type, wording)),
    ...(others ? [{ title: t('reports.others'), value: format.money(others) }] : []),
    ...(unnamed
      ? [words.volumeRow({ partyId: null, name: '', amount: unnamed, count: 0 }, type, wording)]
      : []),
  ]);
}

export interface PrintedReport extends Report {
  /** The families and the categories that sold most, where the shop has any. */
  groups: { by: Grouping; rows: ProductFigures[] }[];
}

export function reportHtml(shopName: string, report: PrintedReport, wording: Wording): string {
  const { t, format } = wording;
  const { figures, before } = report;
  const changes = (['sales', 'gross'] as const).map((name) => ({
    label: t(`reports.figures.${name}`),
    value: words.changeText(figures[name] - before[name], wording),
  }));
  return a4Document({
    title: t('reports.report'),
    subtitles: [shopName, words.rangeText(report.range, format)],
    language: format.language,
    sections: [
      ...tradeTables(figures, wording).flatMap(printed),
      ...chartSections(report, wording),
      valueTable(isCompared(report) ? changes : [], words.comparisonText(report, wording)),
      ...moneyTables(figures, wording).flatMap(printed),
      ...(['topByRevenue', 'topByQuantity'] as const).map((list) =>
        listSection(
          t(`reports.${list}`),
          report[list].map((row) => words.topRow(row, list, wording)),
        ),
      ),
      ...report.groups.map(({ by, rows }) =>
        listSection(
          t(`reports.by.${by}`),
          rows.map((row) => words.performanceRow(row, by, wording)),
        ),
      ),
      listSection(
        t('reports.slowMovers'),
        report.slowMovers.map((row) => words.slowMoverRow(row, wording)),
      ),
      ...(report.slowMovers.length > 0 ? [{ note: t('reports.slowMoversHint') }] : []),
      volumeSection(report.customers, 'customer', wording),
      volumeSection(report.suppliers, 'supplier', wording),
    ],
  });
}

/** The tables that End of day shows, and then the day's sales and earnings. */
export const endOfDayHtml = (
  shopName: string,
  drawer: Drawer,
  shown: FigureTable[],
  wording: Wording,
): string =>
  a4Document({
    title: wording.t('reports.drawer.title'),
    subtitles: [shopName, wording.format.day(drawer.day)],
    language: wording.format.language,
    sections: [...shown, ...tradeTables(drawer.figures, wording)].flatMap(printed),
  });
