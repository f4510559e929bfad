import { useWindowDimensions } from 'react-native';
import { size } from '@/constants';
import { useFontScale } from './fontScale';

/** Whether text is so large for the window that ornaments should go, and what is side by side should stack. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useFontScale() < size.crampedBelow;
}
