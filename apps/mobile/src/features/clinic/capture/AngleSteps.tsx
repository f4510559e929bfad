import { ANGLE_CODES, ANGLES, type AngleCode } from '@dermomap/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Inline, Text, themedStyles, Touchable } from '@/components/ui';
import { radius, size, space } from '@/constants';

const SHORT_NAMES: Partial<Record<AngleCode, string>> = {
  posterior: 'Back',
  midline_part: 'Part',
  frontal: 'Front',
};

interface AngleStepsProps {
  current: AngleCode;
  taken: (angle: AngleCode) => boolean;
  onChoose: (angle: AngleCode) => void;
}

/** The six angles as a row of steps, filled where there is a photo. */
export function AngleSteps({ current, taken, onChoose }: AngleStepsProps): ReactElement {
  const styles = useStyles();
  return (
    <Inline role="radiogroup" aria-label="Angle" gap={2} justify="center" wrap>
      {ANGLE_CODES.map((angle) => (
        <Touchable
          key={angle}
          role="radio"
          aria-checked={angle === current}
          aria-label={`${ANGLES[angle].label}${taken(angle) ? ', taken' : ''}`}
          onPress={() => onChoose(angle)}
          style={[styles.step, angle === current && styles.current]}
        >
          <View style={[styles.bar, taken(angle) && styles.taken]} />
          <Text
            variant="tag"
            maxFontSizeMultiplier={1.3}
            color={angle === current ? 'text' : 'secondary'}
            align="center"
          >
            {SHORT_NAMES[angle] ?? ANGLES[angle].label}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  step: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    gap: space.xs,
    justifyContent: 'center',
    borderRadius: 10,
  },
  current: { backgroundColor: colors.well },
  bar: {
    width: 28,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  taken: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
