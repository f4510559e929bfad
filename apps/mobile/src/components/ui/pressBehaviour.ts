import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { Role } from 'react-native';

export const NATIVE_DRIVER: boolean = true;

export function pressFeedback(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** Phones activate every role from a keyboard by themselves. */
export function keyboardProps(_role: Role): object {
  return {};
}
