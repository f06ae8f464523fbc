import type { DailyFolder } from '@/src/types/platform';

export const dailyFolder: DailyFolder | null = null;
