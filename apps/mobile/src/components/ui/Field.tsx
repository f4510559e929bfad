import { i18n } from '@dermomap/core';
import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { noteActivity } from '@/state/activity';
import { useTheme } from '@/state/theme';
import { IconButton } from './Button';
import { FieldFrame, useFieldStyles, type Labelled } from './FieldFrame';
import { useScaledType } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useCramped } from './useCramped';

export interface FieldProps extends Labelled, TextInputProps {
  icon?: IconName;
  /** Shown after the value, such as `%`. */
  unit?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text input. With `secureTextEntry` it has a button that shows what was typed. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  icon,
  unit,
  trailing,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = error || hint;
  const look = [styles.input, input.multiline && styles.multiline, style];
  const scaled = useScaledType(look, input.maxFontSizeMultiplier);
  const cramped = useCramped();
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, noteId }}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && !cramped && <Icon name={icon} size={18} color="secondary" />}
        <TextInput
          aria-label={label}
          {...{ 'aria-invalid': !!error, 'aria-describedby': note ? noteId : undefined }}
          accessibilityHint={note}
          // Browsers would keep what is typed about patients for their own suggestions.
          autoComplete="off"
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          secureTextEntry={secureTextEntry && !revealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          onChange={noteActivity}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[look, scaled]}
        />
        {unit && <Text color="secondary">{unit}</Text>}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="secondary"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? i18n.t('Hide what is typed') : i18n.t('Show what is typed')}
            onPress={() => setRevealed(!revealed)}
            style={{ marginRight: -10 }}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}
