import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * Whether the app switcher's picture of the app is covered. The phone takes that picture before React could draw over
 * it. Android's only means also stops screenshots, and belongs to one window: the library skips a `holder` that it
 * knows, so screens that start again in a new window must come as a new one.
 */
export function coverInSwitcher(covered: boolean, holder: string): Promise<void> {
  if (Platform.OS === 'ios') {
    return covered ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
  }
  return covered ? preventScreenCaptureAsync(holder) : allowScreenCaptureAsync(holder);
}
