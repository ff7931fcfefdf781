import * as Haptics from 'expo-haptics';

// A device with no motor rejects, which is no reason to disturb the inspector.
export function feelShutter(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => undefined);
}

export function feelSaved(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
