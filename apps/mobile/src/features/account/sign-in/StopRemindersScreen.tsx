import { i18n } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, messageOf, Notice } from '@/components/ui';
import { routes } from '@/constants';
import { useApi } from '@/state';
import { AuthFrame } from './AuthFrame';
import { LinkGate } from './LinkGate';

function StopReminders({ token }: { token: string }): ReactElement {
  const api = useApi();
  const stop = useMutation({
    mutationFn: () => api.post(`/reminders/stop?token=${encodeURIComponent(token)}`),
  });
  if (stop.isSuccess) {
    return (
      <AuthFrame
        title={i18n.t('Reminders are stopped')}
        message={i18n.t('You can turn them on again in Profile.')}
      >
        <Button
          variant="secondary"
          label={i18n.t('Open Dermomap')}
          onPress={() => router.replace(routes.start())}
        />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title={i18n.t('Stop reminders?')}
      message={i18n.t('You will get no more e-mails that say photos are due.')}
    >
      {stop.error && <Notice tone="error" message={messageOf(stop.error)} />}
      <Button label={i18n.t('Stop reminders')} busy={stop.isPending} onPress={() => stop.mutate()} />
    </AuthFrame>
  );
}

/** It needs no sign-in. Mail scanners open links, so nothing is sent until the button is pressed. */
export function StopRemindersScreen(): ReactElement {
  return <LinkGate>{(token) => <StopReminders token={token} />}</LinkGate>;
}
