import {
  countOf,
  entrySummary,
  factLine,
  findVersion,
  formatDate,
  hasAnswers,
  idsInError,
  inDateOrder,
  receiptsOf,
  visitsOf,
  type Chart,
  type Encounter,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { IconDisc, Inline, Row, RowGroup, Section, ShowMore, Text, useWide } from '@/components/ui';
import { routes } from '@/constants';
import { StateBadges } from '@/components/status/StateBadges';
import { Photo } from '@/components/photo';
import { useInstruments } from '@/state';

export function Timeline({
  chart,
  pendingIds,
}: {
  chart: Chart;
  pendingIds: ReadonlySet<string>;
}): ReactElement {
  const { instruments } = useInstruments();
  const wide = useWide();
  const visits = useMemo(() => new Map(visitsOf(chart).map((visit) => [visit.id, visit])), [chart]);
  const receipts = useMemo(() => new Map(receiptsOf(chart).map((set) => [set.id, set])), [chart]);
  const encounters = inDateOrder(chart.encounters).reverse();
  const inError = idsInError(chart);

  const rowOf = (encounter: Encounter): ReactElement => {
    const { photos = [], extra_photos = [], close_ups = [], scores = [] } = visits.get(encounter.id) ?? {};
    const cover = photos.find((photo) => photo.angle_code === 'vertex') ?? photos[0] ?? extra_photos[0];
    const results = scores.flatMap((score) => {
      const definition = findVersion(instruments, score.instrument_code, score.instrument_version);
      return definition ? `${definition.name} ${entrySummary(definition, score.inputs)}` : [];
    });
    const homeSet = receipts.get(encounter.id);
    const checkIn = homeSet && hasAnswers(homeSet.answers);
    const photoCount = photos.length + extra_photos.length;
    const counts = factLine([
      (photoCount > 0 || !checkIn) && countOf(photoCount, 'photo'),
      checkIn && 'Check-in',
      close_ups.length > 0 && countOf(close_ups.length, 'close-up'),
    ]);
    return (
      <Row
        key={encounter.id}
        title={formatDate(encounter.date)}
        subtitle={
          inError.has(encounter.id) ? undefined : [results.join(' · '), counts].filter(Boolean).join('\n')
        }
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
            homeSet={homeSet}
            pending={pendingIds.has(encounter.id)}
            inError={inError.has(encounter.id)}
          />
        </Inline>
      </Row>
    );
  };

  return (
    <Section title="Encounters">
      {encounters.length > 0 ? (
        <ShowMore items={encounters} first={wide ? 8 : 4} step={20}>
          {(shown) => <RowGroup>{shown.map(rowOf)}</RowGroup>}
        </ShowMore>
      ) : (
        <Text color="secondary">No encounters yet. Start one to take the first photos.</Text>
      )}
    </Section>
  );
}
