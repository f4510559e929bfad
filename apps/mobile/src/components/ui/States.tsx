import { i18n, translated } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  action?: { label: string; onPress: () => void; icon?: IconName };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" gap="lg" style={styles.state}>
      <IconDisc name={icon} size={72} />
      <Stack gap={6}>
        <Text variant="heading" level={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

/** The words to show for something that was thrown. */
export function messageOf(error: unknown): string {
  return error instanceof Error && error.message
    ? translated(error.message)
    : i18n.t('Check your connection and try again.');
}

export interface ErrorStateProps {
  title?: string;
  error?: unknown;
  /** In place of the error's own message. */
  message?: string;
  onRetry?: () => unknown;
}

export function ErrorState({
  title = i18n.t('This did not load'),
  error,
  message = messageOf(error),
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <Stack role="alert">
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        {onRetry && (
          <Button
            variant="secondary"
            icon="refresh"
            label={i18n.t('Try again')}
            onPress={() => void onRetry()}
          />
        )}
      </EmptyState>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { width: '100%', maxWidth: 380, alignSelf: 'center', paddingVertical: space.xxl },
});
