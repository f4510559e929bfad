import { ANGLES, type AngleCode } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  Button,
  Card,
  Dialog,
  DocumentationNote,
  Icon,
  IconButton,
  Inline,
  messageOf,
  Notice,
  Stack,
  Text,
  themedStyles,
  Touchable,
  type TouchableProps,
} from '@/components/ui';
import { radius, space } from '@/constants';
import { LocalPhoto } from '@/features/capture';
import { IMPORT_BUTTONS } from '@/features/capture/ShutterRow';
import { useJpegUri } from '@/features/capture/useJpegUri';
import { Picture } from '@/features/viewer';
import { IMPORT_SOURCES, pickFile, type ImportSource } from '@/services/import';
import { checkedPhoto } from './checked';
import type { CheckedPhoto, Slot } from './draft';
import { ViewSketch } from './PoseDrawing';
import { adviceOn } from './steps';

function Shot({ photo, children, ...press }: TouchableProps & { photo: CheckedPhoto }): ReactElement {
  const styles = useStyles();
  const uri = useJpegUri(photo.thumb);
  return (
    <Touchable {...press} style={[styles.shot, press['aria-checked'] && styles.chosen]}>
      {uri && <Picture uri={uri} />}
      {children}
    </Touchable>
  );
}

interface SlotCardProps {
  angle: AngleCode;
  slot: Slot | undefined;
  onChange: (slot: Slot | undefined) => Promise<void>;
  onRetake: () => void;
}

/** One view in the review: its shots to choose from, what the check found, and the ways to change it. */
export function SlotCard({ angle, slot, onChange, onRetake }: SlotCardProps): ReactElement {
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  const [work, setWork] = useState<{ busy?: boolean; problem?: string }>({});
  const name = ANGLES[angle].everyday;
  const photo = slot?.shots[slot.chosen];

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
  async function flip({ shots, chosen }: Slot): Promise<void> {
    await onChange({
      chosen,
      shots: await Promise.all(shots.map((shot) => (shot === photo ? checkedPhoto(shot, true) : shot))),
    });
  }

  return (
    <Card role="group" aria-label={name}>
      <Inline>
        <ViewSketch angle={angle} size={44} />
        <Stack gap={0} grow>
          <Text variant="strong" level={2}>
            {name}
          </Text>
          <Text variant="caption">
            {!slot ? 'No photo' : slot.shots.length > 1 ? 'Choose the clearest shot' : 'Ready to send'}
          </Text>
        </Stack>
        {photo && (
          <IconButton
            variant="well"
            icon="expand-outline"
            label="Look closer"
            onPress={() => setEnlarged(true)}
          />
        )}
      </Inline>
      {slot && (
        <Inline role="radiogroup" aria-label="Shot to send" gap="sm">
          {slot.shots.map((shot, index) => (
            <Shot
              key={index}
              photo={shot}
              role="radio"
              aria-label={`Shot ${index + 1}`}
              aria-checked={index === slot.chosen}
              onPress={() => attempt(onChange({ ...slot, chosen: index }))}
            >
              {index === slot.chosen && (
                <Stack style={styles.tick}>
                  <Icon name="checkmark" size={16} color="onAccent" />
                </Stack>
              )}
            </Shot>
          ))}
        </Inline>
      )}
      {photo && photo.flaws.length > 0 && (
        <Notice tone="waiting" icon="bulb-outline" {...adviceOn(photo.flaws)} />
      )}
      {work.problem && <Notice tone="error" message={work.problem} />}
      <Inline gap={6} wrap>
        <Button
          compact
          variant="secondary"
          icon="camera-outline"
          label={slot ? 'Retake' : 'Take photo'}
          disabled={work.busy}
          onPress={onRetake}
        />
        {IMPORT_SOURCES.map((source) => (
          <IconButton
            key={source}
            {...IMPORT_BUTTONS[source]}
            variant="well"
            disabled={work.busy}
            onPress={() => attempt(importFrom(source))}
          />
        ))}
        {slot && (
          <>
            <Button
              compact
              variant="quiet"
              icon="swap-horizontal"
              label="Flip"
              disabled={work.busy}
              onPress={() => attempt(flip(slot))}
            />
            <IconButton
              variant="plain"
              icon="trash-outline"
              label="Leave this view out"
              disabled={work.busy}
              onPress={() => attempt(onChange(undefined))}
            />
          </>
        )}
      </Inline>
      {enlarged && photo && (
        <Dialog title={name} onClose={() => setEnlarged(false)}>
          <GestureHandlerRootView style={styles.enlarged}>
            <LocalPhoto photo={photo} label={name} />
          </GestureHandlerRootView>
          <DocumentationNote />
        </Dialog>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  shot: {
    flex: 1,
    maxWidth: 160,
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.photo,
    borderWidth: 3,
    borderColor: 'transparent',
    backgroundColor: colors.photoGround,
  },
  chosen: { borderColor: colors.accent },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  enlarged: { width: '100%' },
}));
