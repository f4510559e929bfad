import type { Instrument, Page } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Text } from '@/components/ui';
import { routes } from '@/constants';
import { useCan, useServerQuery } from '@/state';

/** A sentence that says who can approve these instruments. */
export function useWhoApproves(instruments: readonly Instrument[]): string {
  const mayApprove = useCan('approve_instruments');
  const leads = useServerQuery<Page<{ name: string }>>('/instruments/approvers', { keep: true }).data?.items;
  const names = instruments.map(({ name }) => name).join(' and ');
  if (mayApprove) return `As clinical lead, you can approve ${names}.`;
  if (leads?.length === 0) return `A clinical lead must approve ${names}. Ask your admin to name one.`;
  const who = leads ? `, ${leads.map(({ name }) => name).join(' or ')},` : '';
  return `The clinical lead${who} can approve ${names}.`;
}

export function WhoApproves({ instruments }: { instruments: readonly Instrument[] }): ReactElement {
  return (
    <Text variant="caption" color="text" align="center" maxFontSizeMultiplier={1.3}>
      {useWhoApproves(instruments)}
    </Text>
  );
}

export function ApprovalNeeded({ instrument }: { instrument: Instrument }): ReactElement {
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={`${instrument.name} is not approved yet`}
      message={useWhoApproves([instrument])}
      action={{
        label: 'Review the definition',
        onPress: () => router.push(routes.instrument(instrument.code)),
      }}
    />
  );
}
