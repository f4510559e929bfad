import { i18n, type CompanionRecord } from '@dermomap/core';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { DocumentationNote, Screen, Skeleton } from '@/components/ui';
import { routes } from '@/constants';
import { reportCrash } from '@/services/crash-reports';
import { prepareSound } from '@/services/speech';
import { newId, useCompanionRecord, useLocalDraft } from '@/state';
import { RecordGate } from '../record/RecordGate';
import { useRefusedSets } from '../record/useRefusedSets';
import { useUnfinishedSet } from '../record/useUnfinishedSet';
import { hasContent, missingViews, withShots, type Draft } from './draft';
import { HandsFree } from './HandsFree';
import { SetReview } from './SetReview';
import { Start } from './Start';
import type { CaptureProps } from './StepFrame';
import type { Mode } from './steps';
import { OWN_PHOTO, type ViewKey } from './views';
import { WithHelper } from './WithHelper';

interface FlowProps {
  record: CompanionRecord;
  first: () => Draft | undefined;
  store: (draft: Draft | undefined) => Promise<void>;
}

const newDraft = (mode: Mode, angles: ViewKey[]): Draft => ({
  id: newId(),
  mode,
  angles,
  slots: {},
  note: '',
});

/** Only the patient knows where their own photo is to be, so no voice can guide it. */
const isHandsFree = (draft: Draft | undefined, views: ViewKey[]): boolean =>
  draft?.mode === 'alone' && !views.includes(OWN_PHOTO);

function Flow({ record, first, store }: FlowProps): ReactElement {
  const [draft, setDraft] = useState(first);
  const latest = useRef(draft);
  const [taking, setTaking] = useState<ViewKey[]>();

  function show(next: Draft | undefined): void {
    latest.current = next;
    setDraft(next);
  }
  function change(edit: (now: Draft) => Draft | undefined): Promise<void> {
    show(latest.current && edit(latest.current));
    return store(latest.current);
  }
  function take(views: ViewKey[]): void {
    if (isHandsFree(latest.current, views)) prepareSound();
    setTaking(views);
  }

  if (draft && taking) {
    const capture: CaptureProps = {
      record,
      views: taking,
      onShots: (view, shots) => change((now) => withShots(now, view, shots)),
      onDone: () => setTaking(undefined),
    };
    return isHandsFree(draft, taking) ? <HandsFree {...capture} /> : <WithHelper {...capture} />;
  }
  // The review stays when its last photo is left out, so that this can be undone.
  if (draft && (draft.angles.length === 0 || Object.keys(draft.slots).length > 0 || hasContent(draft))) {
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
      onStart={(mode, views) => {
        show(newDraft(mode, views));
        if (views.length > 0) take(views);
      }}
    />
  );
}

/** Each photo and answer is stored encrypted at once, so that the set can be resumed. */
function UnsentSet({ checkIn }: { checkIn: boolean }): ReactElement {
  const title = checkIn ? i18n.t('Check-in') : i18n.t('Home photos');
  const work = { title: /* i18n */ 'Home photos', route: routes.homePhotos() };
  const { draft, loaded, save, clear } = useLocalDraft<Draft>('home-photos', { work });
  const { save: saveProgress, clear: clearProgress } = useUnfinishedSet();
  const { record } = useCompanionRecord();
  const store = useCallback(
    async (next: Draft | undefined) => {
      if (!next || !hasContent(next)) return void (await Promise.all([clear(), clearProgress()]));
      const views = next.angles.length;
      await Promise.all([save(next), saveProgress({ taken: views - missingViews(next).length, views })]);
    },
    [save, clear, saveProgress, clearProgress],
  );

  // The app may have closed between sending a set and clearing its draft.
  const refused = useRefusedSets().map(({ first }) => first.write);
  const sent = [...(record?.receipts ?? []), ...refused].some(({ id }) => id === draft?.id);
  useEffect(() => {
    if (sent) store(undefined).catch(reportCrash);
  }, [sent, store]);

  const first = (): Draft | undefined =>
    (sent ? undefined : draft) ?? (checkIn ? newDraft('helper', []) : undefined);
  return (
    <RecordGate title={title}>
      {(record) =>
        loaded ? (
          <Flow record={record} first={first} store={store} />
        ) : (
          <Screen title={title}>
            <Skeleton rows={3} />
            <DocumentationNote />
          </Screen>
        )
      }
    </RecordGate>
  );
}

/** Checklist, camera, then the review with the check-in. */
export function HomePhotosScreen(): ReactElement {
  return <UnsentSet checkIn={false} />;
}

/** The review alone, with no planned photos. */
export function CheckInScreen(): ReactElement {
  return <UnsentSet checkIn />;
}
