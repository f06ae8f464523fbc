// Which of the app's own copies are worth keeping. A copy's file name says all that is known about it.
import moment from 'moment';
import type { Day } from '../types/records';
import { COPY_REASONS, COPY_STATES, type CopyReason, type SafetyCopy } from '../types/safety';
import { fromKeys } from './collections';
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

/** Tries come in runs, and only a run's first copy is of the shop as it was before them. */
const inOneRun = ({ reason, takenAt }: SafetyCopy, earlier: SafetyCopy) =>
  reason === 'daily'
    ? dayOf(takenAt) === dayOf(earlier.takenAt)
    : moment(takenAt).diff(earlier.takenAt, 'hours') === 0;

function takenFor(reason: CopyReason, copies: SafetyCopy[]) {
  const own = copies.filter((copy) => copy.reason === reason);
  const [last] = own;
  const [thisRun, runBefore] = own.filter((copy, at) => {
    const earlier = own[at + 1];
    return !earlier || !inOneRun(copy, earlier);
  });
  const week = own.filter(({ takenAt }) => last && daysBetween(dayOf(takenAt), dayOf(last.takenAt)) <= WEEK);
  return { last, thisRun, runBefore, thisWeek: week.at(-1) };
}

/**
 * The copies to keep, the most valuable first. An unchecked one has no place yet, so it pushes nothing out.
 * The week's first is kept because mistakes are noticed late.
 */
export function worthKeeping(copies: SafetyCopy[]): SafetyCopy[] {
  const good = copies.filter(({ state }) => state === 'checked');
  const damaged = copies.filter((copy) => !isUsable(copy));
  const {
    daily,
    restore,
    import: imported,
    upgrade,
  } = fromKeys(COPY_REASONS, (reason) => takenFor(reason, good));
  const ranked = [
    good[0],
    damaged[0],
    restore.thisRun,
    restore.runBefore,
    restore.thisWeek,
    daily.last,
    restore.last,
    imported.last,
    daily.runBefore,
    daily.thisRun,
    imported.thisRun,
    daily.thisWeek,
    imported.thisWeek,
    upgrade.last,
    damaged[1],
  ];
  return [...new Set(ranked)].filter((copy) => copy !== undefined);
}

/**
 * The copies that may make way on a full phone, the least valuable first. The latest good one stays, and for a week
 * so does a shop that a restore replaced, since its last records are in no other file.
 */
export function expendable(copies: SafetyCopy[], today: Day): SafetyCopy[] {
  const isLatelyReplaced = ({ reason, takenAt }: SafetyCopy) =>
    reason === 'restore' && daysBetween(dayOf(takenAt), today) <= WEEK;
  const [, ...older] = worthKeeping(copies).filter(isUsable);
  return older.filter((copy) => !isLatelyReplaced(copy)).reverse();
}
