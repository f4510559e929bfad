import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTheme } from '@/state/theme';
import { size } from '@/constants';

export interface SliderProps {
  label: string;
  min: number;
  max: number;
  /** Undefined while blank: the handle is then grey, and nothing is entered until it is touched. */
  value: number | undefined;
  onChange: (value: number) => void;
}

export function Slider({ label, min, max, value, onChange }: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      value={value ?? min}
      onValueChange={onChange}
      onSlidingComplete={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={value === undefined ? colors.outline : colors.accent}
      style={{ height: size.target }}
    />
  );
}
