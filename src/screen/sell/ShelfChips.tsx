import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { useTranslation } from '@/lib/i18n';
import { caseKey } from '@/src/rules/text';
import type { useCategories } from './useCategories';

interface Props extends ReturnType<typeof useCategories> {
  chosen: string | null;
  onChoose: (category: string | null) => void;
}

export function ShelfChips({ names, colours, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip label={t('sell.all')} selected={chosen === null} onPress={() => onChoose(null)} />
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          dot={colours.get(caseKey(name))}
          selected={name === chosen}
          onPress={() => onChoose(name)}
        />
      ))}
    </ChipRow>
  );
}
