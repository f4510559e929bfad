import { i18n } from '@dermomap/core';
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useTheme } from '@/state/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldFrame, useFieldStyles, type Labelled } from './FieldFrame';
import { useScaledType } from './fontScale';
import { PickerButton } from './PickerButton';

export interface SelectFieldProps<Value extends string> extends Labelled {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** One of a list, in the platform's own picker: a menu, or on an iPhone a wheel. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = i18n.t('Choose'),
  ...frame
}: SelectFieldProps<Value>): ReactElement {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const scaled = useScaledType(styles.input);
  const [open, setOpen] = useState(false);
  const [focused, setFocused] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const wheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      aria-label={frame.label}
      mode="dropdown"
      selectedValue={chosen?.value ?? ''}
      onValueChange={(picked) => {
        const option = options.find((each) => each.value === picked);
        if (option) onChange(option.value);
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      dropdownIconColor={colors.secondary}
      style={!wheel && [styles.input, scaled, { borderWidth: 0, backgroundColor: colors.well }]}
    >
      {!chosen && <Picker.Item value="" label={placeholder} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!wheel) {
    return (
      <FieldFrame {...frame}>
        <View style={[styles.box, focused && styles.focused, !!frame.error && styles.invalid]}>{picker}</View>
      </FieldFrame>
    );
  }
  const close = (): void => setOpen(false);
  return (
    <>
      <PickerButton
        {...frame}
        icon="chevron-down"
        shown={chosen?.label}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title={frame.label}
        onClose={close}
        actions={<Button label={i18n.t('Done')} onPress={close} />}
      >
        {picker}
      </Dialog>
    </>
  );
}
