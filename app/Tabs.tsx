import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon/Icon';
import { useTranslation } from '@/lib/i18n';
import { family, size, themedStyles, typography, useTheme } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import type { TabRoutes } from '@/src/types/routes';
import { LowStockBanner } from './LowStockBanner';
import { Scene } from './Scene';
import { tabScreens } from './screens';

const Tab = createBottomTabNavigator<TabRoutes>();

const BADGE_STEP = 9;

const ICONS: Record<keyof TabRoutes, [idle: IconName, chosen: IconName]> = {
  Sell: ['basket-outline', 'basket'],
  Stock: ['archive-outline', 'archive'],
  Ledger: ['notebook-outline', 'notebook'],
  Reports: ['chart-box-outline', 'chart-box'],
  More: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
};

export function Tabs() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const low = useRead('stockSummary').data?.low;
  const backupDue = useRead('backupStatus').data?.remind;
  const alerts: Partial<Record<keyof TabRoutes, { badge: string; text: string }>> = {
    Stock: low
      ? { badge: low > 99 ? '99+' : String(low), text: t('shell.lowStock', { total: low }) }
      : undefined,
    More: backupDue ? { badge: '!', text: t('shell.backupDue') } : undefined,
  };
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => (
        <>
          {low !== undefined && <LowStockBanner low={low} onFirstTab={props.state.index === 0} />}
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        // Five labels cannot grow on a small phone.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.faint,
        tabBarStyle: { height: size.pay + bottom },
        tabBarLabelStyle: styles.label,
      }}
    >
      {tabScreens.map(([name, component]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`shell.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarBadge: alerts[name]?.badge,
            tabBarBadgeStyle: [styles.badge, { width: BADGE_STEP * (1 + (alerts[name]?.badge.length ?? 1)) }],
            tabBarAccessibilityLabel: [t(`shell.${name}`), alerts[name]?.text].filter(Boolean).join('. '),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={ICONS[name][focused ? 1 : 0]} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  label: { ...typography.caption, fontFamily: family.medium, fontWeight: 'normal' },
  badge: {
    // It grows away from the icon, whose width would otherwise cut "99+" short.
    start: 18,
    end: 'auto',
    maxWidth: size.touch,
    paddingHorizontal: 0,
    backgroundColor: tones.red.text,
    color: colors.onAccent,
    fontFamily: family.bold,
  },
}));
