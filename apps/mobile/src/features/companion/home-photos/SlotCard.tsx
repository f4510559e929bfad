import { formatDate, i18n, viewName } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  Button,
  Card,
  Dialog,
  DocumentationNote,
  IconButton,
  IconDisc,
  Inline,
  messageOf,
  Notice,
  Stack,
  Text,
  useCramped,
  useToast,
} from '@/components/ui';
import { LocalPhoto } from '@/components/camera/LocalPhoto';
import { IMPORT_BUTTONS } from '@/components/camera/ShutterRow';
import { IMPORT_SOURCES, pickFile, type ImportSource } from '@/services/import';
import { today } from '@/state';
import { useWhose } from '../record/useWhose';
import { checkedPhoto } from './checked';
import { dayTaken, type Slot } from './draft';
import { ViewSketch } from './PoseDrawing';
import { Shot, ShotChoice } from './Shots';
import { adviceOn, poseOf } from './steps';
import { OWN_PHOTO, viewOf, type ViewKey } from './views';

interface SlotCardProps {
  view: ViewKey;
  slot: Slot | undefined;
  onChange: (slot: Slot | undefined) => Promise<void>;
  onRetake: () => void;
  children?: ReactNode;
}

function captionOf(view: ViewKey, slot: Slot | undefined): string {
  const photo = slot?.shots[slot.chosen];
  if (!photo)
    return view === OWN_PHOTO ? i18n.t('Optional: anything else that you want to show') : i18n.t('No photo');
  if (slot.shots.length > 1) return i18n.t('Choose the clearest shot');
  const taken = dayTaken([photo], today());
  return taken === today() ? i18n.t('Ready to send') : i18n.t('Taken on {date}', { date: formatDate(taken) });
}

/** One view in the review: its shots to choose from, what the check found, and the ways to change it. */
export function SlotCard({ view, slot, onChange, onRetake, children }: SlotCardProps): ReactElement {
  const cramped = useCramped();
  const whose = useWhose();
  const toast = useToast();
  const [enlarged, setEnlarged] = useState(false);
  const [work, setWork] = useState<{ busy?: boolean; problem?: string }>({});
  const name = viewName(viewOf(view));
  const pose = poseOf(viewOf(view));
  const photo = slot?.shots[slot.chosen];
  const several = slot !== undefined && slot.shots.length > 1;
  const enlarge = (): void => setEnlarged(true);

  function attempt(task: Promise<void>): void {
    setWork({ busy: true });
    task.then(
      () => setWork({}),
      (error) => setWork({ problem: messageOf(error) }),
    );
  }
  async function importFrom(source: ImportSource): Promise<void> {
    const file = await pickFile(source);
    if (file) await onChange({ shots: [await checkedPhoto(file)], chosen: 0 });
  }
  /** A camera that mirrored one shot mirrored them all. They go in turn, since each is decoded whole. */
  async function flip({ shots, chosen }: Slot): Promise<void> {
    const flipped = [];
    for (const shot of shots) flipped.push(await checkedPhoto(shot, true));
    await onChange({ shots: flipped, chosen });
  }
  async function leaveOut(kept: Slot): Promise<void> {
    await onChange(undefined);
    toast(i18n.t('Left out: {name}', { name }), {
      action: { label: i18n.t('Undo'), onPress: () => attempt(onChange(kept)) },
    });
  }

  const imports = IMPORT_SOURCES.map((source) => (
    <IconButton
      key={source}
      {...IMPORT_BUTTONS[source]}
      variant="well"
      disabled={work.busy}
      onPress={() => attempt(importFrom(source))}
    />
  ));
  return (
    <Card role="group" aria-label={name}>
      <Inline wrap>
        {photo && !several ? (
          <Shot photo={photo} aria-label={i18n.t('Look closer')} onPress={enlarge} style={styles.only} />
        ) : (
          !cramped &&
          (pose ? <ViewSketch angle={pose} size={44} /> : <IconDisc name="image-outline" size={44} />)
        )}
        <Stack gap={0} grow style={{ minWidth: cramped ? 180 : 96 }}>
          <Text variant="strong" level={2}>
            {name}
          </Text>
          <Text variant="caption">{captionOf(view, slot)}</Text>
        </Stack>
        {several && (
          <IconButton variant="well" icon="expand-outline" label={i18n.t('Look closer')} onPress={enlarge} />
        )}
        {!slot && (
          <Inline gap={6}>
            {imports}
            <IconButton
              variant="accent"
              icon="camera"
              label={i18n.t('Take photo')}
              disabled={work.busy}
              onPress={onRetake}
            />
          </Inline>
        )}
      </Inline>
      {several && (
        <ShotChoice slot={slot} onChoose={(chosen) => work.busy || attempt(onChange({ ...slot, chosen }))} />
      )}
      {photo && photo.flaws.length > 0 && (
        <Notice tone="waiting" icon="bulb-outline" {...adviceOn(photo.flaws)} />
      )}
      {work.problem && <Notice tone="error" message={work.problem} />}
      {slot && (
        <Inline gap={6} wrap>
          <Button
            compact
            variant="secondary"
            label={i18n.t('Retake')}
            disabled={work.busy}
            onPress={onRetake}
            style={styles.action}
          />
          <Button
            compact
            variant="secondary"
            label={i18n.t('Flip')}
            disabled={work.busy}
            onPress={() => attempt(flip(slot))}
            style={styles.action}
          />
          {imports}
          <IconButton
            variant="well"
            icon="trash-outline"
            label={i18n.t('Leave this view out')}
            disabled={work.busy}
            onPress={() => attempt(leaveOut(slot))}
          />
        </Inline>
      )}
      {children}
      {enlarged && photo && (
        <Dialog title={name} message={whose} onClose={() => setEnlarged(false)}>
          <GestureHandlerRootView style={styles.enlarged}>
            <LocalPhoto photo={photo} label={name} />
          </GestureHandlerRootView>
          <DocumentationNote />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  only: { width: 96 },
  action: { flexGrow: 1 },
  enlarged: { width: '100%' },
});
