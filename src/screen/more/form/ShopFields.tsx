import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { requiredNumber } from '@/src/rules/fields';
import * as schemas from '@/src/rules/schemas';
import type { Language } from '@/src/types/settings';

/** Each language under its own name, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'tr', label: 'Türkçe' },
] as const;

export function useShopForm() {
  const { shopName, currency, defaultLowStock, shopDetails } = useSettings();
  const format = useFormat();
  const schema = schemas.settings
    .pick({ shopName: true, currency: true, shopDetails: true })
    .extend({ defaultLowStock: requiredNumber('weight', schemas.quantity, format.language) });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      shopName,
      currency,
      shopDetails: shopDetails ?? '',
      defaultLowStock: format.qty(defaultLowStock),
    },
  });
}

interface Props {
  control: ReturnType<typeof useShopForm>['control'];
  onLanguage: (language: Language) => void;
  currencyHint?: string;
}

export function ShopFields({ control, onLanguage, currencyHint }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <>
      <Segments
        label={t('more.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={onLanguage}
      />
      <FormField
        control={control}
        name="shopName"
        label={t('more.shopName')}
        placeholder={t('more.shopNameExample')}
        autoCapitalize="words"
      />
      <View style={layout.columns}>
        <FormField grow control={control} name="currency" label={t('more.currency')} />
        <FormField grow numeric control={control} name="defaultLowStock" label={t('more.threshold')} />
      </View>
      <Text variant="caption">{[t('more.thresholdHint'), currencyHint].join(' ')}</Text>
    </>
  );
}
