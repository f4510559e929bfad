import { countLine, densityBefore, densityLine, formatDate, siteFinder } from '@dermomap/core';
import type { Chart, CloseUp, DensityEntry, SiteDensity } from '@dermomap/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SideBySide, type Pane } from '@/components/photo';
import { Text } from '@/components/ui';
import { CountMarks } from './CountMarks';

function Figures({ entry }: { entry: DensityEntry }): ReactElement {
  return (
    <Text variant="caption" align="center" tabular>
      {densityLine(entry)}
      {entry.count?.field_mm ? `\n${countLine(entry.count)}` : ''}
    </Text>
  );
}

/** This close-up's marks beside the site's last ones. Where neither was counted, the last values in a line. */
export function CountedPair(props: {
  chart: Chart;
  closeUp: CloseUp;
  entry: DensityEntry | undefined;
}): ReactNode {
  const { chart, closeUp, entry } = props;
  const date = chart.encounters.find(({ id }) => id === closeUp.encounter_id)?.date ?? '';
  const last = useMemo(() => {
    const siteId = siteFinder(chart.sites)(closeUp.site_id)?.id ?? '';
    return densityBefore(chart, siteId, closeUp.encounter_id);
  }, [chart, closeUp]);

  if (!entry?.count && !last?.entry.count) {
    return last && <Text variant="caption">{`${formatDate(last.date)}: ${densityLine(last.entry)}`}</Text>;
  }
  const shown: (Pick<SiteDensity, 'date' | 'entry'> & { closeUp: Pane['photo'] })[] = [
    ...(last ? [last] : []),
    ...(entry ? [{ date, closeUp, entry }] : []),
  ];
  const panes = shown.map(({ date, closeUp, entry }) => ({
    key: entry.id,
    photo: closeUp,
    label: formatDate(date),
    marks: entry.count && <CountMarks {...entry.count} />,
    footer: <Figures entry={entry} />,
  }));
  return <SideBySide panes={panes} stackBelow={420} />;
}
