import type { ReactElement } from 'react';
import { FieldFrame, useFieldStyles, type Labelled } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps extends Labelled {
  shown: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens one of the phone's pickers. */
export function PickerButton({
  shown,
  placeholder,
  icon,
  onPress,
  ...frame
}: PickerButtonProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={frame.label}
        aria-valuetext={shown ?? placeholder}
        onPress={onPress}
        style={[styles.box, !!frame.error && styles.invalid]}
      >
        <Text color={shown ? 'text' : 'secondary'} style={{ flex: 1 }}>
          {shown ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}
