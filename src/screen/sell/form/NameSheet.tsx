import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useCartActions } from '@/src/hooks/useCartActions';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import * as schemas from '@/src/rules/schemas';
import { tabsIn } from '@/src/rules/tabs';
import { openCart, useCarts } from '@/src/store/cart';
import { closeSheet } from '@/src/store/till';

const FREE_TABLES = 12;
const fields = z.object({ name: schemas.name });

/** Parks the cart under a name, which makes it a chip. */
export function NameSheet() {
  const { t } = useTranslation();
  const { parkAs } = useCartActions();
  const parked = useCarts((state) => state.parked);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { name: openCart().name ?? '' },
  });
  const taken = tabsIn(parked).map(({ name }) => name);
  const tables = Array.from({ length: FREE_TABLES + taken.length }, (_, at) =>
    t('sell.table', { n: at + 1 }),
  );
  const free = tables.filter((table) => !taken.includes(table)).slice(0, FREE_TABLES);

  function park({ name }: { name: string }) {
    closeSheet();
    parkAs(name);
  }
  const submit = handleSubmit(park);
  const chip = (name: string) => <Chip key={name} label={name} onPress={() => park({ name })} />;

  return (
    <Sheet
      visible
      title={t('sell.name')}
      onClose={askingFirst(formState.isDirty, closeSheet)}
      footer={<Button label={t('sell.park')} onPress={submit} />}
    >
      <ChipRow wrap>{free.map(chip)}</ChipRow>
      <FormField
        control={control}
        name="name"
        label={t('sell.nameLabel')}
        onSubmitEditing={() => void submit()}
      />
      {taken.length > 0 && <ChipRow label={t('sell.openTabs')}>{taken.map(chip)}</ChipRow>}
    </Sheet>
  );
}
