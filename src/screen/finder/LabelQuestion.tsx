import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { ONE, share, worth } from '@/src/rules/money';
import type { Scan } from '@/src/rules/scan';
import { LABEL_READINGS, type LabelReading } from '@/src/types/settings';

interface Props {
  scan: Scan;
  onAnswer: (reading: LabelReading | null) => void;
}

/** The first scale label, read both ways. The owner's choice becomes a setting. */
export function LabelQuestion({ scan: { product, labelValue }, onAnswer }: Props) {
  const { t } = useTranslation();
  const { money, qty } = useFormat();
  const save = useWrite('saveSettings');
  const { name, unit, salePrice } = product;
  const value = labelValue ?? 0;
  const readings = {
    weight: { value: qty(value, unit), caption: money(worth(value, salePrice)) },
    price: { value: money(value), caption: salePrice > 0 ? qty(share(value, ONE, salePrice), unit) : null },
  };

  async function answer(scaleLabels: LabelReading) {
    if (await save.run({ scaleLabels })) onAnswer(scaleLabels);
  }

  return (
    <Sheet visible title={t('finder.labelTitle')} onClose={() => onAnswer(null)}>
      <Text tone="muted">{t('finder.labelHint', { name })}</Text>
      <Panel flush>
        {LABEL_READINGS.map((reading) => (
          <ListRow
            key={reading}
            chevron
            title={t(`finder.${reading}`)}
            valueTone="accent"
            {...readings[reading]}
            onPress={() => void answer(reading)}
          />
        ))}
      </Panel>
      <Notice text={save.error} />
    </Sheet>
  );
}
