import {
  ANGLES,
  densityLine,
  densityOf,
  densityOverTime,
  formatDate,
  isActiveSite,
  siteFinder,
  siteHistories,
  twinOf,
  type Chart,
  type Site,
} from '@dermomap/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Badge,
  Button,
  DocumentationNote,
  FormField,
  Inline,
  Notice,
  Row,
  RowGroup,
  Screen,
  Section,
  SelectField,
  Text,
} from '@/components/ui';
import { routes } from '@/constants';
import { DensityChart } from '@/features/clinic/density/DensityChart';
import { ChartGate } from '@/features/clinic/gates/ChartGate';
import { patientLine } from '@/components/patient/patientLine';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { WriteDialog } from '@/components/forms/WriteDialog';
import { Photo } from '@/components/photo';
import { useCan } from '@/state';

function LabelDialog({ site: { id, label }, onClose }: { site: Site; onClose: () => void }): ReactElement {
  const form = useForm({ defaultValues: { label } });
  return (
    <WriteDialog
      title="Relabel site"
      message="Signed encounters keep the label that they were signed with."
      form={form}
      writeFor={(body) => ({ kind: 'site.update', id, body })}
      onClose={onClose}
    >
      <FormField control={form.control} name="label" label="Site label" />
    </WriteDialog>
  );
}

function SiteView({ chart, siteId }: { chart: Chart; siteId: string }): ReactElement {
  const write = useQuickWrite();
  const mayCurate = useCan('curate');
  const [relabelling, setRelabelling] = useState(false);
  const histories = siteHistories(chart);
  const carriedOn = siteFinder(chart.sites)(siteId);
  const history = histories.find(({ site }) => site.id === carriedOn?.id);
  if (!history) return <Redirect href={routes.patient(chart.patient.id)} />;

  const { site, captures } = history;
  const { id, patient_id, archived } = site;
  const twin = twinOf(history, histories);
  const others = chart.sites.filter(
    (other) => other.id !== id && other.angle_code === site.angle_code && isActiveSite(other),
  );
  function densityAt(closeUpId: string): string {
    const entry = densityOf(chart, closeUpId);
    return entry ? densityLine(entry) : 'No density entry';
  }
  function merge(into_id: string): void {
    const into = others.find((other) => other.id === into_id);
    if (!into) return;
    const message = 'Their close-ups become one history. No pin moves. This cannot be undone.';
    write(
      { kind: 'site.merge', id, body: { into_id } },
      { title: `Merge into '${into.label}'?`, message, confirmLabel: 'Merge sites' },
    );
  }

  return (
    <Screen
      title={site.label}
      subtitle={patientLine(chart.patient)}
      back={routes.patient(patient_id)}
      action={<Badge label={archived ? 'Archived' : ANGLES[site.angle_code].label} />}
    >
      <Inline gap="sm" wrap>
        <Button
          compact
          icon="git-compare-outline"
          label="Compare"
          onPress={() => router.push(routes.compare(patient_id, { site: id }))}
          style={{ flexGrow: 1 }}
        />
        <Button
          compact
          variant="secondary"
          label="Relabel"
          onPress={() => setRelabelling(true)}
          style={{ flexGrow: 1 }}
        />
        {mayCurate && (
          <Button
            compact
            variant="secondary"
            label={archived ? 'Restore' : 'Archive'}
            onPress={() => write({ kind: 'site.update', id, body: { archived: !archived } })}
            style={{ flexGrow: 1 }}
          />
        )}
      </Inline>
      {archived && (
        <Notice
          icon="archive-outline"
          message="An archived site keeps its close-ups, and is no longer due at new encounters."
        />
      )}
      {mayCurate && twin && (
        <Notice tone="waiting" message={`This may be the same spot as '${twin.label}'.`}>
          <Button compact variant="secondary" label="Merge" onPress={() => merge(twin.id)} />
        </Notice>
      )}
      <DensityChart entries={densityOverTime(chart, id)} />
      <Section title="Close-ups and density">
        {captures.length === 0 ? (
          <Text color="secondary">This site has no close-up that counts.</Text>
        ) : (
          <RowGroup>
            {captures.map(({ encounterId, date, closeUp }) => (
              <Row
                key={closeUp.id}
                title={formatDate(date)}
                subtitle={densityAt(closeUp.id)}
                leading={<Photo photo={closeUp} side={56} fit="cover" />}
                onPress={() => router.push(routes.closeUp(patient_id, encounterId, closeUp.id))}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {mayCurate && others.length > 0 && (
        <SelectField
          label="Merge into another site"
          options={others.map((other) => ({ value: other.id, label: other.label }))}
          value={null}
          onChange={merge}
        />
      )}
      <DocumentationNote />
      {relabelling && <LabelDialog site={site} onClose={() => setRelabelling(false)} />}
    </Screen>
  );
}

export function SiteScreen(): ReactElement {
  const { patientId, siteId } = useLocalSearchParams<{ patientId: string; siteId: string }>();
  return <ChartGate patientId={patientId}>{(chart) => <SiteView chart={chart} siteId={siteId} />}</ChartGate>;
}
