import type { AngleCode, CompanionRecord } from '@dermomap/core';
import { useRef, useState, type ReactElement } from 'react';
import { Screen, Skeleton } from '@/components/ui';
import { RecordGate } from '@/features/companion/RecordGate';
import { prepareSound } from '@/services/speech';
import { newId, useLocalDraft } from '@/state';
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
  // The app may have closed between sending a set and clearing its draft.
  const [draft, setDraft] = useState(
    record.receipts.some(({ id }) => id === stored?.id) ? undefined : stored,
  );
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
  if (draft && (chosenPhotos(draft).length > 0 || draft.note !== '')) {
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
  return (
    <RecordGate title="Home photos">
      {(record) =>
        loaded ? (
          <Flow record={record} stored={draft} store={(next) => (next ? save(next) : clear())} />
        ) : (
          <Screen title="Home photos">
            <Skeleton rows={3} />
          </Screen>
        )
      }
    </RecordGate>
  );
}
