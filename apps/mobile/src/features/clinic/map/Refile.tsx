import {
  ANGLE_CODES,
  ANGLES,
  formatDate,
  inDateOrder,
  shotsOf,
  type AngleCode,
  type Patient,
  type Write,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Button,
  Choice,
  Dialog,
  Field,
  messageOf,
  Notice,
  Row,
  RowGroup,
  Skeleton,
  Text,
  useToast,
} from '@/components/ui';
import { routes } from '@/constants';
import { useRestingWords } from '@/features/clinic/capture/resting';
import { birthAndChart } from '@/components/patient/patientLine';
import { usePatientSearch } from '@/components/patient/usePatientSearch';
import { newId, useChart, useRoster, useWrite } from '@/state';
import type { PhotoMenuProps } from './PhotoMenu';

interface RefileDialogProps {
  title: string;
  message: string;
  /** Undefined until there is somewhere to move it to. */
  writes: (() => Write[]) | undefined;
  onMoved: () => void;
  onClose: () => void;
  children: ReactNode;
}

function RefileDialog({ writes, onMoved, children, ...dialog }: RefileDialogProps): ReactElement {
  const { submit } = useWrite();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const move = async (): Promise<void> => {
    setBusy(true);
    try {
      await submit(writes?.() ?? []);
      dialog.onClose();
      onMoved();
    } catch (error) {
      setProblem(messageOf(error));
      setBusy(false);
    }
  };
  return (
    <Dialog {...dialog} actions={<Button label="Move photo" disabled={!writes} busy={busy} onPress={move} />}>
      {children}
      {problem && <Notice tone="error" message={problem} />}
    </Dialog>
  );
}

const replaces = (angle: AngleCode): string =>
  `It takes the place of the ${ANGLES[angle].label} photo there, which is kept as an earlier shot.`;

export function RefileToAngle({ chart, encounter, angle, photo, onClose }: PhotoMenuProps): ReactElement {
  const [target, setTarget] = useState<AngleCode>();
  const toast = useToast();
  const resting = useRestingWords(chart).describe(photo.id, {
    pins: 'Pins move with it, as new sites.',
    scores: 'Scores keep it, but no longer for a single item.',
  });
  return (
    <RefileDialog
      title="Refile to another angle"
      message={resting}
      writes={target && (() => [{ kind: 'global_photo.refile', id: photo.id, body: { angle_code: target } }])}
      onMoved={() => {
        if (!target) return;
        router.replace(routes.map(chart.patient.id, encounter.id, target));
        toast(`Moved to ${ANGLES[target].label}`);
      }}
      onClose={onClose}
    >
      <Choice
        label="Angle"
        variant="chips"
        options={ANGLE_CODES.filter((code) => code !== angle).map((value) => ({
          value,
          label: ANGLES[value].label,
        }))}
        value={target}
        onChange={setTarget}
      />
      {target && shotsOf(chart, encounter.id, target).length > 0 && <Notice message={replaces(target)} />}
    </RefileDialog>
  );
}

const MOST_MATCHES = 6;

function ToChosenPatient({
  target,
  onChange,
  ...menu
}: PhotoMenuProps & { target: Patient; onChange: () => void }): ReactElement {
  const { chart, encounter, angle, photo, onClose } = menu;
  const toast = useToast();
  const { chart: theirs, error } = useChart(target.id);
  const resting = useRestingWords(chart).describe(photo.id, {
    withPins: true,
    pins: 'Pins and their close-ups move with it.',
    scores: 'Scores stay here and lose these photos.',
  });
  const draft = inDateOrder(theirs?.encounters ?? [])
    .filter(({ state, source, date }) => state === 'draft' && source === 'clinic' && date === encounter.date)
    .at(-1);
  const date = formatDate(encounter.date);

  const writes = (): Write[] => {
    const id = draft?.id ?? newId();
    const refile: Write = { kind: 'global_photo.refile', id: photo.id, body: { encounter_id: id } };
    return draft
      ? [refile]
      : [{ kind: 'encounter.create', id, body: { patient_id: target.id, date: encounter.date } }, refile];
  };
  return (
    <RefileDialog
      title="Refile to another patient"
      message={resting}
      writes={theirs && writes}
      onMoved={() => toast(`Moved to ${target.display_name}`)}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          title={target.display_name}
          subtitle={birthAndChart(target)}
          trailing={<Button compact variant="quiet" label="Change" onPress={onChange} />}
        />
      </RowGroup>
      {theirs && (
        <Text>
          {draft ? `It goes into their draft of ${date}.` : `A draft dated ${date} is started for it.`}
        </Text>
      )}
      {theirs && draft && shotsOf(theirs, draft.id, angle).length > 0 && <Notice message={replaces(angle)} />}
      {!theirs && (error ? <Notice tone="error" message={messageOf(error)} /> : <Skeleton height={24} />)}
    </RefileDialog>
  );
}

export function RefileToPatient(menu: PhotoMenuProps): ReactElement {
  const { patients } = useRoster();
  const [query, setQuery] = useState('');
  const [target, setTarget] = useState<Patient>();
  const found = usePatientSearch(patients, query).filter(({ id }) => id !== menu.chart.patient.id);
  if (target) return <ToChosenPatient {...menu} target={target} onChange={() => setTarget(undefined)} />;

  return (
    <Dialog title="Refile to another patient" onClose={menu.onClose}>
      <Field
        label="Name or chart number"
        icon="search"
        autoFocus
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {found.length > 0 ? (
        <RowGroup>
          {found.slice(0, MOST_MATCHES).map((patient) => (
            <Row
              key={patient.id}
              title={patient.display_name}
              subtitle={birthAndChart(patient)}
              onPress={() => setTarget(patient)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text color="secondary">No other patient matches. Add them from the patient list first.</Text>
      )}
      {found.length > MOST_MATCHES && (
        <Text variant="caption">{found.length - MOST_MATCHES} more match. Type more to find them.</Text>
      )}
    </Dialog>
  );
}
