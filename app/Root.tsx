import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { View, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import app from '@/app.json';
import { clearSharedFiles } from '@/apis/platform/files';
import { phoneLanguage } from '@/apis/platform/locale';
import { followFinger } from '@/components/ui/Tap/guard';
import { i18n } from '@/lib/i18n';
import { createQueryClient } from '@/lib/queryClient';
import {
  MAX_TEXT_SCALE,
  TextScaleContext,
  ThemeContext,
  layout,
  themedStyles,
  themes,
  useMaterialTheme,
  useTheme,
} from '@/lib/theme';
import { logError, startErrorLog } from '@/src/hooks/errorLog';
import { Launch } from './Launch';
import { Translated } from './Translated';

startErrorLog(app.expo);
void preventAutoHideAsync();
void i18n.changeLanguage(phoneLanguage());
// Leftover files must never keep the shop from opening.
clearSharedFiles().catch((error: unknown) => logError('clearSharedFiles', error));

export function Root() {
  const scheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={scheme === 'dark' ? themes.dark : themes.light}>
      <TextScaleContext value={Math.min(fontScale, MAX_TEXT_SCALE)}>
        <Translated>
          <Providers />
        </Translated>
      </TextScaleContext>
    </ThemeContext>
  );
}

function Providers() {
  const styles = useStyles();
  const materialTheme = useMaterialTheme();
  const [queryClient] = useState(createQueryClient);
  const ground = useTheme().colors.page;
  // The window shows through while the phone turns or a screen slides.
  useEffect(() => {
    setBackgroundColorAsync(ground).catch((error: unknown) => logError('windowColour', error));
  }, [ground]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={materialTheme}>
            <StatusBar style="auto" />
            <View style={layout.fill} onTouchEnd={followFinger}>
              <Launch />
            </View>
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(({ colors }) => ({ root: { flex: 1, backgroundColor: colors.page } }));
