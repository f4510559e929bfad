import {
  ANGLES,
  isActiveSite,
  isolated,
  siteFinder,
  siteIdAfterMove,
  sortedBy,
  suggestSiteLabel,
  whereabouts,
  type Chart,
  type CloseUp,
  type Encounter,
  type Site,
  type Write,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Notice, SelectField, Text, useToast } from '@/components/ui';
import { useRestingWords } from '@/features/clinic/capture/resting';
import { newId } from '@/state';
import { ChoosePatient, TO_PATIENT, type ChosenPatient } from './ChoosePatient';
import { RefileDialog } from './RefileDialog';
import { useCompany } from './useCompany';

interface RefileCloseUpProps {
  chart: Chart;
  encounter: Encounter;
  closeUp: CloseUp;
  site: Site;
  onClose: () => void;
}

const NEW_SITE = 'new';

function siteOptions(sites: readonly Site[], newLabel: string): { value: string; label: string }[] {
  const active = sortedBy(
    sites.filter(isActiveSite),
    (site) => `${ANGLES[site.angle_code].sort}${site.created_at}`,
  );
  return [
    ...active.map(({ id, label, angle_code }) => ({
      value: id,
      label: `${isolated(label)} (${ANGLES[angle_code].label})`,
    })),
    { value: NEW_SITE, label: newLabel },
  ];
}

const shotsAt = ({ close_ups }: Chart, encounterId: string, siteId: string | undefined): CloseUp[] =>
  close_ups.filter((row) => row.encounter_id === encounterId && row.site_id === siteId);

const BURIES = 'That site has a close-up in the encounter already. It is kept as an earlier shot.';

export function RefileToSite({
  chart,
  encounter,
  closeUp,
  site,
  onMoved,
  onClose,
}: RefileCloseUpProps & { onMoved: (to: Site['angle_code']) => void }): ReactElement {
  const [chosen, setChosen] = useState<string>();
  const [freshId] = useState(newId);
  const site_id = chosen === NEW_SITE ? freshId : chosen;
  const { with_ids, choices } = useCompany(
    closeUp,
    shotsAt(chart, encounter.id, closeUp.site_id),
    whereabouts(encounter.id, site_id ?? ''),
  );
  const { patient_id, angle_code } = site;
  const label = suggestSiteLabel(chart.sites, angle_code, closeUp);
  const start: Write[] =
    chosen === NEW_SITE
      ? [{ kind: 'site.create', id: freshId, body: { patient_id, angle_code, label } }]
      : [];
  return (
    <RefileDialog
      title="Refile to another site"
      action="Move close-up"
      writes={
        site_id
          ? [...start, { kind: 'close_up.refile', id: closeUp.id, body: { site_id, with_ids } }]
          : undefined
      }
      onMoved={() => onMoved(siteFinder(chart.sites)(site_id ?? '')?.angle_code ?? angle_code)}
      onClose={onClose}
    >
      <Text color="secondary">
        Its density and the scores that rest on it stay with it. You check its pin next.
      </Text>
      <SelectField
        label="Site"
        options={siteOptions(
          chart.sites.filter(({ id }) => id !== site.id),
          `A new site, ${label}`,
        )}
        value={chosen ?? null}
        onChange={setChosen}
      />
      {shotsAt(chart, encounter.id, site_id).length > 0 && <Notice message={BURIES} />}
      {choices}
    </RefileDialog>
  );
}

function ToChosenPatient(props: RefileCloseUpProps & ChosenPatient & { onMoved: () => void }): ReactElement {
  const { chart, encounter, closeUp, site, theirs, draftId, start } = props;
  const toast = useToast();
  const usual = siteIdAfterMove(site, { id: draftId, patient_id: theirs.patient.id }, site.angle_code);
  const [chosen, setChosen] = useState(theirs.sites.some(({ id }) => id === usual) ? usual : NEW_SITE);
  const site_id = chosen === NEW_SITE ? undefined : chosen;
  const { going, with_ids, choices } = useCompany(
    closeUp,
    shotsAt(chart, encounter.id, closeUp.site_id),
    whereabouts(draftId, site_id ?? usual),
  );
  const resting = useRestingWords(chart).describe(
    going.map(({ id }) => id),
    { scores: 'Scores stay here and lose it.' },
  );
  return (
    <RefileDialog
      title={TO_PATIENT}
      action="Move close-up"
      writes={[
        ...start,
        { kind: 'close_up.refile', id: closeUp.id, body: { encounter_id: draftId, site_id, with_ids } },
      ]}
      onMoved={() => {
        props.onMoved();
        toast(`Moved to ${isolated(theirs.patient.display_name)}`);
      }}
      onClose={props.onClose}
    >
      {props.heading}
      <Text>{props.into} Its density goes along, and its pin needs placing on their photo.</Text>
      <SelectField
        label="Their site"
        options={siteOptions(theirs.sites, 'A new site')}
        value={chosen}
        onChange={setChosen}
      />
      {shotsAt(theirs, draftId, site_id).length > 0 && <Notice message={BURIES} />}
      {choices}
      {resting !== '' && <Notice message={resting} />}
    </RefileDialog>
  );
}

export function RefileCloseUpToPatient(props: RefileCloseUpProps & { onMoved: () => void }): ReactElement {
  return (
    <ChoosePatient from={{ ...props.encounter, source: 'clinic' }} onClose={props.onClose}>
      {(chosen) => <ToChosenPatient {...props} {...chosen} />}
    </ChoosePatient>
  );
}
