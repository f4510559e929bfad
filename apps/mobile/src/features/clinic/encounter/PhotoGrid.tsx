import { countOf, factLine, slotName, slotsOf, type FilledSlot } from '@dermomap/core';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DropZone } from '@/components/files';
import { Photo } from '@/components/photo';
import {
  Badge,
  Button,
  Icon,
  Inline,
  messageOf,
  Section,
  Text,
  themedStyles,
  Touchable,
  useCramped,
  useFontScale,
  useToast,
  useWide,
} from '@/components/ui';
import { radius, routes, size, space } from '@/constants';
import { readDropped } from '@/features/clinic/capture/dropped';
import { useGlobalPhotoInReview } from '@/features/clinic/capture/useInReview';
import type { OpenEncounter } from '@/features/clinic/gates/EncounterGate';
import type { ChosenFile } from '@/services/files';
import { preparePhoto } from '@/services/import';

/** Below this width, the word "sites" would take a second line over the photo. */
const NARROW_BELOW = 360;

function Tile({
  slot,
  editable,
  onPress,
}: {
  slot: FilledSlot;
  editable: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const narrow = useWindowDimensions().width / useFontScale() < NARROW_BELOW;
  const { photo, inError, hasMap, captured, due } = slot;
  const name = slotName(slot);
  const all = captured + due;
  const sites = all > 0 && `${due > 0 ? `${captured} of ` : ''}${countOf(all, 'site')}`;
  const opens = [`Open ${name} photo`, inError && 'entered in error', sites].filter(Boolean).join(', ');
  return (
    <>
      <Touchable
        aria-label={hasMap ? opens : editable ? `Capture ${name}` : `${name}, no photo`}
        disabled={!hasMap && !editable}
        onPress={onPress}
        style={styles.tile}
      >
        {photo ? (
          <Photo photo={photo} fit="cover" style={inError && styles.struck} />
        ) : (
          <View style={styles.empty}>
            <Icon name={editable ? 'camera-outline' : 'remove'} size={26} color="accent" />
          </View>
        )}
        <Text variant="caption" align="center" struck={inError}>
          {name}
        </Text>
      </Touchable>
      <View aria-hidden style={styles.badges}>
        {inError && <Badge tone="error" label="In error" />}
        {sites && <Badge tone="photo" label={narrow ? `${captured} of ${all}` : sites} />}
      </View>
    </>
  );
}

/** The six angles and the extra photos. A file dropped on one goes to its review. */
export function PhotoGrid({ chart, encounter, editable }: OpenEncounter): ReactElement {
  const styles = useStyles();
  const toast = useToast();
  const [wide, cramped] = [useWide(), useCramped()];
  const tablet = useWindowDimensions().width / useFontScale() >= size.readingWidth && !wide;
  const across = tablet ? 6 : cramped ? 2 : 3;
  const ids = [chart.patient.id, encounter.id] as const;
  const inReview = useGlobalPhotoInReview(...ids);
  const slots = useMemo(() => slotsOf(chart, encounter.id), [chart, encounter.id]);
  const counted = slots.filter(({ counts }) => counts);
  const angles = counted.filter(({ angle_code }) => angle_code).length;
  const due = slots.reduce((sum, slot) => sum + slot.due, 0);

  async function review({ angle_code, label, key }: FilledSlot, files: ChosenFile[]): Promise<void> {
    if (!editable) throw new Error('This encounter is signed, so it takes no more photos.');
    inReview.add({ photo: await preparePhoto(await readDropped(files)), place: { angle_code, label } });
    router.push(routes.capture(...ids, key));
  }

  return (
    <Section
      title="Photos"
      aside={factLine([
        `${angles} of 6 angles`,
        counted.length > angles && `${counted.length - angles} extra`,
        due > 0 && `${countOf(due, 'site')} due`,
      ])}
      style={!wide && { marginVertical: 0 }}
    >
      <Inline wrap gap={0} align="flex-start" style={styles.grid}>
        {slots.map((slot) => (
          <View key={slot.key} style={[styles.cell, { width: `${Math.floor(10_000 / across) / 100}%` }]}>
            <DropZone
              onFiles={(files) =>
                review(slot, files).catch((error) => toast(messageOf(error), { tone: 'error' }))
              }
            >
              <Tile
                slot={slot}
                editable={editable}
                onPress={() => router.push((slot.hasMap ? routes.map : routes.capture)(...ids, slot.key))}
              />
            </DropZone>
          </View>
        ))}
      </Inline>
      {editable && (
        <Button
          compact
          variant="quiet"
          icon="add"
          label="Add an extra photo"
          onPress={() => router.push(routes.capture(...ids, 'extra'))}
        />
      )}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { marginHorizontal: -space.xs, marginBottom: -space.md },
  cell: { paddingHorizontal: space.xs, paddingBottom: space.md },
  tile: { gap: 6, borderRadius: radius.photo },
  struck: { opacity: 0.35 },
  empty: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  badges: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    top: space.xs,
    gap: space.xs,
    pointerEvents: 'none',
  },
}));
