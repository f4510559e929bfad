import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotion = create<{ reduced: boolean }>()((set) => {
  const update = (reduced: boolean): void => set({ reduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return { reduced: false };
});

/** Whether the system's "reduce motion" setting is on. */
export function useReducedMotion(): boolean {
  return useMotion((motion) => motion.reduced);
}
