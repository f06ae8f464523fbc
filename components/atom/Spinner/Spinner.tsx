import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '@/lib/theme';

export function Spinner() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('kit.loading')} color={colors.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: space.lg * 2 } });
