import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { showSheet, useTill } from '@/src/store/till';
import { useCategories } from './useCategories';

/** Stands in for the pay bar while a tap on a tile pins it. */
export function ArrangeBar() {
  const { t } = useTranslation();
  const { names } = useCategories();
  return (
    <View style={[layout.stack, { paddingTop: space.md }]}>
      <Text role="status">{t('sell.arrangeHint')}</Text>
      <View style={layout.columns}>
        {names.length > 0 && (
          <Button
            grow
            kind="secondary"
            label={t('sell.colours')}
            onPress={() => showSheet({ is: 'colours' })}
          />
        )}
        <Button grow label={t('sell.done')} onPress={() => useTill.setState({ arranging: false })} />
      </View>
    </View>
  );
}
