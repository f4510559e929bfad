import {
  countOf,
  entrySummary,
  findVersion,
  formatDate,
  idsInError,
  inDateOrder,
  visitsOf,
  type Chart,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, IconDisc, Inline, Row, RowGroup, Section, Text } from '@/components/ui';
import { routes } from '@/constants';
import { StateBadges } from '@/features/encounter/StateBadges';
import { Photo } from '@/features/viewer';
import { useInstruments } from '@/state';

const SHOWN_AT_FIRST = 6;

export function Timeline({
  chart,
  pendingIds,
}: {
  chart: Chart;
  pendingIds: ReadonlySet<string>;
}): ReactElement {
  const { instruments } = useInstruments();
  const [all, setAll] = useState(false);
  const visits = useMemo(() => new Map(visitsOf(chart).map((visit) => [visit.id, visit])), [chart]);
  const encounters = inDateOrder(chart.encounters).reverse();
  const inError = idsInError(chart);

  const rows = encounters.slice(0, all ? undefined : SHOWN_AT_FIRST).map((encounter) => {
    const { photos = [], close_ups = [], scores = [] } = visits.get(encounter.id) ?? {};
    const cover = photos.find((photo) => photo.angle_code === 'vertex') ?? photos[0];
    const results = scores.flatMap((score) => {
      const definition = findVersion(instruments, score.instrument_code, score.instrument_version);
      return definition ? `${definition.name} ${entrySummary(definition, score.inputs)}` : [];
    });
    const counts = [countOf(photos.length, 'photo'), countOf(close_ups.length, 'close-up')];
    return (
      <Row
        key={encounter.id}
        title={formatDate(encounter.date)}
        subtitle={inError.has(encounter.id) ? undefined : [...results, ...counts].join(' · ')}
        leading={
          cover ? (
            <Photo photo={cover} side={56} fit="cover" />
          ) : (
            <IconDisc name="calendar-outline" size={56} />
          )
        }
        onPress={() => router.push(routes.encounter(chart.patient.id, encounter.id))}
      >
        <Inline gap="xs" wrap>
          <StateBadges
            encounter={encounter}
            pending={pendingIds.has(encounter.id)}
            inError={inError.has(encounter.id)}
          />
        </Inline>
      </Row>
    );
  });

  return (
    <Section title="Encounters">
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Text color="secondary">No encounters yet. Start one to take the first photos.</Text>
      )}
      {rows.length < encounters.length && (
        <Button variant="quiet" label={`Show all ${encounters.length}`} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}
