import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, shadow, size, space } from '@/constants';
import { themedStyles } from '@/state/theme';
import { FieldFrame, type Labelled } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A second line. */
  detail?: string;
  icon?: IconName;
  selected: boolean;
}

/** One option that is on or off. Alone it is a checkbox; `Choice` makes it a radio button. */
export function Chip({ label, detail, icon, selected, style, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'secondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      {...rest}
      style={[styles.chip, selected && styles.selected, rest.disabled && !selected && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <View style={styles.lines}>
        <Text variant="label" color={ink} align="center" tabular>
          {label}
        </Text>
        {detail ? (
          <Text variant="tag" color={ink} align="center" tabular>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface ChoiceProps<Value> extends Labelled {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `segments` fill the row, `chips` are as wide as their labels, `cards` stack. All wrap when short of room. */
  variant?: 'segments' | 'chips' | 'cards';
  disabled?: boolean;
}

/** One of a few options, all in view. */
export function Choice<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  variant = 'segments',
  disabled,
  ...frame
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame {...frame}>
      <View
        role="radiogroup"
        aria-label={frame.label}
        style={variant === 'cards' ? styles.cards : styles.chips}
      >
        {options.map((option) => {
          const selected = option.value === value;
          const radio = {
            role: 'radio' as const,
            'aria-checked': selected,
            disabled: disabled || option.disabled,
            onPress: () => onChange(option.value),
          };
          return variant === 'cards' ? (
            <Row
              key={String(option.value)}
              {...radio}
              title={option.label}
              subtitle={option.detail}
              icon={option.icon}
              chevron={false}
              trailing={
                <Icon
                  name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={selected ? 'accent' : 'outline'}
                />
              }
              style={[styles.card, selected && styles.selectedCard]}
            />
          ) : (
            <Chip
              key={String(option.value)}
              {...radio}
              label={option.label}
              detail={option.detail}
              icon={option.icon}
              selected={selected}
              style={variant === 'segments' && styles.segment}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.sm },
  lines: { flexShrink: 1 },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.55 },
  cards: { gap: space.sm },
  card: { borderWidth: 2, borderColor: 'transparent', backgroundColor: colors.card, ...shadow.card },
  selectedCard: { borderColor: colors.accent },
}));
