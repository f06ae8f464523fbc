import { useState } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/molecules/Notice/Notice';
import { useTranslation } from '@/lib/i18n';
import { themedStyles } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';

/** Shown at launch, until it is closed or the first tab is left. Products that run low later reach only the badge. */
export function LowStockBanner({ low, onFirstTab }: { low: number; onFirstTab: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNav();
  const [open, setOpen] = useState(low > 0);
  if (open && !onFirstTab) setOpen(false);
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

const useStyles = themedStyles(({ tones }) => ({ band: { backgroundColor: tones.red.tint } }));
