import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandMark, Card, Screen, Stack, Text } from '@/components/ui';
import { space } from '@/constants';

interface AuthFrameProps {
  title: string;
  message?: string;
  /** Beneath the card. */
  after?: ReactNode;
  children?: ReactNode;
}

/** The mark, the name and one card: the frame of every screen that leads into the app. */
export function AuthFrame({ title, message, after, children }: AuthFrameProps): ReactElement {
  return (
    <Screen width="form" centred>
      <Stack align="center" gap="sm" style={styles.brand}>
        <BrandMark size={68} />
        <Text variant="title">Dermomap</Text>
      </Stack>
      <Card style={styles.card}>
        <Stack gap="xs">
          <Text variant="heading" level={1}>
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
        </Stack>
        {children}
      </Card>
      {after}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: space.xl, paddingBottom: space.md },
  card: { gap: space.lg, padding: space.xl },
});
