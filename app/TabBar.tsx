import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { family, radius, size, themedStyles } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import type { TabRoutes } from '@/src/types/routes';

type TabName = keyof TabRoutes;

const ICONS: Record<TabName, [idle: IconName, chosen: IconName]> = {
  Sell: ['basket-outline', 'basket'],
  Stock: ['archive-outline', 'archive'],
  Ledger: ['notebook-outline', 'notebook'],
  Reports: ['chart-box-outline', 'chart-box'],
  More: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
};

/** In place of the navigator's own bar, which draws every icon twice and all five tabs at each change. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const low = useRead('stockSummary').data?.low;
  const backupDue = useRead('backupStatus').data?.remind;
  const alerts: Partial<Record<string, { badge: string; alert: string }>> = {
    Stock: low
      ? { badge: low > 99 ? '99+' : String(low), alert: t('shell.lowStock', { total: low }) }
      : undefined,
    More: backupDue ? { badge: '!', alert: t('shell.backupDue') } : undefined,
  };
  const clear = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="tablist" style={[styles.bar, clear]}>
      {state.routes.map(({ name }, index) => (
        <TabButton
          key={name}
          name={name as TabName}
          chosen={index === state.index}
          onOpen={navigation.navigate}
          {...alerts[name]}
        />
      ))}
    </View>
  );
}

interface ButtonProps {
  name: TabName;
  chosen: boolean;
  badge?: string;
  alert?: string;
  onOpen: (name: TabName) => void;
}

const TabButton = memo(function TabButton({ name, chosen, badge, alert, onOpen }: ButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const title = t(`shell.${name}`);
  const tone = chosen ? 'accent' : 'faint';
  return (
    <Tap
      // VoiceOver has no trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      testID={`tab-${name}`}
      aria-selected={chosen}
      aria-label={alert ? `${title}. ${alert}` : title}
      onPress={() => chosen || onOpen(name)}
      style={styles.tab}
    >
      <Icon name={ICONS[name][chosen ? 1 : 0]} size={24} tone={tone} />
      {/* Five labels cannot grow on a small phone. */}
      <Text variant="caption" tone={tone} allowFontScaling={false} numberOfLines={1} style={styles.label}>
        {title}
      </Text>
      {badge && (
        <Text variant="caption" tone="onAccent" align="center" allowFontScaling={false} style={styles.badge}>
          {badge}
        </Text>
      )}
    </Tap>
  );
});

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  tab: { flex: 1, height: size.pay, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontFamily: family.medium },
  badge: {
    position: 'absolute',
    top: 2,
    left: '54%',
    minWidth: 18,
    paddingHorizontal: 3,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: tones.red.text,
    fontFamily: family.bold,
  },
}));
