import { BUILT_IN_DEFINITIONS, countOf, seatWarning, type PracticeSummary } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Choice, messageOf, Notice, Row, RowGroup, Section, Toggle, useToast } from '@/components/ui';
import { space } from '@/constants';
import { useAdminChange } from './queries';
import { SETTINGS, SettingDialog, type SettingName } from './SettingDialog';

const PAPERS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

export function PracticeSettings({ practice }: { practice: PracticeSummary }): ReactElement {
  const [editing, setEditing] = useState<SettingName>();
  const { seats_used, seats_invited, seat_count, retention_days } = practice;
  const warning = seatWarning(practice);
  const invited = seats_invited > 0 ? `, ${seats_invited} invited` : '';

  const { mutate, isPending } = useAdminChange();
  const toast = useToast();
  const set = (body: Partial<PracticeSummary>): void =>
    mutate(
      { method: 'patch', path: '/practice', body },
      { onError: (error) => toast(messageOf(error), { tone: 'error' }) },
    );
  const unused = practice.unused_instruments;

  const row = (name: SettingName, shown: string): ReactElement => (
    <Row
      icon={SETTINGS[name].icon}
      title={SETTINGS[name].label}
      subtitle={shown || 'Not set'}
      onPress={() => setEditing(name)}
    />
  );

  return (
    <>
      <Section title="Billing" description="Each active clinician takes one seat.">
        {warning && <Notice tone="waiting" icon="people-outline" message={warning} />}
        <RowGroup>
          {row('seat_count', `${seats_used} of ${countOf(seat_count, 'seat')} in use${invited}`)}
          {row('billing_contact', practice.billing_contact)}
        </RowGroup>
      </Section>
      <Section title="Practice">
        <RowGroup>
          {row('name', practice.name)}
          {row('phone', practice.phone)}
          {row(
            'retention_days',
            retention_days === null
              ? 'Deleted patients are never purged'
              : `Deleted patients are purged after ${countOf(retention_days, 'day')}`,
          )}
          {row('time_zone', practice.time_zone.replaceAll('_', ' '))}
          <View style={{ padding: space.lg }}>
            <Choice
              label="Paper for reports"
              options={PAPERS}
              value={practice.paper}
              onChange={(paper) => set({ paper })}
            />
          </View>
        </RowGroup>
      </Section>
      <Section title="Signing in">
        <RowGroup>
          {row('lock_minutes', `After ${countOf(practice.lock_minutes, 'minute')}`)}
          <Toggle
            icon="shield-checkmark-outline"
            label="Require a second factor"
            description="Members without an authenticator app are signed out, and set one up as they sign in."
            value={practice.second_factor_required}
            disabled={isPending}
            onChange={(second_factor_required) => set({ second_factor_required })}
          />
        </RowGroup>
      </Section>
      <Section
        title="Instruments in use"
        description="One that is off is not offered in a visit. Its earlier scores stay."
      >
        <RowGroup>
          {BUILT_IN_DEFINITIONS.map(({ code, name }) => (
            <Toggle
              key={code}
              label={name}
              value={!unused.includes(code)}
              disabled={isPending}
              onChange={(on) =>
                set({ unused_instruments: on ? unused.filter((other) => other !== code) : [...unused, code] })
              }
            />
          ))}
        </RowGroup>
      </Section>
      {editing && <SettingDialog name={editing} practice={practice} onClose={() => setEditing(undefined)} />}
    </>
  );
}
