import {
  ANGLES,
  breakdownOf,
  evidenceFor,
  evidenceName,
  type Definition,
  type Evidence,
  type Item,
  type VisitScore,
} from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { DocumentationNote, Inline, Stack, Text } from '@/components/ui';
import { Photo, PhotoDialog } from '@/components/photo';
import { Bar } from './Bar';
import { GroupHeading } from './GroupHeading';

export interface ScoreBreakdownProps {
  definition: Definition;
  score: VisitScore;
  /** Names the views as patients know them, such as "Back of the head". */
  everyday?: boolean;
}

/** A bar for each part of a score, beside the photos that support it. It has no card of its own. */
export function ScoreBreakdown({ definition, score, everyday = false }: ScoreBreakdownProps): ReactElement {
  const [opened, setOpened] = useState<Evidence>();
  const groups = breakdownOf(definition, score.inputs);
  const general = evidenceFor(score, null);
  const labelOf = (item: Item): string =>
    everyday && item.kind === 'number' && item.angle ? ANGLES[item.angle].everyday : item.label;
  const nameOf = (photo: Evidence): string =>
    everyday && !photo.site_label
      ? photo.angle_code
        ? ANGLES[photo.angle_code].everyday
        : evidenceName(photo)
      : evidenceName(photo);
  const thumbnails = (photos: Evidence[]): ReactNode =>
    photos.map((photo) => (
      <Photo
        key={photo.id}
        photo={photo}
        side={60}
        label={`Open photo: ${nameOf(photo)}`}
        onPress={() => setOpened(photo)}
      />
    ));

  return (
    <Stack gap="lg">
      {groups.map((group) => (
        <Stack key={group.id}>
          {groups.length > 1 && <GroupHeading definition={definition} group={group} />}
          {group.lines.map(({ item, answer, fill }) => (
            <Inline key={item.id} wrap>
              <Stack gap={6} grow style={{ minWidth: 150 }}>
                <Inline justify="space-between" gap="sm" wrap style={{ rowGap: 0 }}>
                  <Text style={{ flexShrink: 1 }}>{labelOf(item)}</Text>
                  <Text variant="label" tabular>
                    {answer}
                  </Text>
                </Inline>
                <Bar fill={fill} />
              </Stack>
              {thumbnails(evidenceFor(score, item.id))}
            </Inline>
          ))}
        </Stack>
      ))}
      {general.length > 0 && (
        <Stack gap="sm">
          <Text variant="overline">Photos for the whole score</Text>
          <Inline wrap gap="sm">
            {thumbnails(general)}
          </Inline>
        </Stack>
      )}
      {opened && (
        <PhotoDialog photo={opened} title={nameOf(opened)} onClose={() => setOpened(undefined)}>
          <DocumentationNote />
        </PhotoDialog>
      )}
    </Stack>
  );
}
