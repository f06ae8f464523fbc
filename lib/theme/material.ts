import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { themed } from './theme';

export const fonts = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...MaterialCommunityIcons.font };

// Paper's Babel plugin does not know MD3LightTheme or MD3DarkTheme, and would bring in all of Paper for them.
export const useMaterialTheme = themed(({ dark, colors }): MD3Theme => ({
  ...DefaultTheme,
  dark,
  colors: { ...DefaultTheme.colors, primary: colors.accent, surfaceVariant: colors.accentTint },
}));
