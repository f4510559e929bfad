import {
  companionRecord,
  LIMITS,
  signingDigest,
  type Chart,
  type Encounter,
  type Write,
} from '@dermomap/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  ErrorState,
  Field,
  messageOf,
  Notice,
  Screen,
  Section,
  Skeleton,
  Stack,
  Text,
  themedStyles,
  useLeaveGuard,
  useToast,
} from '@/components/ui';
import { radius, routes, space } from '@/constants';
import { VisitContent } from '@/components/visit/VisitContent';
import { longDate } from '@/components/visit/words';
import { useCompanionLinks } from '@/features/clinic/companion-links/useCompanionLinks';
import { patientLine } from '@/components/patient/patientLine';
import { useActor, useCan, useChart, useInstruments, useServerQuery, useWrite } from '@/state';
import { EarlierShots } from './EarlierShots';

interface ReleaseProps {
  chart: Chart;
  encounter: Encounter;
  /** Of what the signer reviewed. With it, a draft is signed and released in one step. */
  digest?: string;
}

function Release({ chart, encounter, digest }: ReleaseProps): ReactElement {
  const styles = useStyles();
  const { id, patient_id } = encounter;
  const { instruments } = useInstruments();
  const { name } = useActor();
  const { submit } = useWrite();
  const toast = useToast();
  const [message, setMessage] = useState(encounter.release_message);
  const [shotIds, setShotIds] = useState(encounter.shared_shot_ids);
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  const letGo = useLeaveGuard(message !== encounter.release_message);
  const followers = useCompanionLinks(patient_id).data?.filter(({ status }) => status === 'active');
  const canMail = useServerQuery<{ can_mail: boolean }>('/reminders').data?.can_mail;
  const mailed = canMail && followers?.some((link) => link.email_verified);
  const unmailed =
    canMail === false ? 'this server sends no mail' : mailed === false && 'their address is not confirmed';
  const signing = encounter.state === 'draft';
  const changed = signing && digest !== signingDigest(chart, id);

  const record = useMemo(() => {
    const released: Encounter = {
      ...encounter,
      state: 'signed',
      released: true,
      shared_shot_ids: shotIds,
      signed_by_name: encounter.signed_by_name ?? name,
    };
    const encounters = chart.encounters.map((row) => (row.id === encounter.id ? released : row));
    return companionRecord(
      { ...chart, encounters },
      { id: encounter.practice_id, name: '', phone: '' },
      instruments,
    );
  }, [chart, encounter, instruments, name, shotIds]);
  const visit = record.visits.find((each) => each.id === id);

  async function release(): Promise<void> {
    const sign: Write[] = signing
      ? [{ kind: 'encounter.sign', id, body: { digest, device_time: new Date().toISOString() } }]
      : [];
    setBusy(true);
    try {
      await submit([...sign, { kind: 'encounter.release', id, body: { message, shared_shot_ids: shotIds } }]);
      letGo();
      toast(signing ? 'Signature and release saved' : 'Release saved');
      router.dismissTo(routes.encounter(patient_id, id));
    } catch (error) {
      setProblem(messageOf(error));
      setBusy(false);
    }
  }

  const action = signing ? 'Sign and release' : encounter.released ? 'Save changes' : 'Release';
  return (
    <Screen
      title="Release to patient"
      subtitle={patientLine(chart.patient)}
      back={routes.encounter(patient_id, id)}
      footer={
        <>
          {problem && <Notice tone="error" message={problem} />}
          {changed ? (
            <Notice tone="waiting" message="This encounter changed after you reviewed it.">
              <Button
                compact
                label="Review it again"
                onPress={() => router.dismissTo(routes.sign(patient_id, id))}
              />
            </Notice>
          ) : (
            <Button icon="paper-plane-outline" label={action} busy={busy} onPress={() => void release()} />
          )}
        </>
      }
    >
      {followers?.length === 0 && (
        <Notice
          icon="person-add-outline"
          message="Nobody can open this patient’s companion yet. The visit shows there once an invitation is accepted."
        />
      )}
      {followers && followers.length > 0 && unmailed && (
        <Notice icon="mail-outline" message={`No e-mail will tell them of this: ${unmailed}.`} />
      )}
      <Field
        multiline
        label="Message to the patient (optional)"
        hint={`Shown in the companion.${mailed ? ' Their e-mail says only that something new is there.' : ''}`}
        maxLength={LIMITS.message}
        value={message}
        onChangeText={setMessage}
      />
      <EarlierShots chart={chart} encounterId={id} value={shotIds} onChange={setShotIds} />
      <Section
        title="What the patient will see"
        description="Notes, addenda and density entries are never shared."
      >
        {visit ? (
          <Stack testID="preview" style={styles.preview}>
            <Text variant="heading" level={2}>
              {longDate(visit.date)}
            </Text>
            <VisitContent record={record} visit={{ ...visit, release_message: message.trim() }} />
          </Stack>
        ) : (
          <Notice message="Nothing: this encounter was entered in error." />
        )}
      </Section>
    </Screen>
  );
}

export function ReleaseScreen(): ReactElement {
  const { patientId, encounterId, digest } = useLocalSearchParams<{
    patientId: string;
    encounterId: string;
    digest?: string;
  }>();
  const { chart, loading, error, refetch } = useChart(patientId, { live: true });
  const mayRelease = useCan('assess');
  const encounter = chart?.encounters.find(({ id }) => id === encounterId);
  if (loading || error) {
    return (
      <Screen title="Release to patient">
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={3} />}
      </Screen>
    );
  }
  if (!chart || !encounter || !mayRelease)
    return <Redirect href={routes.encounter(patientId, encounterId)} />;
  if (encounter.state === 'draft' && !digest) return <Redirect href={routes.sign(patientId, encounterId)} />;
  return <Release chart={chart} encounter={encounter} digest={digest} />;
}

const useStyles = themedStyles((colors) => ({
  // The frame lies in the screen's margin, so the preview is as wide as the patient's own view.
  preview: {
    marginHorizontal: -space.md - 2,
    padding: space.md,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderColor: colors.ornament,
  },
}));
