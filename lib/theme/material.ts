import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { MD3DarkTheme, MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';
import { themed } from './theme';
import { family } from './tokens';

export const fonts = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...MaterialCommunityIcons.font };

export const useMaterialTheme = themed(({ dark, colors, tones }): MD3Theme => {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    // Each weight is its own family, and Android drops a custom font that is given a weight as well.
    fonts: configureFonts({ config: { fontFamily: family.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      background: colors.page,
      surface: colors.panel,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.panel,
      inversePrimary: colors.accentTint,
      outline: colors.line,
      error: tones.red.text,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.panel },
    },
  };
});
