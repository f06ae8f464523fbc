import { daysAfter } from '../rules/days';
import type { Overview } from '../rules/report';
import { filterFor } from '../rules/subjects';
import type { DayRange } from '../types/records';
import type { Context } from './context';
import { drawer } from './drawer';
import { summary } from './reports';

export async function overview(context: Context, range: DayRange): Promise<Overview> {
  const { tables, stamp } = context;
  const sums = await summary(context, range);
  const { uncosted } = sums.figures;
  const [ahead] = await tables.findRecords({
    ...filterFor({ about: 'anything' }),
    range: daysAfter(stamp.day),
    headsOnly: true,
    limit: 1,
  });
  return {
    ...sums,
    drawer: await drawer(context, range.to < stamp.day ? range.to : stamp.day),
    needsCosts: uncosted > 0 && uncosted > (await tables.openAmounts(range)),
    aheadDay: ahead?.day ?? null,
  };
}
