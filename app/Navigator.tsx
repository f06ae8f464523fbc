import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { SheetHost } from '@/components/organisms/Sheet/SheetHost';
import { themed, themedStyles } from '@/lib/theme';
import { KeptQuestion } from '@/src/screen/backup/KeptQuestion';
import type { StackRoutes } from '@/src/types/routes';
import { ClockDialog } from './ClockDialog';
import { LeaveDialog } from './LeaveDialog';
import { Scene } from './Scene';
import { stackScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const useNavigationTheme = themed(({ dark, colors, tones }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.panel,
    text: colors.text,
    border: colors.line,
    notification: tones.red.text,
  },
}));

export function Navigator() {
  const styles = useStyles();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <Stack.Navigator
          screenLayout={({ children }) => <Scene>{children}</Scene>}
          screenOptions={{
            headerShown: false,
            // A browser would take a covered list's height away, and FlashList would then mount every row.
            presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
            contentStyle: styles.scene,
          }}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {stackScreens.map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
        <LeaveDialog />
        <ClockDialog />
        <KeptQuestion />
      </SheetHost>
    </NavigationContainer>
  );
}

const useStyles = themedStyles(({ colors }) => ({ scene: { backgroundColor: colors.page } }));
