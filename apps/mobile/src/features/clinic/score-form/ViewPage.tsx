import { matchingItems, type TraceableItem, type ScoredImage } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Stack, useConfirm, useFontScale } from '@/components/ui';
import { space } from '@/constants';
import { TraceView } from './TraceView';
import type { EntryState } from './useScoreEntry';
import type { Steps } from './useSteps';
import { ViewInput, ViewTabs } from './ViewSteps';

/** The photo that a view is judged on: the one that is traced or attached, or else the current one. */
export function photoOfView(
  { scoring, support, tracings }: EntryState,
  itemId: string,
): ScoredImage | undefined {
  const own = scoring.photos.filter((photo) => matchingItems(scoring.definition, photo).includes(itemId));
  const current = own.find(({ earlier_shot }) => !earlier_shot);
  if (current && support[current.id])
    return own.find(({ id }) => tracings[id] && !tracings[current.id]) ?? current;
  return own.find(({ id }) => support[id]) ?? current;
}

interface ViewPageProps {
  entry: EntryState;
  steps: Steps;
  item: TraceableItem;
  /** The photo, where it stands in the form. It takes the height that leaves every preset in view. */
  stage: ReactNode;
  /** The height of the form's window. */
  room: number;
  /** Names the patient. */
  subtitle: string;
  onSave: () => void;
  /** Above the tabs. */
  children: ReactNode;
}

/** Below each of these heights, one more row goes out of view to leave the photo some room: the buttons, then the slider. */
const [ROOMY, LOW] = [520, 430];
const ROW = 48;

/** One view of an instrument that is scored a view at a time. */
export function ViewPage({
  entry,
  steps: { next, nextBlank, go },
  item,
  stage,
  room,
  subtitle,
  onSave,
  children,
}: ViewPageProps): ReactElement {
  const { answers, tracings } = entry;
  const fontScale = useFontScale();
  const confirm = useConfirm();
  const [tracing, setTracing] = useState(false);
  const photo = photoOfView(entry, item.id);
  const figureOf = (id: string): number | undefined => tracings[photoOfView(entry, id)?.id ?? '']?.percent;
  const tracedIds = Object.keys(answers.inputs).filter((id) => figureOf(id) === answers.inputs[id]);

  async function untrace(photoId: string): Promise<void> {
    const message = 'The answer stays, and counts as an estimate.';
    if (
      await confirm({ title: 'Remove this tracing?', message, confirmLabel: 'Remove tracing', danger: true })
    )
      entry.setTracing(item.id, photoId, null);
  }

  return (
    <Stack
      gap="sm"
      style={
        !!stage && {
          minHeight: Math.min(
            840,
            room - space.lg + ROW * [ROOMY, LOW].filter((least) => room < least).length,
          ),
        }
      }
    >
      {children}
      <ViewTabs {...{ answers, item, tracedIds }} onSelect={go} />
      {stage && <View style={{ flex: 1, minHeight: 120 * fontScale }}>{stage}</View>}
      <ViewInput
        {...{ answers, item }}
        low={!!stage && room > 0 && room < LOW}
        traced={figureOf(item.id)}
        onAnswered={() => {
          if (next) go(nextBlank ?? next);
          return next !== undefined;
        }}
        onSubmit={() => (next && !answers.problems[item.id] ? go(next, true) : onSave())}
        onTrace={photo && (() => setTracing(true))}
        onUntrace={photo && (() => void untrace(photo.id))}
      />
      {tracing && photo && (
        <TraceView {...{ entry, item, photo, subtitle }} onClose={() => setTracing(false)} />
      )}
    </Stack>
  );
}
