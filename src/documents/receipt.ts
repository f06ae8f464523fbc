// A record as its receipt has it. The screen, the PDF and the plain text show the same rows; notes stay private.
import type { TFunction } from 'i18next';
import type { Wording } from '@/lib/format';
import { isKind } from '@/src/rules/records';
import { beforeDiscount, returnedQuantities } from '@/src/rules/sale';
import type { LinkedRecord } from '@/src/types/records';
import type { Settings } from '@/src/types/settings';
import { a4Document, valueTable, type PrintRow, type Section } from './html';
import { sumRows, type Receipt } from './receiptSums';
import { dotted, lineDetail, lineName, recordMoment, recordTitle, voidNote } from './recordWords';

type Shop = Pick<Settings, 'shopName' | 'shopDetails'>;

/** With more lines than this, the rows get smaller, so that thirty fit on a page. */
const ROOMY_LINES = 15;

/** A return names its sale. */
export const receiptTitle = ({ record, parent }: LinkedRecord, t: TFunction): string =>
  isKind(record, 'return') ? t('history.returnOf', { number: parent?.number }) : recordTitle(record, t);

/** A payment has no goods to show what the paper is, so its title says so. */
export function sharedTitle(linked: LinkedRecord, t: TFunction): string {
  const { reason, side } = linked.record;
  return reason === 'settlement' && side ? t(`ledger.${side}.receipt`) : receiptTitle(linked, t);
}

export function receiptLines({ record, parent, children }: LinkedRecord, { t, format }: Wording) {
  const returned = returnedQuantities(children);
  return record.lines.map((line) => {
    const { position, listPrice, packSize, unit } = line;
    const back = returned.get(position);
    return {
      name: lineName(line, t),
      detail: lineDetail(line, format),
      amount: format.money(beforeDiscount(line, parent)),
      usualPrice: isKind(record, 'sale') && listPrice !== null ? format.money(listPrice) : '',
      returned: back ? t('history.cameBack', { qty: format.packs(back, packSize, unit) }) : '',
    };
  });
}

function headLines(linked: LinkedRecord, wording: Wording): string[] {
  const { record } = linked;
  const title = dotted(sharedTitle(linked, wording.t), recordMoment(record, wording.format));
  return [title, record.partyName ?? '', voidNote(record, wording)].filter(Boolean);
}

/** The address, phone and IBAN, in the lines in which they were typed. */
export const detailsNote = ({ shopDetails }: Shop): Section[] => (shopDetails ? [{ note: shopDetails }] : []);

export function receiptHtml(shop: Shop, linked: Receipt, wording: Wording): string {
  const { t, format } = wording;
  const lines = receiptLines(linked, wording);
  const reduced = lines.some((line) => line.usualPrice);
  return a4Document({
    title: shop.shopName,
    language: format.language,
    subtitles: headLines(linked, wording),
    dense: lines.length > ROOMY_LINES,
    sections: [
      {
        columns: [
          { label: t('history.item'), share: 9 },
          { label: reduced ? t('history.usualPrice') : '', share: reduced ? 2.5 : 0, numeric: true },
          { label: t('history.quantity'), share: 4.5, numeric: true },
          { label: t('history.amount'), share: 2.5, numeric: true },
        ],
        rows: lines.flatMap(({ name, usualPrice, detail, amount, returned }): PrintRow[] => [
          { cells: [name, usualPrice, detail, amount] },
          ...(returned ? [{ look: 'detail' as const, cells: [returned] }] : []),
        ]),
      },
      valueTable(sumRows(linked, wording)),
      ...detailsNote(shop),
      { note: t('history.notTax') },
    ],
  });
}

export function receiptText(shop: Shop, linked: Receipt, wording: Wording): string {
  const { t } = wording;
  const goods = receiptLines(linked, wording).map(({ name, detail, amount, usualPrice, returned }) => {
    const remark = dotted(usualPrice && t('sell.usually', { price: usualPrice }), returned);
    return `${name}: ${detail && `${detail} = `}${amount}${remark && ` (${remark})`}`;
  });
  const paragraphs = [
    [shop.shopName, ...headLines(linked, wording)],
    goods,
    sumRows(linked, wording).map(({ label, value }) => `${label}: ${value}`),
    [shop.shopDetails, t('history.notTax')],
  ];
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
