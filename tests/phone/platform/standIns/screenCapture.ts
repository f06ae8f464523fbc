// expo-screen-capture's native module. Only iOS has the functions for the app switcher.
import { Platform } from 'react-native';

export const appWindow = { secure: false, blur: 0 };

export default {
  preventScreenCapture: async () => void (appWindow.secure = true),
  allowScreenCapture: async () => void (appWindow.secure = false),
  ...(Platform.OS === 'ios' && {
    enableAppSwitcherProtection: async (blur) => void (appWindow.blur = blur),
    disableAppSwitcherProtection: async () => void (appWindow.blur = 0),
  }),
};
