import { useQuery } from '@tanstack/react-query';
import { ONE } from '@/src/rules/money';
import type { Settings } from '@/src/types/records';
import { useRepository } from './data';

const BEFORE_FIRST_RUN: Settings = {
  shopName: '',
  currency: '₺',
  defaultLowStock: 5 * ONE,
  language: 'en',
  createdAt: '',
};

/** Its data is null until the shop is set up. */
export function useSavedSettings() {
  const repository = useRepository();
  return useQuery({ queryKey: ['getSettings'], queryFn: () => repository.getSettings() });
}

export const useSettings = (): Settings => useSavedSettings().data ?? BEFORE_FIRST_RUN;
