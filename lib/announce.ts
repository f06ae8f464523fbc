import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say it. The `alert` and `status` roles do that only in a browser. */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);
