import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '@/lib/theme';

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('kit.loading')} color={colors.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: space.lg * 2 } });
