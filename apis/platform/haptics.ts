// A phone that cannot give one of these must not disturb the sale.
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** A light tap under the finger. */
export function tick(): void {
  selectionAsync().catch(() => {});
}

/** Something was not added, and the owner may not be looking. */
export function buzz(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(() => {});
}
