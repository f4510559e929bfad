import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import { space } from '@/constants';

interface PlaceholderProps {
  icon: IconName;
  message: string;
  /** For a thumbnail with no room for words. Screen readers still get them. */
  iconOnly?: boolean;
  children?: ReactNode;
}

/** Fills a photo's place and says why there is no picture. */
export function Placeholder({ icon, message, iconOnly, children }: PlaceholderProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <Icon name={icon} size={22} color="secondary" label={iconOnly ? message : undefined} />
      {!iconOnly && (
        <Text variant="tag" align="center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
});
