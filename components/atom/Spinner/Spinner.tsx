import { StyleSheet, View } from 'react-native';
import { Wheel } from '@/components/ui/Wheel/Wheel';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';

export function Spinner() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('kit.loading')} style={styles.spinner}>
      <Wheel tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.lg * 2 } });
