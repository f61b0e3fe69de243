import * as Haptics from 'expo-haptics';

export function playTickHaptic(): void {
  void Haptics.selectionAsync();
}

export function playDropHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
