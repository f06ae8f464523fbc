import { View } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Field } from '@/components/molecules/Field/Field';
import { Segments } from '@/components/molecules/Segments/Segments';
import { problemText, useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { optionalNumber } from '@/src/rules/fields';
import { margin, type Repricing } from '@/src/rules/repricing';
import * as schemas from '@/src/rules/schemas';
import type { Money } from '@/src/types/records';
import type { Language } from '@/src/types/settings';

const AIMS = ['raise', 'lower', 'toMargin'] as const;
const ROUNDING_STEPS = [null, 1, 25, 50, 1_00, 5_00, 10_00];

export interface TypedRule {
  aim: (typeof AIMS)[number];
  inPercent: boolean;
  text: string;
  step: Money | null;
  othersToo: boolean;
}

export const BLANK_RULE: TypedRule = { aim: 'raise', inPercent: true, text: '', step: null, othersToo: true };

export function readRule({ aim, inPercent, text, step, othersToo }: TypedRule, language: Language) {
  const by = aim === 'toMargin' ? 'margin' : inPercent ? 'percent' : 'amount';
  const limits = { margin, percent: schemas.percent, amount: schemas.price }[by];
  const { data = null, error } = optionalNumber(
    by === 'amount' ? 'money' : 'percent',
    limits,
    language,
  ).safeParse(text);
  const rule: Repricing | null =
    data === null ? null : { by, value: aim === 'lower' ? -data : data, step, othersToo };
  return { by, rule, problem: error?.issues[0]?.message } as const;
}

export function RuleInputs({
  typed,
  onChange,
}: {
  typed: TypedRule;
  onChange: (part: Partial<TypedRule>) => void;
}) {
  const { t } = useTranslation();
  const { money, currency, language } = useFormat();
  const { by, problem } = readRule(typed, language);
  return (
    <View style={layout.stack}>
      <Segments
        options={AIMS.map((value) => ({ value, label: t(`stock.prices.${value}`) }))}
        value={typed.aim}
        onChange={(aim) => onChange({ aim })}
      />
      <View style={layout.columns}>
        <Field
          grow
          numeric
          label={t(`stock.prices.${by}`)}
          placeholder={t('stock.prices.example')}
          suffix={by === 'amount' ? currency : '%'}
          value={typed.text}
          onChangeText={(text) => onChange({ text })}
          hint={by === 'margin' ? t('stock.prices.marginHint') : null}
          error={problem && problemText(problem)}
        />
        {by !== 'margin' && (
          <View style={layout.fill}>
            <Segments
              label={t('stock.prices.by')}
              options={[
                { value: true, label: '%' },
                { value: false, label: currency },
              ]}
              value={typed.inPercent}
              onChange={(inPercent) => onChange({ inPercent })}
            />
          </View>
        )}
      </View>
      <ChipRow label={t('stock.prices.rounding')}>
        {ROUNDING_STEPS.map((step) => (
          <Chip
            key={step}
            label={step === null ? t('stock.prices.suited') : money(step)}
            selected={step === typed.step}
            onPress={() => onChange({ step })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
