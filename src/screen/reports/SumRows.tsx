import { View } from 'react-native';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { useTranslation } from '@/lib/i18n';
import { space, themedStyles } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import type { SumLine } from '@/src/rules/report';
import type { Figure } from '@/src/types/reports';

interface Props {
  lines: SumLine[];
  onOpen: (figure: Figure) => void;
}

export function SumRows({ lines, onOpen }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View>
      {lines.map(({ name, amount, figure }) => (
        <View key={name} style={!figure && styles.result}>
          <ValueRow
            label={t(`reports.figures.${name}`)}
            value={format.money(amount)}
            strong={!figure}
            onPress={figure && (() => onOpen(figure))}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  result: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
