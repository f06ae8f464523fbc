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
import { openCart, useCartStore } from '@/src/store/cart';
import { closeSheet } from '@/src/store/till';

const TABLES = 12;
const fields = z.object({ name: schemas.name });

/** Parks the cart under a name, which makes it a chip. */
export function NameSheet() {
  const { t } = useTranslation();
  const { parkAs } = useCartActions();
  const parked = useCartStore((state) => state.parked);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { name: openCart().name ?? '' },
  });
  const freeTables = Array.from({ length: TABLES }, (_, at) => t('sell.table', { n: at + 1 })).filter(
    (table) => !parked.some(({ name }) => name === table),
  );

  function park({ name }: { name: string }) {
    closeSheet();
    parkAs(name);
  }
  const submit = handleSubmit(park);

  return (
    <Sheet
      visible
      title={t('sell.name')}
      onClose={askingFirst(formState.isDirty, closeSheet)}
      footer={<Button label={t('sell.park')} onPress={submit} />}
    >
      <ChipRow>
        {freeTables.map((name) => (
          <Chip key={name} label={name} onPress={() => park({ name })} />
        ))}
      </ChipRow>
      <FormField
        control={control}
        name="name"
        label={t('sell.nameLabel')}
        hint={parked.some(({ name }) => name) ? t('sell.nameHint') : null}
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
