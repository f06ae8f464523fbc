import { useRead } from '@/src/hooks/data';
import { useSettings } from '@/src/hooks/useSettings';
import { categoryColours } from '@/src/rules/tiles';

/** The shop's categories, and each one's colour by its `caseKey`. */
export function useCategories() {
  const chosen = useSettings().categoryColours;
  const { data } = useRead('categories');
  const names = data?.map(({ name }) => name) ?? [];
  return { names, colours: categoryColours(names, chosen) };
}
