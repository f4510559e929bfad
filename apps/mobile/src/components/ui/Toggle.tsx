import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants';
import { themedStyles } from '@/state/theme';
import type { IconName } from './Icon';
import { Row } from './Row';

export interface ToggleProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Without side padding, for use outside a `RowGroup`. */
  flush?: boolean;
}

/** A labelled switch. The whole row is the target. */
export function Toggle({
  label,
  description,
  icon,
  value,
  onChange,
  disabled,
  flush,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      icon={icon}
      disabled={disabled}
      chevron={false}
      onPress={() => onChange(!value)}
      style={flush && styles.flush}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  flush: { paddingHorizontal: 0 },
  track: {
    width: 50,
    height: 30,
    padding: 4,
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
