import { Segments } from '@/components/molecules/Segments/Segments';
import { useTranslation } from '@/lib/i18n';
import { PAY_METHODS, type PayMethod } from '@/src/types/records';

interface Props {
  label?: string;
  value: PayMethod;
  onChange: (method: PayMethod) => void;
}

export function MethodChoice(props: Props) {
  const { t } = useTranslation();
  return (
    <Segments {...props} options={PAY_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))} />
  );
}
