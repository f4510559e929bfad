import {
  ANGLES,
  breakdownOf,
  everydayAnswer,
  everydayName,
  evidenceFor,
  evidenceName,
  hasTracings,
  i18n,
  methodOf,
  translated,
  tracingsOn,
  type Definition,
  type Evidence,
  type VisitScore,
} from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Photo, PhotoDialog } from '@/components/photo';
import { DocumentationNote, Inline, Stack, Text } from '@/components/ui';
import { Bar } from './Bar';
import { GroupHeading } from './GroupHeading';
import { TracingsSwitch } from './TracingsSwitch';

export interface ScoreBreakdownProps {
  definition: Definition;
  score: VisitScore;
}

function nameOf(photo: Evidence): string {
  return (
    photo.site_label ?? translated(photo.angle_code ? ANGLES[photo.angle_code].everyday : evidenceName(photo))
  );
}

/** A score's parts in a patient's words, each with a bar and the photos that support it. It has no card of its own. */
export function ScoreBreakdown({ definition, score }: ScoreBreakdownProps): ReactElement {
  const [opened, setOpened] = useState<Evidence>();
  const [traced, setTraced] = useState(true);
  const groups = breakdownOf(definition, score.inputs);
  const general = evidenceFor(score, null);
  const tracingsSwitch = (
    <Inline justify="center">
      <TracingsSwitch shown={traced} onChange={setTraced} />
    </Inline>
  );
  const thumbnails = (photos: Evidence[]): ReactNode =>
    photos.map((photo) => (
      <Photo
        key={photo.id}
        photo={photo}
        side={60}
        tracings={tracingsOn(photo, traced)}
        label={i18n.t('Open photo: {name}', { name: nameOf(photo) })}
        onPress={() => setOpened(photo)}
      />
    ));

  return (
    <Stack gap="lg">
      {groups.map((group) => (
        <Stack key={group.id}>
          {groups.length > 1 && <GroupHeading definition={definition} group={group} />}
          {group.lines.map(({ item, value, fill }) => (
            <Inline key={item.id} wrap>
              <Stack gap={6} grow style={{ minWidth: 150 }}>
                <Inline justify="space-between" gap="sm" wrap style={{ rowGap: 0 }}>
                  <Text style={{ flexShrink: 1 }}>{everydayName(item)}</Text>
                  <Text variant="label" tabular>
                    {everydayAnswer(item, value)}
                  </Text>
                </Inline>
                {definition.has_total && <Bar fill={fill} />}
                {methodOf(score, item) === 'traced' && (
                  <Text variant="caption">{i18n.t('Measured from outlines drawn on the photo')}</Text>
                )}
              </Stack>
              {thumbnails(evidenceFor(score, item.id))}
            </Inline>
          ))}
        </Stack>
      ))}
      {general.length > 0 && (
        <Stack gap="sm">
          <Text variant="overline">{i18n.t('Photos for the whole score')}</Text>
          <Inline wrap gap="sm">
            {thumbnails(general)}
          </Inline>
        </Stack>
      )}
      {hasTracings(score) && tracingsSwitch}
      {opened && (
        <PhotoDialog
          photo={opened}
          tracings={tracingsOn(opened, traced)}
          title={nameOf(opened)}
          onClose={() => setOpened(undefined)}
        >
          {opened.traced && tracingsSwitch}
          <DocumentationNote />
        </PhotoDialog>
      )}
    </Stack>
  );
}
