import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/molecules/Notice/Notice';
import { useTranslation } from '@/lib/i18n';
import { tones } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';

/** Shown once, when the app opens with products already low. Later ones reach only the tab's badge. */
export function LowStockBanner({ low }: { low: number }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const [open, setOpen] = useState(low > 0);
  if (!open || low === 0) return null;

  function showLow() {
    setOpen(false);
    navigation.navigate('Tabs', { screen: 'Stock', params: { lowOnly: true } });
  }

  return (
    <View style={styles.band}>
      <Notice
        text={t('shell.lowStock', { total: low })}
        action={{ label: t('shell.showLow'), onPress: showLow }}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ band: { backgroundColor: tones.red.tint } });
