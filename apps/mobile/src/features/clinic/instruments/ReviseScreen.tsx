import {
  nextRevisionOf,
  parseOrRefuse,
  Refusal,
  reviseDefinition,
  revisionInput,
  type Instrument,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useCloseGuard } from '@/components/forms/useCloseGuard';
import {
  Button,
  Field,
  messageOf,
  Notice,
  Screen,
  Text,
  Toggle,
  useConfirm,
  useLeaveGuard,
  useToast,
} from '@/components/ui';
import { PointsTable } from './PointsTable';
import { RevisionFields, type TypedRevision } from './RevisionFields';
import { useInstrumentAction } from './useInstrumentAction';

const UNCHANGED: TypedRevision = { reason: '', checked_against_paper: false, points: {}, bands: {} };

/** The clinical lead's correction of points or bands, which becomes the next version. */
export function ReviseScreen({
  instrument,
  onClose,
}: {
  instrument: Instrument;
  onClose: () => void;
}): ReactElement {
  const [revision, setRevision] = useState(UNCHANGED);
  const [failure, setFailure] = useState<unknown>();
  const { act, busy } = useInstrumentAction(instrument);
  const confirm = useConfirm();
  const toast = useToast();
  const dirty = revision !== UNCHANGED;
  useLeaveGuard(dirty);
  const close = useCloseGuard(dirty, onClose);
  const faults = failure instanceof Refusal ? failure.errors : [];
  const errors = Object.fromEntries(faults.map(({ field, message }) => [field, message]));
  const nextVersion = nextRevisionOf(instrument.version);

  async function save(): Promise<void> {
    try {
      const { range_min, range_max } = reviseDefinition(
        instrument,
        parseOrRefuse(revisionInput, revision),
        '',
      );
      setFailure(undefined);
      const range = instrument.has_total ? `Its totals will run from ${range_min} to ${range_max}. ` : '';
      const message = `${range}A version cannot be removed, and is used only once it is approved.`;
      if (
        !(await confirm({ title: `Save as version ${nextVersion}?`, message, confirmLabel: 'Save version' }))
      )
        return;
      await act('revise', revision);
      toast(`Version ${nextVersion} saved. Try it, then approve it.`);
      onClose();
    } catch (error) {
      setFailure(error);
    }
  }

  return (
    <Screen
      title={`${instrument.has_total ? 'Correct' : 'Check'} ${instrument.name}`}
      subtitle={`From version ${instrument.version}`}
      back={close}
      footer={
        <>
          {failure !== undefined && (
            <Notice tone="error" message={faults[0]?.message ?? messageOf(failure)} />
          )}
          <Button label={`Save as version ${nextVersion}`} busy={busy} onPress={() => void save()} />
        </>
      }
    >
      {instrument.has_total && (
        <Text color="secondary">
          Points can be decimals or fractions, such as 0.5 or 1/3. Earlier scores keep their version and their
          totals. To measure a later score's change, its baseline is worked out again under the new one.
        </Text>
      )}
      <Field
        label="Reason"
        hint="Shown with the definition, and in reports"
        value={revision.reason}
        error={errors.reason}
        onChangeText={(reason) => setRevision({ ...revision, reason })}
      />
      <Toggle
        flush
        label="I checked every item against the paper"
        description="Without this, the new version is marked Unverified."
        value={revision.checked_against_paper}
        onChange={(checked_against_paper) => setRevision({ ...revision, checked_against_paper })}
      />
      {instrument.has_total ? (
        <RevisionFields definition={instrument} revision={revision} errors={errors} onChange={setRevision} />
      ) : (
        <PointsTable definition={instrument} />
      )}
    </Screen>
  );
}
