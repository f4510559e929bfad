import {
  deletionOf,
  densityLine,
  densityOf,
  idsInError,
  type Chart,
  type Content,
  type Encounter,
  type GlobalPhoto,
} from '@dermomap/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useQuickWrite } from '@/components/forms/useQuickWrite';
import { Photo } from '@/components/photo';
import { Badge, IconButton, Row, RowGroup, Section, Text } from '@/components/ui';
import { routes } from '@/constants';
import { useRestingWords } from '@/features/clinic/capture/resting';
import { useCan } from '@/state';
import { PhotoMenu } from './PhotoMenu';

interface KeptListProps {
  chart: Chart;
  encounter: Encounter;
  kept: readonly Content[];
}

/** What a retake or another device has replaced, each with the way to mend it. */
export function KeptList({ chart, encounter, kept }: KeptListProps): ReactElement {
  const [opened, setOpened] = useState<GlobalPhoto>();
  const write = useQuickWrite();
  const mayDelete = useCan('curate') && encounter.state === 'draft';
  const { describe } = useRestingWords(chart);
  const struck = idsInError(chart);

  function rowFor({ table, id, title, detail, photo }: Content): ReactElement {
    if (!photo) {
      const question = {
        title: `Delete the earlier ${title}?`,
        message: 'This cannot be undone.',
        confirmLabel: 'Delete entry',
        danger: true,
      };
      const deletion = mayDelete ? deletionOf(table, id) : undefined;
      const remove = deletion && (
        <IconButton
          variant="well"
          icon="trash-outline"
          label={`Delete the earlier ${title}`}
          onPress={() => write(deletion, question)}
        />
      );
      return <Row key={id} icon="document-text-outline" title={title} subtitle={detail} trailing={remove} />;
    }
    const density = densityOf(chart, id);
    const resting = describe([id], { on: 'it' });
    return (
      <Row
        key={id}
        title={title}
        subtitle={detail}
        leading={<Photo photo={photo} side={56} />}
        onPress={() =>
          'site_id' in photo
            ? router.push(routes.closeUp(chart.patient.id, encounter.id, id))
            : setOpened(photo)
        }
      >
        {density && <Text variant="caption">{densityLine(density)}</Text>}
        {resting !== '' && <Text variant="caption">{resting}</Text>}
        {photo.upload_state === 'failed' && <Badge tone="error" label="File refused" />}
        {struck.has(id) && <Badge tone="error" label="Entered in error" />}
      </Row>
    );
  }

  return (
    <>
      {kept.length > 0 && (
        <Section
          title="Earlier shots and entries"
          description="Kept in this encounter, and left out of trends and Compare."
        >
          <RowGroup>{kept.map(rowFor)}</RowGroup>
        </Section>
      )}
      {opened && (
        <PhotoMenu chart={chart} encounter={encounter} photo={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
