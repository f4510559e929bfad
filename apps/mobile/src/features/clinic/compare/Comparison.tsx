import { alignmentBetween, imageOf, timeBetween, visitName } from '@dermomap/core';
import type { Chart, Subject, Visit } from '@dermomap/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { LinedUpSwitch, SideBySide, useLinedUp, useZoom, Wipe, ZoomButtons } from '@/components/photo';
import { Button, Choice, Inline, Stack, Text } from '@/components/ui';
import { SaveComparisonButton } from '@/features/clinic/exports/ExportButton';
import { LineUpEditor } from '@/features/clinic/line-up/LineUpEditor';
import { useInstruments } from '@/state';
import { useLiningUp } from '@/state/alignments';
import { VisitFigures } from './VisitFigures';

const MODES = [
  { value: 'side', label: 'Side by side' },
  { value: 'wipe', label: 'Wipe' },
] as const;

const MISSING: Record<Subject['kind'], string> = {
  angle: 'No photo from this angle in this encounter',
  extra: 'No such photo in this encounter',
  site: 'No close-up of this site in this encounter',
};

/** What the header, the pickers and the figures take of a window's height. */
const CHROME_HEIGHT = 430;

interface ComparisonProps {
  chart: Chart;
  subject: Subject;
  visits: readonly Visit[];
  chosen: readonly Visit[];
}

/** One subject in the chosen visits, lined up with the earliest. */
export function Comparison({ chart, subject, visits, chosen }: ComparisonProps): ReactElement {
  const { instruments: definitions } = useInstruments();
  const zoom = useZoom();
  useEffect(() => zoom.reset(), [zoom, subject.key]);
  const [mode, setMode] = useState<'side' | 'wipe'>('side');
  const [markingKey, setMarkingKey] = useState<string>();
  const maxHeight = Math.max(260, useWindowDimensions().height - CHROME_HEIGHT);

  const images = chosen.map((visit) => imageOf(visit, subject.key));
  const linedUp = useLinedUp(chart.alignments, images);
  const panes = chosen.map((visit, index) => ({
    key: visit.id,
    date: visit.date,
    photo: images[index],
    label: visitName(visits, visit),
    missing: MISSING[subject.kind],
    footer: <VisitFigures chart={chart} visit={visit} subjectKey={subject.key} definitions={definitions} />,
  }));
  const [before, ...later] = panes.flatMap(({ photo, ...pane }) => (photo ? [{ ...pane, photo }] : []));
  const after = later.at(-1);
  const wiping = mode === 'wipe' && before && after;
  const marking = later.find(({ key }) => key === markingKey);
  const working = useLiningUp(
    before && subject.kind === 'angle'
      ? later.flatMap(({ photo }) =>
          alignmentBetween(chart.alignments, before.photo.id, photo.id)
            ? []
            : { from: before.photo, to: photo },
        )
      : [],
  );

  return (
    <>
      {wiping ? (
        <Stack gap="sm" style={{ width: '100%', maxWidth: maxHeight * 1.5, alignSelf: 'center' }}>
          <Wipe testID="wipe" {...{ before, after, zoom, linedUp }} style={{ maxHeight }} />
          <Inline align="flex-start">
            {[before, after].map(({ key, label, footer }) => (
              <Stack key={key} gap="xs" grow>
                <Text variant="label" align="center">
                  {label}
                </Text>
                {footer}
              </Stack>
            ))}
          </Inline>
        </Stack>
      ) : (
        <SideBySide {...{ panes, zoom, linedUp, maxHeight }} />
      )}
      {before && after && (
        <Stack gap={0}>
          <Text variant="caption" align="center">
            {before.date === after.date ? 'The same day' : `${timeBetween(before.date, after.date)} apart`}
            {later.length > 1 && ', from the first to the last'}
            {linedUp.found === 0 && (working ? ' · Lining up' : ' · Shown as taken')}
          </Text>
          <LinedUpSwitch linedUp={linedUp} />
        </Stack>
      )}
      <Inline justify="center" wrap gap="sm">
        <Choice
          label="View"
          hideLabel
          variant="chips"
          options={MODES.map((option) => ({ ...option, disabled: option.value === 'wipe' && !after }))}
          value={wiping ? 'wipe' : 'side'}
          onChange={setMode}
        />
        <ZoomButtons zoom={zoom} />
        {later.map(({ key, label, photo }) => (
          <Button
            key={key}
            compact
            variant="secondary"
            label={later.length > 1 ? `Line up ${label} by hand` : 'Line up by hand'}
            disabled={photo.width === null || before?.photo.width === null}
            onPress={() => setMarkingKey(key)}
          />
        ))}
        {before && after && (
          <SaveComparisonButton
            patientId={chart.patient.id}
            photoIds={(wiping ? [before, after] : [before, ...later]).map(({ photo }) => photo.id)}
            asTaken={linedUp.asTaken}
          />
        )}
      </Inline>
      {before && marking && (
        <LineUpEditor chart={chart} from={before} to={marking} onClose={() => setMarkingKey(undefined)} />
      )}
    </>
  );
}
