import {
  chartTrends,
  densityOf,
  entrySummary,
  groupedBy,
  hasTracings,
  LIMITS,
  summaryCodes,
  visitsOf,
} from '@dermomap/core';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Chip,
  Choice,
  DocumentationNote,
  Field,
  Inline,
  Notice,
  Screen,
  Text,
  Toggle,
  useLeaveGuard,
} from '@/components/ui';
import { routes } from '@/constants';
import type { ChartWithInstruments } from '@/features/clinic/gates/loaded';
import { useApi } from '@/state';
import { ExportFailure } from './ExportButton';
import { OtherFiles } from './OtherFiles';
import { ReportPages } from './ReportPages';
import { useExport } from './useExport';
import { VisitChoices } from './VisitChoices';

const LAYOUTS = [
  { value: 'summary', label: 'Summary', detail: 'One page' },
  { value: 'full', label: 'Full report', detail: 'Every visit' },
] as const;

/** `code` is the instrument that the user came from. */
export function ReportChoices({
  chart,
  instruments,
  subtitle,
  code,
}: ChartWithInstruments & { code?: string }): ReactElement {
  const patientId = chart.patient.id;
  const api = useApi();
  const trends = useMemo(
    () => chartTrends(chart, instruments).filter(({ points }) => points.length > 0),
    [chart, instruments],
  );
  const visits = useMemo(() => visitsOf(chart).reverse(), [chart]);
  const [wanted, setWanted] = useState<'summary' | 'full'>('summary');
  const [summaryOf, setSummaryOf] = useState<string>();
  const [instrumentChoices, setInstrumentChoices] = useState<Record<string, boolean>>({});
  const [visitChoices, setVisitChoices] = useState<Record<string, boolean>>({});
  const [linedUp, setLinedUp] = useState(true);
  const [tracings, setTracings] = useState(true);
  const [statement, setStatement] = useState('');
  const [savedStatement, setSavedStatement] = useState('');
  const [pages, setPages] = useState<string[]>();
  useLeaveGuard(statement !== savedStatement);

  const summaries = summaryCodes(trends);
  const summary =
    summaries.find((set) => (summaryOf ? set.join() === summaryOf : set.includes(code ?? ''))) ??
    summaries[0];
  const layout = summary ? wanted : 'full';
  const nameOf = (each: string): string =>
    trends.find(({ definition }) => definition.code === each)?.definition.name ?? each;
  const codes =
    layout === 'summary' && summary
      ? summary
      : trends.map(({ definition }) => definition.code).filter((each) => instrumentChoices[each] ?? true);
  const points = trends
    .filter(({ definition }) => codes.includes(definition.code))
    .flatMap((trend) => trend.points);
  const pointsOf = groupedBy(points, ({ visit }) => visit.id);
  const offered = visits.flatMap((visit) => {
    const scores = pointsOf(visit.id).map(
      ({ definition, score }) => `${definition.name} ${entrySummary(definition, score.inputs)}`,
    );
    const counted = layout === 'full' && visit.close_ups.some(({ id }) => densityOf(chart, id));
    const holds = [...scores, ...(counted ? ['hair density'] : [])].join('; ');
    return holds ? { visit, holds } : [];
  });
  const chosen = offered.flatMap(({ visit: { id, state } }) =>
    (visitChoices[id] ?? state === 'signed') ? id : [],
  );
  const tooMany = layout === 'full' && chosen.length > LIMITS.reportVisits;

  const body = { layout, instruments: codes, encounter_ids: chosen, as_taken: !linedUp, tracings, statement };
  const preview = useExport(patientId, () =>
    api.ask<{ pages: string[] }>(`/patients/${patientId}/report-pages`, body),
  );
  const frame = { title: 'Reports and exports', subtitle, back: routes.patient(patientId) };

  if (trends.length === 0 && offered.length === 0) {
    return (
      <Screen {...frame}>
        <Text color="secondary">A report can be made once a visit has a score or a density.</Text>
        <OtherFiles chart={chart} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <>
          {tooMany && (
            <Notice
              tone="waiting"
              message={`A full report can hold at most ${LIMITS.reportVisits} visits.`}
            />
          )}
          <ExportFailure error={preview.error} />
          <Button
            icon="document-text-outline"
            label={chosen.length > 0 ? 'Preview the PDF' : 'Choose a visit'}
            disabled={chosen.length === 0 || tooMany}
            busy={preview.busy}
            onPress={() => preview.run((made) => setPages(made.pages))}
          />
          <DocumentationNote />
        </>
      }
    >
      {summary && <Choice label="Report" options={LAYOUTS} value={layout} onChange={setWanted} />}
      {layout === 'summary' ? (
        <Choice
          label="Instrument"
          variant="chips"
          options={summaries.map((set) => ({ value: set.join(), label: set.map(nameOf).join(' and ') }))}
          value={codes.join()}
          onChange={setSummaryOf}
        />
      ) : (
        <Inline wrap gap={6} role="group" aria-label="Instruments">
          {trends.map(({ definition: { code: each, name } }) => (
            <Chip
              key={each}
              label={name}
              selected={codes.includes(each)}
              onPress={() => setInstrumentChoices({ ...instrumentChoices, [each]: !codes.includes(each) })}
            />
          ))}
        </Inline>
      )}
      <Field
        multiline
        label="Statement"
        hint={`Optional, up to ${LIMITS.statement} characters. It is printed over your name, and not kept in the record.`}
        maxLength={LIMITS.statement}
        value={statement}
        onChangeText={setStatement}
      />
      {chart.alignments.length > 0 && (
        <Toggle flush label="Line photo pairs up" value={linedUp} onChange={setLinedUp} />
      )}
      {points.some(({ score }) => hasTracings(score)) && (
        <Toggle flush label="Show tracings" value={tracings} onChange={setTracings} />
      )}
      {offered.length > 0 && (
        <VisitChoices
          offered={offered}
          chosen={chosen}
          onChange={(choices) => setVisitChoices({ ...visitChoices, ...choices })}
        />
      )}
      <OtherFiles chart={chart} />
      {pages && (
        <ReportPages
          pages={pages}
          file={{
            patientId,
            body,
            path: `/patients/${patientId}/report.pdf`,
            fileName: layout === 'summary' ? 'score-summary.pdf' : 'score-report.pdf',
          }}
          onSaved={() => setSavedStatement(statement)}
          onClose={() => setPages(undefined)}
        />
      )}
    </Screen>
  );
}
