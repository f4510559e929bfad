import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/components/ui';
import { radius } from '@/constants';

/** How far along its range an answer lies, with a notch where the baseline's did. The words beside it say the same. */
export function Bar({ fill, from }: { fill: number; from?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * fill}%` }]} />
      {from !== undefined && <View style={[styles.notch, { left: `${100 * from}%` }]} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.hairline },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  notch: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
