import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Divider, Stack } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useCramped } from './useCramped';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of `icon`: a thumbnail or an avatar. */
  leading?: ReactNode;
  /** A short text at the right. */
  value?: string;
  /** A badge, or a control when the row itself has no `onPress`. */
  trailing?: ReactNode;
  /** Beneath the subtitle, such as badges. */
  children?: ReactNode;
  danger?: boolean;
  /** Shown by default on a row that can be pressed. */
  chevron?: boolean;
}

/** One line of a list. With `onPress` it is a button. */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  children,
  danger,
  onPress,
  chevron = onPress != null && !danger,
  style,
  ...rest
}: RowProps): ReactElement {
  const cramped = useCramped();
  const valueText = value ? (
    <Text color="secondary" tabular style={!cramped && styles.value}>
      {value}
    </Text>
  ) : null;
  const start = leading ?? (icon && !cramped && <IconDisc name={icon} color={danger ? 'error' : 'accent'} />);
  // A badge or button needs a line of its own then. The mark of a switch or a radio button is small enough to stay.
  const trailingBeneath = cramped && rest.role === undefined;
  const content = (
    <>
      {!cramped && start}
      <Stack gap={2} grow>
        {cramped && start}
        <Text variant="strong" color={danger ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {cramped && valueText}
        {children}
        {trailingBeneath && <View style={styles.beneath}>{trailing}</View>}
      </Stack>
      {!cramped && valueText}
      {!trailingBeneath && trailing}
      {chevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  );
  if (!onPress) {
    return (
      <View testID={rest.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...rest} onPress={onPress} style={[styles.row, rest.disabled && styles.disabled, style]}>
      {content}
    </Touchable>
  );
}

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
  beneath: { alignItems: 'flex-start' },
  disabled: { opacity: 0.45 },
  group: { padding: 0, gap: 0 },
});
