import { formatInstant, slotName, visitsOf, type Chart } from '@dermomap/core';
import { useMemo, type ReactElement } from 'react';
import { Photo } from '@/components/photo';
import { Icon, Row, RowGroup, Section } from '@/components/ui';

interface EarlierShotsProps {
  chart: Chart;
  encounterId: string;
  /** The ids of those that the patient is to see. */
  value: string[];
  onChange: (ids: string[]) => void;
}

/** The replaced shots that a score still rests on. One may be of the wrong person, so each is shared only if ticked. */
export function EarlierShots({
  chart,
  encounterId,
  value,
  onChange,
}: EarlierShotsProps): ReactElement | null {
  const shots = useMemo(() => {
    const scores = visitsOf(chart).find(({ id }) => id === encounterId)?.scores ?? [];
    const earlier = scores.flatMap((score) => score.evidence).filter((photo) => photo.earlier_shot);
    return [...new Map(earlier.map((photo) => [photo.id, photo])).values()];
  }, [chart, encounterId]);
  if (shots.length === 0) return null;
  return (
    <Section
      title="Earlier shots"
      description="A score rests on these, though they were retaken. The patient sees only those that you tick."
    >
      <RowGroup>
        {shots.map((photo) => {
          const ticked = value.includes(photo.id);
          return (
            <Row
              key={photo.id}
              role="checkbox"
              aria-checked={ticked}
              chevron={false}
              leading={<Photo photo={photo} side={96} />}
              title={`Share the earlier shot: ${photo.site_label ?? slotName(photo)}`}
              subtitle={formatInstant(photo.captured_at)}
              trailing={
                <Icon
                  name={ticked ? 'checkbox' : 'square-outline'}
                  size={24}
                  color={ticked ? 'accent' : 'outline'}
                />
              }
              onPress={() => onChange(ticked ? value.filter((id) => id !== photo.id) : [...value, photo.id])}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
