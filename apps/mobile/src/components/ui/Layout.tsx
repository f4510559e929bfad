import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/constants';
import { useTheme } from '@/state/theme';

export interface FlowProps extends ViewProps {
  /** A name from `space`, or points. 12 by default. */
  gap?: Space | number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

/** Children one beneath the other. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: FlowProps): ReactElement {
  const flow = {
    gap: typeof gap === 'number' ? gap : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[flow, grow && styles.grow, style]} />;
}

/** Children side by side, centred on their middles. */
export function Inline({
  align = 'center',
  wrap,
  style,
  ...rest
}: FlowProps & { wrap?: boolean }): ReactElement {
  return <Stack {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
