// Which of the app's own copies are worth keeping. A copy's file name says all that is known about it.
import moment from 'moment';
import type { Day } from '../types/records';
import { COPY_REASONS, COPY_STATES, type CopyReason, type SafetyCopy } from '../types/safety';
import { dayOf, daysBetween } from './days';

const TIME = 'YYYYMMDD[T]HHmmss[Z]';
const NAME = new RegExp(
  `^(${COPY_STATES.join('|')})-(\\d+)-(\\d{8}T\\d{6}Z)-(${COPY_REASONS.join('|')})\\.db$`,
);
const WEEK = 7;

export const fileOfCopy = ({ state, number, takenAt, reason }: SafetyCopy): string =>
  `${state}-${number}-${moment.utc(takenAt).format(TIME)}-${reason}.db`;

/** The copies among a folder's files, newest first. */
export function copiesAmong(files: string[]): SafetyCopy[] {
  const copies = files.flatMap((file) => {
    const [, state, number, time, reason] = NAME.exec(file) ?? [];
    if (!time) return [];
    const takenAt = moment.utc(time, TIME).toISOString();
    return { state, number: Number(number), takenAt, reason } as SafetyCopy;
  });
  return copies.sort((a, b) => b.number - a.number);
}

export const isUsable = ({ state }: SafetyCopy): boolean => state !== 'damaged';

/** After a restore, the day's copy is of another shop. */
export function isDailyCopyDue(copies: SafetyCopy[], today: Day): boolean {
  const last = copies.find(
    (copy) => copy.reason === 'restore' || (copy.reason === 'daily' && isUsable(copy)),
  );
  return last?.reason !== 'daily' || dayOf(last.takenAt) !== today;
}

/**
 * The copies to keep, the most valuable first. An unchecked one has no place yet, so it pushes nothing out.
 * The week's first is kept because mistakes are noticed late, and a wrong restore is followed by more tries.
 */
export function worthKeeping(copies: SafetyCopy[]): SafetyCopy[] {
  const good = copies.filter(({ state }) => state === 'checked');
  const damaged = copies.filter((copy) => !isUsable(copy));
  function takenFor(reason: CopyReason) {
    const own = good.filter((copy) => copy.reason === reason);
    const [last, previous] = own;
    const week = own.filter(
      ({ takenAt }) => last && daysBetween(dayOf(takenAt), dayOf(last.takenAt)) <= WEEK,
    );
    return { last, previous, first: week.at(-1) };
  }
  const [daily, restore, imported] = [takenFor('daily'), takenFor('restore'), takenFor('import')];
  const ranked = [
    good[0],
    damaged[0],
    restore.first,
    daily.last,
    restore.last,
    imported.last,
    daily.previous,
    imported.first,
    daily.first,
    takenFor('upgrade').last,
    restore.previous,
    damaged[1],
  ];
  return [...new Set(ranked)].filter((copy) => copy !== undefined);
}
