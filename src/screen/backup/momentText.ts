import type { Format } from '@/lib/format';
import { dayOf } from '@/src/rules/days';

export const momentText = (format: Format, time: string): string =>
  `${format.day(dayOf(time))} ${format.time({ createdAt: time })}`;
