import { formatInstant, isolated, isUsable, type Instrument } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Button, Card, Inline, messageOf, Notice, Text, useConfirm } from '@/components/ui';
import { useCan } from '@/state';
import { useWhoApproves } from '@/features/clinic/gates/ApprovalNeeded';
import { useInstrumentAction } from './useInstrumentAction';

interface ApprovalCardProps {
  instrument: Instrument;
  /** Only the newest version can be approved or corrected. */
  newest: boolean;
  onRevise: () => void;
}

/** Who approved a version and when, or the clinical lead's way to do so. */
export function ApprovalCard({ instrument, newest, onRevise }: ApprovalCardProps): ReactElement {
  const { name, version, has_total, citation, verification, approved_at, approved_by_name } = instrument;
  const mayApprove = useCan('approve_instruments');
  const who = useWhoApproves([instrument]);
  const { act, busy } = useInstrumentAction(instrument);
  const confirm = useConfirm();
  const [failure, setFailure] = useState<string>();

  async function approve(): Promise<void> {
    const caveat =
      verification === 'unverified'
        ? 'It is unverified, and stays marked so until you record that you checked every item against the paper. '
        : '';
    const message = `${caveat}Your name and the time are recorded, and the practice's new ${name} scores will use this version.`;
    if (!(await confirm({ title: `Approve ${name} version ${version}?`, message, confirmLabel: 'Approve' })))
      return;
    setFailure(undefined);
    await act('approve').catch((error) => setFailure(messageOf(error)));
  }

  return (
    <Card overline="Approval">
      <Text>
        {approved_at
          ? `Approved by ${isolated(approved_by_name ?? '')} on ${formatInstant(approved_at)}.`
          : newest
            ? who
            : 'This version was replaced before it was approved.'}
      </Text>
      {failure && <Notice tone="error" message={failure} />}
      {mayApprove && newest && (
        <Inline wrap gap="sm">
          {!isUsable(instrument) && (
            <Button compact label={`Approve version ${version}`} busy={busy} onPress={() => void approve()} />
          )}
          {(has_total || (citation !== '' && verification !== 'checked')) && (
            <Button
              compact
              variant="secondary"
              icon="create-outline"
              label={has_total ? 'Check or correct points' : 'Check against the paper'}
              onPress={onRevise}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}
