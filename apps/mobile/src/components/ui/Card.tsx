import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadow, space } from '@/constants';
import { themedStyles } from '@/state/theme';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** Small capitals at the top, with `aside` opposite. */
  overline?: string;
  aside?: ReactNode;
  /** Makes the whole card one button. It must then hold no other control. */
  onPress?: () => void;
  variant?: 'raised' | 'well';
}

function Aside({ children }: { children: ReactNode }): ReactNode {
  return typeof children === 'string' ? <Text variant="caption">{children}</Text> : children;
}

/** A white surface whose children stand 12 apart. */
export function Card({
  overline,
  aside,
  onPress,
  variant = 'raised',
  style,
  children,
  ...rest
}: CardProps): ReactElement {
  const styles = useStyles();
  const props = { ...rest, style: [styles.card, styles[variant], style] };
  const content = (
    <>
      {overline && (
        <Inline justify="space-between" gap="sm" wrap>
          <Text variant="overline">{overline}</Text>
          <Aside>{aside}</Aside>
        </Inline>
      )}
      {children}
    </>
  );
  if (!onPress) return <View {...props}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress}>
      {content}
    </Touchable>
  );
}

export interface SectionProps extends ViewProps {
  title: string;
  /** Opposite the title: a short text or a compact button. */
  aside?: ReactNode;
  description?: string;
}

/** A serif heading over its content. In a `Screen`, sections stand 28 apart. */
export function Section({ title, aside, description, children, style, ...rest }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack {...rest} style={[styles.section, style]}>
      <Stack gap="xs">
        <Inline justify="space-between" gap="sm" wrap>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          <Aside>{aside}</Aside>
        </Inline>
        {description && <Text variant="caption">{description}</Text>}
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card, padding: space.card, gap: space.md },
  raised: { backgroundColor: colors.card, ...shadow.card },
  well: { backgroundColor: colors.well },
  section: { marginVertical: (space.section - space.md) / 2 },
  title: { flexShrink: 1 },
}));
