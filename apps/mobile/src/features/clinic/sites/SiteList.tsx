import { ANGLES, countOf, factLine, formatDate, siteHistories, twinOf, type Chart } from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Badge, IconDisc, Row, RowGroup, Section, ShowMore, Text } from '@/components/ui';
import { routes } from '@/constants';
import { Photo } from '@/components/photo';

export function SiteList({ chart }: { chart: Chart }): ReactElement {
  const histories = useMemo(() => siteHistories(chart), [chart]);
  const rows = histories.map((history) => {
    const { site, captures } = history;
    const [last] = captures;
    const twin = twinOf(history, histories);
    return (
      <Row
        key={site.id}
        title={site.label}
        subtitle={factLine([ANGLES[site.angle_code].label, countOf(captures.length, 'close-up')])}
        leading={
          last ? (
            <Photo photo={last.closeUp} side={48} fit="cover" round />
          ) : (
            <IconDisc name="locate-outline" size={48} />
          )
        }
        onPress={() => router.push(routes.site(site.patient_id, site.id))}
      >
        {last && <Text variant="caption">Last {formatDate(last.date)}</Text>}
        {site.archived && <Badge label="Archived" tone="secondary" />}
        {twin && <Badge label={`Close to ${twin.label}`} tone="waiting" />}
      </Row>
    );
  });
  return (
    <Section title="Sites">
      {rows.length > 0 ? (
        <ShowMore items={rows} first={8} step={40}>
          {(shown) => <RowGroup>{shown}</RowGroup>}
        </ShowMore>
      ) : (
        <Text color="secondary">
          No sites yet. In an encounter, open a photo and long-press it to pin a close-up.
        </Text>
      )}
    </Section>
  );
}
