import type { Wording } from '@/lib/format';
import { light } from '@/lib/theme/palettes';
import { differenceOf, type Drawer } from '@/src/rules/drawer';
import type { Results } from '@/src/rules/figures';
import { cashSum, earningsSum, isCompared, type Report, type SumLine } from '@/src/rules/report';
import type { Money } from '@/src/types/records';
import { CHART, barName, highestBar, placeBars } from './chart';
import { PAGE_WIDTH, a4Document, escapeHtml, valueTable, type PrintRow, type Section } from './html';
import { changeText, comparisonText, differenceRow, rangeText, rankedLists } from './reportWords';

const TRADE = [
  'sales',
  'cash',
  'card',
  'transfer',
  'credit',
  'collected',
  'purchases',
  'supplierPaid',
] as const;
const LIST_COLUMNS = [
  { label: '', share: 3 },
  { label: '', share: 2.4, numeric: true },
  { label: '', share: 1.4, numeric: true },
];

const sumRows = (lines: SumLine[], { t, format }: Wording): PrintRow[] =>
  lines.map(({ name, amount, figure }) => ({
    cells: [t(`reports.figures.${name}`), format.money(amount)],
    look: figure ? undefined : 'strong',
  }));

const cashSection = (figures: Results, wording: Wording) =>
  valueTable(sumRows(cashSum(figures), wording), wording.t('reports.drawer.cash'));

function figureSections(figures: Results, wording: Wording): Section[] {
  const { t, format } = wording;
  const trade = TRADE.map((name) => ({ cells: [t(`reports.figures.${name}`), format.money(figures[name])] }));
  const count = { cells: [t('reports.figures.saleCount'), String(figures.saleCount)] };
  return [
    valueTable([count, ...trade], t('reports.trade')),
    valueTable(sumRows(earningsSum(figures), wording), t('reports.earnings')),
    ...(figures.uncosted
      ? [{ note: t('reports.uncostedHint', { amount: format.money(figures.uncosted) }) }]
      : []),
  ];
}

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

export function reportHtml(shopName: string, report: Report, wording: Wording): string {
  const { t, format } = wording;
  const { figures, before } = report;
  const changes = (['sales', 'gross'] as const).map((name) => ({
    cells: [t(`reports.figures.${name}`), changeText(figures[name] - before[name], wording)],
  }));
  return a4Document({
    title: t('reports.report'),
    subtitles: [shopName, rangeText(report.range, format)],
    language: format.language,
    sections: [
      ...figureSections(figures, wording),
      ...chartSections(report, wording),
      valueTable(isCompared(report) ? changes : [], comparisonText(report, wording)),
      cashSection(figures, wording),
      ...rankedLists(report, wording).map(({ heading, rows }) => ({
        heading,
        columns: LIST_COLUMNS,
        unbroken: true,
        rows: rows.map(({ title, subtitle = '', value }) => ({ cells: [title, subtitle, value] })),
      })),
    ],
  });
}

function countSections(drawer: Drawer, wording: Wording): Section[] {
  const { t, format } = wording;
  if (drawer.counts.length === 0) return [{ note: t('reports.drawer.notCounted') }];
  const row = (label: string, amount: Money): PrintRow => ({ cells: [label, format.money(amount)] });
  return drawer.counts.map((count) => {
    const counted = row(t('reports.drawer.counted'), count.total);
    const { label, value } = differenceRow(differenceOf(count) ?? 0, wording);
    const rows: PrintRow[] =
      count.expected === null
        ? [counted]
        : [
            row(t('reports.drawer.expected'), count.expected),
            counted,
            { cells: [label, value], look: 'strong' },
          ];
    return valueTable(rows, t(`reasons.${count.reason}`));
  });
}

export function endOfDayHtml(shopName: string, drawer: Drawer, wording: Wording): string {
  const { t, format } = wording;
  return a4Document({
    title: t('reports.drawer.title'),
    subtitles: [shopName, format.day(drawer.day)],
    language: format.language,
    sections: [
      ...countSections(drawer, wording),
      cashSection(drawer.figures, wording),
      ...figureSections(drawer.figures, wording),
    ],
  });
}
