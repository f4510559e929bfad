import type { AngleCode, CompanionRecord } from '@dermomap/core';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { DocumentationNote, Screen, Skeleton } from '@/components/ui';
import { RecordGate } from '../record/RecordGate';
import { useUnfinishedSet } from '../record/useUnfinishedSet';
import { reportCrash } from '@/services/crash-reports';
import { prepareSound } from '@/services/speech';
import { newId, useCompanionRecord, useLocalDraft } from '@/state';
import { chosenPhotos, withShots, type Draft } from './draft';
import { HandsFree } from './HandsFree';
import type { Pace } from './sequence';
import { SetReview } from './SetReview';
import { Start } from './Start';
import type { CaptureProps } from './StepFrame';
import { WithHelper } from './WithHelper';

interface FlowProps {
  record: CompanionRecord;
  stored: Draft | undefined;
  store: (draft: Draft | undefined) => Promise<void>;
}

function Flow({ record, stored, store }: FlowProps): ReactElement {
  const [draft, setDraft] = useState(stored);
  const latest = useRef(draft);
  const [taking, setTaking] = useState<AngleCode[]>();
  const [pace, setPace] = useState<Pace>('steady');

  function show(next: Draft | undefined): void {
    latest.current = next;
    setDraft(next);
  }
  function change(edit: (now: Draft) => Draft | undefined): Promise<void> {
    show(latest.current && edit(latest.current));
    return store(latest.current);
  }
  function take(angles: AngleCode[]): void {
    if (latest.current?.mode === 'alone') prepareSound();
    setTaking(angles);
  }

  if (draft && taking) {
    const capture: CaptureProps = {
      record,
      angles: taking,
      onShots: (angle, shots) => change((now) => withShots(now, angle, shots)),
      onDone: () => setTaking(undefined),
    };
    return draft.mode === 'alone' ? (
      <HandsFree {...capture} pace={pace} onPace={setPace} />
    ) : (
      <WithHelper {...capture} />
    );
  }
  // The review stays when its last photo is left out, so that this can be undone.
  if (draft && (Object.keys(draft.slots).length > 0 || draft.note !== '')) {
    return (
      <SetReview
        record={record}
        draft={draft}
        onChange={change}
        onTake={take}
        onClear={() => change(() => undefined)}
      />
    );
  }
  return (
    <Start
      record={record}
      pace={pace}
      onPace={setPace}
      onStart={(mode, angles) => {
        show({ id: newId(), mode, angles, slots: {}, note: '' });
        take(angles);
      }}
    />
  );
}

/** Checklist, camera, then review. Each photo is stored encrypted as it is taken, so the set can be resumed. */
export function HomePhotosScreen(): ReactElement {
  const { draft, loaded, save, clear } = useLocalDraft<Draft>('home-photos');
  const { save: saveProgress, clear: clearProgress } = useUnfinishedSet();
  const { record } = useCompanionRecord();
  const store = useCallback(
    async (next: Draft | undefined) => {
      const taken = next ? chosenPhotos(next).length : 0;
      await Promise.all([
        next ? save(next) : clear(),
        next && taken > 0 ? saveProgress({ taken, views: next.angles.length }) : clearProgress(),
      ]);
    },
    [save, clear, saveProgress, clearProgress],
  );

  // The app may have closed between sending a set and clearing its draft.
  const sent = record?.receipts.some(({ id }) => id === draft?.id);
  useEffect(() => {
    if (sent) store(undefined).catch(reportCrash);
  }, [sent, store]);

  return (
    <RecordGate title="Home photos">
      {(record) =>
        loaded ? (
          <Flow record={record} stored={sent ? undefined : draft} store={store} />
        ) : (
          <Screen title="Home photos">
            <Skeleton rows={3} />
            <DocumentationNote />
          </Screen>
        )
      }
    </RecordGate>
  );
}
