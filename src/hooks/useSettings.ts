import { useQuery } from '@tanstack/react-query';
import { DEFAULT_SETTINGS } from '@/src/service/settings';
import type { Settings } from '@/src/types/records';
import { useRepository } from './data';

const BEFORE_FIRST_RUN: Settings = { ...DEFAULT_SETTINGS, shopName: '', createdAt: '' };

/** Its data is null until the shop is set up. */
export function useSavedSettings() {
  const repository = useRepository();
  return useQuery({ queryKey: ['getSettings'], queryFn: () => repository.getSettings() });
}

export const useSettings = (): Settings => useSavedSettings().data ?? BEFORE_FIRST_RUN;
