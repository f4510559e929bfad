import { countOf, seatWarning, type PracticeSummary } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Notice, Row, RowGroup, Section } from '@/components/ui';
import { SETTINGS, SettingDialog, type SettingName } from './SettingDialog';

export function PracticeSettings({ practice }: { practice: PracticeSummary }): ReactElement {
  const [editing, setEditing] = useState<SettingName>();
  const { seats_used, seats_invited, seat_count, retention_days } = practice;
  const warning = seatWarning(practice);
  const invited = seats_invited > 0 ? `, ${seats_invited} invited` : '';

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
        </RowGroup>
      </Section>
      {editing && <SettingDialog name={editing} practice={practice} onClose={() => setEditing(undefined)} />}
    </>
  );
}
