import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { useTranslation } from '@/lib/i18n';
import { caseKey } from '@/src/rules/text';
import { useCategories } from './useCategories';

interface Props {
  chosen: string | null;
  onChoose: (category: string | null) => void;
}

export function ShelfChips({ chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const { names, colours } = useCategories();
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
