import {
  factLine,
  slotName,
  countOf,
  densityLine,
  densityOf,
  type Chart,
  type Visit,
  type Photo as PhotoRecord,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { Card, Inline, Row, RowGroup, Stack, Text, useFontScale } from '@/components/ui';
import { patientLine } from '@/components/patient/patientLine';
import { Photo, PhotoDialog } from '@/components/photo';

/** The images that a signature covers, each under its name, so that a misfiled one is caught first. */
export function SignedPhotos({ chart, visit }: { chart: Chart; visit: Visit }): ReactElement {
  const [enlarged, setEnlarged] = useState<{ photo: PhotoRecord; title: string }>();
  const side = 92 * useFontScale();
  return (
    <>
      <Card
        overline="Photos"
        aside={factLine([
          countOf(visit.photos.length, 'angle'),
          visit.extra_photos.length > 0 && `${visit.extra_photos.length} extra`,
        ])}
      >
        <Inline gap="sm" align="flex-start" wrap>
          {[...visit.photos, ...visit.extra_photos].map((photo) => {
            const title = slotName(photo);
            return (
              <Stack key={photo.id} gap="xs" style={{ width: side }}>
                <Photo
                  photo={photo}
                  side={side}
                  label={title}
                  onPress={() => setEnlarged({ photo, title })}
                />
                <Text variant="caption" align="center">
                  {title}
                </Text>
              </Stack>
            );
          })}
        </Inline>
      </Card>
      {visit.close_ups.length > 0 && (
        <RowGroup>
          {visit.close_ups.map((photo) => {
            const density = densityOf(chart, photo.id);
            return (
              <Row
                key={photo.id}
                title={photo.site_label}
                subtitle={density ? densityLine(density) : 'No density entry'}
                leading={<Photo photo={photo} side={56} />}
                onPress={() => setEnlarged({ photo, title: photo.site_label })}
              />
            );
          })}
        </RowGroup>
      )}
      {enlarged && (
        <PhotoDialog
          {...enlarged}
          subtitle={patientLine(chart.patient)}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </>
  );
}
