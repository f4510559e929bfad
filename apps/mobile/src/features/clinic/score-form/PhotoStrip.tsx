import { evidenceName, matchingItems, type Definition, type ScoredImage, type Support } from '@dermomap/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, Icon, Inline, Text, themedStyles, Touchable } from '@/components/ui';
import { overPhoto, radius, size, space } from '@/constants';
import { Photo } from '@/components/photo';

export interface SupportProps {
  definition: Definition;
  support: Support;
  setSupport: (photoId: string, items: string[] | null) => void;
}

export function shotName(photo: ScoredImage): string {
  return evidenceName(photo) + (photo.earlier_shot ? ' (earlier shot)' : '');
}

/** What a tap on a photo makes it support: nothing if it did, or else its own items or the whole score. */
export function toggled({ definition, support }: SupportProps, photo: ScoredImage): string[] | null {
  return support[photo.id] ? null : matchingItems(definition, photo);
}

interface PhotoStripProps extends SupportProps {
  photos: readonly ScoredImage[];
  viewedId: string | undefined;
  onView: (photoId: string) => void;
}

const SIDE = 84;

/** The encounter's photos. A tap on one attaches it; a tap on its name enlarges it. */
export function PhotoStrip({ photos, viewedId, onView, ...props }: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const { support, setSupport } = props;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.photos}
    >
      {photos.map((photo) => {
        const chosen = !!support[photo.id];
        const name = shotName(photo);
        const ink = photo.id === viewedId ? 'text' : 'secondary';
        return (
          <View key={photo.id} style={styles.tile}>
            <Touchable
              role="checkbox"
              aria-checked={chosen}
              aria-label={`Attach ${name}`}
              onPress={() => setSupport(photo.id, toggled(props, photo))}
              style={[styles.frame, chosen && styles.chosen]}
            >
              <Photo photo={photo} side={SIDE} />
              <View style={styles.tick}>
                <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={20} tint={overPhoto.ink} />
              </View>
            </Touchable>
            <Touchable aria-label={`Enlarge ${name}`} onPress={() => onView(photo.id)} style={styles.name}>
              <Icon name="expand-outline" size={13} color={ink} />
              <Text
                variant="tag"
                color={ink}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                style={{ flexShrink: 1 }}
              >
                {name}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </ScrollView>
  );
}

/** Which items the enlarged photo supports. */
export function SupportedItems({
  photo,
  definition,
  support,
  setSupport,
}: SupportProps & { photo: ScoredImage }): ReactElement {
  const styles = useStyles();
  const items = support[photo.id];
  const set = (next: string[] | null): void => setSupport(photo.id, next);
  function toggle(id: string): void {
    const others = (items ?? []).filter((other) => other !== id);
    set(!items?.includes(id) ? [...others, id] : others.length > 0 ? others : null);
  }
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
      <Inline role="group" aria-label={`What ${shotName(photo)} supports`} gap={6}>
        <Text variant="overline">Supports</Text>
        <Chip
          label="Whole score"
          selected={items?.length === 0}
          onPress={() => set(items?.length === 0 ? null : [])}
        />
        {definition.items.map(({ id, label }) => (
          <Chip key={id} label={label} selected={!!items?.includes(id)} onPress={() => toggle(id)} />
        ))}
      </Inline>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 1 },
  photos: { gap: 6 },
  tile: { width: SIDE + 8 },
  frame: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.photo + 4,
    outlineOffset: -2,
  },
  chosen: { borderColor: colors.accent },
  tick: {
    position: 'absolute',
    top: 6,
    left: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: overPhoto.pill,
  },
  name: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    outlineOffset: -2,
  },
}));
