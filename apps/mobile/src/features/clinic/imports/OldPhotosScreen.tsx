import { countOf, LIMITS, type Chart } from '@dermomap/core';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { DropZone } from '@/components/files';
import { patientLine } from '@/components/patient/patientLine';
import {
  Button,
  EmptyState,
  goBack,
  Inline,
  messageOf,
  Notice,
  Screen,
  Stack,
  useLeaveGuard,
  useToast,
  useWide,
} from '@/components/ui';
import { routes, space } from '@/constants';
import { ChartGate } from '@/features/clinic/gates/ChartGate';
import { PartialNotice } from '@/features/clinic/gates/PartialNotice';
import { chooseFiles, type ChosenFile } from '@/services/files';
import { IMPORT_SOURCES } from '@/services/import';
import { OldPhotoCard } from './OldPhotoCard';
import { OldPhotoGrid } from './OldPhotoGrid';
import { useOldPhotos } from './useOldPhotos';

const SOURCE_LABELS = { library: 'Choose from the library', files: 'Choose files' };

function OldPhotos({ chart, partial }: { chart: Chart; partial: boolean }): ReactElement {
  const waiting = useOldPhotos(chart);
  const { photos, skipped, progress } = waiting;
  const toast = useToast();
  const wide = useWide();
  const scroll = useRef<ScrollView>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const release = useLeaveGuard(photos.length > 0);
  const back = routes.patient(chart.patient.id);

  const open = photos.filter(({ date, place, problem }) => !date || !place || problem);
  const selected = photos.find(({ id }) => id === selectedId) ?? open[0] ?? photos.at(-1);
  const ready = photos.filter(({ date, place }) => date && place);
  const visits = new Set(ready.map(({ date }) => date)).size;
  // Without the earlier visits, a file that is already in the record could not be told.
  const busy = progress !== undefined || partial;
  const take = (files: ChosenFile[]): void => void (busy || waiting.add(files));

  async function save(): Promise<void> {
    const filed = await waiting.save();
    if (filed > 0) toast(`${countOf(filed, 'photo')} filed in drafts`);
    if (filed < photos.length) return setSelectedId(undefined);
    release();
    goBack(back);
  }

  const choosers = (
    <Inline wrap justify="center">
      {IMPORT_SOURCES.map((source) => (
        <Button
          key={source}
          variant={selected ? 'secondary' : 'primary'}
          label={SOURCE_LABELS[source]}
          disabled={busy}
          onPress={() =>
            void chooseFiles(source, true).then(take, (error) => toast(messageOf(error), { tone: 'error' }))
          }
        />
      ))}
    </Inline>
  );
  const saving =
    ready.length > 0
      ? `File ${countOf(ready.length, 'photo')} in ${countOf(visits, 'visit')}`
      : 'Assign a photo';

  return (
    <Screen
      title="Add old photos"
      subtitle={patientLine(chart.patient)}
      back={back}
      width="columns"
      scrollRef={scroll}
      footer={
        (selected || progress) && (
          <Button
            label={progress ?? saving}
            disabled={busy || ready.length === 0}
            onPress={() => void save()}
          />
        )
      }
    >
      {partial && <PartialNotice />}
      {skipped.length > 0 && (
        <Notice
          tone="waiting"
          title={`${countOf(skipped.length, 'file')} skipped`}
          message={skipped.join('\n')}
        />
      )}
      <DropZone onFiles={take}>
        {selected ? (
          <Stack style={wide && { flexDirection: 'row', alignItems: 'flex-start', gap: space.section }}>
            <Stack grow={wide}>
              {!progress && (
                <OldPhotoCard
                  chart={chart}
                  photo={selected}
                  waiting={waiting}
                  onSettled={() => setSelectedId(undefined)}
                />
              )}
            </Stack>
            <Stack grow={wide}>
              <OldPhotoGrid
                photos={photos}
                selectedId={selected.id}
                onSelect={(id) => {
                  setSelectedId(id);
                  scroll.current?.scrollTo({ y: 0 });
                }}
              />
              {choosers}
            </Stack>
          </Stack>
        ) : (
          <EmptyState
            icon="images-outline"
            title="Years of photos at once"
            message={`Choose or drop up to ${LIMITS.importPhotos} files. Those of one day become a draft visit of that day.`}
          >
            {choosers}
          </EmptyState>
        )}
      </DropZone>
    </Screen>
  );
}

export function OldPhotosScreen(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return (
    <ChartGate patientId={patientId}>
      {(chart, { partial }) => <OldPhotos chart={chart} partial={partial} />}
    </ChartGate>
  );
}
