import type { ReactNode } from 'react';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { useRead } from '@/src/hooks/data';
import { caseKey } from '@/src/rules/text';

interface Props {
  value: string | null;
  onChange: (category: string | null) => void;
  /** Chips that come before the categories. */
  children?: ReactNode;
}

/** A second tap on the chosen category clears it. */
export function CategoryChips({ value, onChange, children }: Props) {
  const categories = useRead('categories').data ?? [];
  if (!children && categories.length === 0) return null;
  return (
    <ChipRow>
      {children}
      {categories.map(({ name, count }) => {
        const chosen = caseKey(name) === caseKey(value ?? '');
        return (
          <Chip
            key={name}
            label={name}
            count={count}
            selected={chosen}
            onPress={() => onChange(chosen ? null : name)}
          />
        );
      })}
    </ChipRow>
  );
}
