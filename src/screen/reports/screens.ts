import type { Screens } from '@/src/types/routes';
import { EndOfDay } from './EndOfDay';
import { Expenses } from './Expenses';
import { FigureRecords } from './FigureRecords';
import { Performance } from './Performance';
import { Reports } from './Reports';

export const reportsScreens = { Reports, FigureRecords, Performance, EndOfDay, Expenses } satisfies Screens;
