import { densityOf, shotsOf, type CloseUp, type Site } from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goBack, Row, RowGroup, useConfirm, useToast } from '@/components/ui';
import { routes } from '@/constants';
import { useRestingWords } from '@/features/clinic/capture/resting';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { RefileCloseUpToPatient, RefileToSite } from '@/features/clinic/refile/RefileCloseUp';
import { useCan } from '@/state';
import { EditDetailsDialog } from './EditDetailsDialog';

/** Edits stay in the list once the encounter is signed, switched off, so that it is plain why nothing moves. */
export function CloseUpActions({
  chart,
  encounter,
  editable,
  closeUp,
  site,
}: OpenEncounter & { closeUp: CloseUp; site: Site }): ReactElement {
  const [dialog, setDialog] = useState<'details' | 'site' | 'patient'>();
  const write = useQuickWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const mayDelete = useCan('curate');
  const resting = useRestingWords(chart).describe([closeUp.id]);
  const patientId = chart.patient.id;
  const angle = site.angle_code;
  const hasPhoto = shotsOf(chart, encounter.id, angle).length > 0;
  const pinnable = editable && hasPhoto && !closeUp.superseded;

  const subject = { chart, encounter, closeUp, site, onClose: () => setDialog(undefined) };

  const retake = async (): Promise<void> => {
    const density = densityOf(chart, closeUp.id) ? ', with its density' : '';
    const message = `${resting} It is kept as an earlier shot${density}.`.trim();
    if (!(await confirm({ title: 'Retake this close-up?', message, confirmLabel: 'Retake close-up' })))
      return;
    router.replace(
      routes.newCloseUp(patientId, encounter.id, {
        angle,
        site: closeUp.site_id,
        x: closeUp.x,
        y: closeUp.y,
      }),
    );
  };

  const remove = (): void => {
    const message = `${resting} Its pin and density entry go with it. This cannot be undone.`.trim();
    write(
      { kind: 'close_up.delete', id: closeUp.id, body: {} },
      { title: 'Delete this close-up?', message, confirmLabel: 'Delete close-up', danger: true },
      () => {
        goBack(routes.map(patientId, encounter.id, angle));
        toast('Close-up deleted');
      },
    );
  };

  return (
    <>
      <RowGroup>
        <Row
          icon="git-compare-outline"
          title="Compare this site"
          onPress={() => router.push(routes.compare(patientId, { site: site.id, encounters: encounter.id }))}
        />
        <Row
          icon="move-outline"
          title="Move pin"
          subtitle={editable && !hasPhoto ? 'Take a global photo of this angle first' : undefined}
          disabled={!pinnable || closeUp.upload_state === 'failed'}
          onPress={() => router.push(routes.map(patientId, encounter.id, angle, { move: closeUp.id }))}
        />
        <Row
          icon="pricetag-outline"
          title="Relabel site"
          subtitle="And the magnification and device note"
          disabled={!editable}
          onPress={() => setDialog('details')}
        />
        {pinnable && <Row icon="camera-outline" title="Retake" onPress={retake} />}
        {editable && closeUp.superseded && (
          <Row
            icon="arrow-undo-outline"
            title="Make current"
            subtitle="The current one is kept as an earlier shot"
            onPress={() => write({ kind: 'close_up.make_current', id: closeUp.id, body: {} })}
          />
        )}
        {editable && (
          <Row icon="swap-horizontal" title="Refile to another site" onPress={() => setDialog('site')} />
        )}
        {editable && (
          <Row icon="person-outline" title="Refile to another patient" onPress={() => setDialog('patient')} />
        )}
        {editable && mayDelete && <Row danger icon="trash-outline" title="Delete" onPress={remove} />}
      </RowGroup>
      {dialog === 'details' && <EditDetailsDialog {...subject} />}
      {dialog === 'site' && (
        <RefileToSite
          {...subject}
          onMoved={(to) => router.push(routes.map(patientId, encounter.id, to, { move: closeUp.id }))}
        />
      )}
      {dialog === 'patient' && (
        <RefileCloseUpToPatient
          {...subject}
          onMoved={() => goBack(routes.map(patientId, encounter.id, angle))}
        />
      )}
    </>
  );
}
