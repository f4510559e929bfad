import { formatDate, i18n, photoSetsOf, type CompanionRecord } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Text, themedStyles, Touchable } from '@/components/ui';
import { radius, routes, space } from '@/constants';
import { Photo } from '@/components/photo';
import { longDate, sourceName } from '@/components/visit/words';

const MOST = 9;

/** The latest sets as round photos, after a button that adds one. */
export function PhotoRow({ record }: { record: CompanionRecord }): ReactElement {
  const styles = useStyles();
  const sets = photoSetsOf(record)
    .filter(({ photos }) => photos.length > 0)
    .reverse()
    .slice(0, MOST);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.items}
    >
      <Touchable onPress={() => router.push(routes.homePhotos())} style={styles.item}>
        <View style={[styles.ring, styles.add]}>
          <Icon name="add" size={24} color="accent" />
        </View>
        <Text variant="caption" maxFontSizeMultiplier={1.5}>
          {i18n.t('Add')}{' '}
        </Text>
      </Touchable>
      {sets.map(({ id, date, source, photos }) => {
        const photo = photos.find(({ angle_code }) => angle_code === 'vertex') ?? photos[0];
        const caption = source === 'patient' ? i18n.t('At home') : formatDate(date, 'MMM yyyy');
        const released = record.visits.some((visit) => visit.id === id);
        return (
          photo && (
            <Touchable
              key={id}
              aria-label={`${caption}: ${sourceName(source)}, ${longDate(date)}`}
              onPress={() => router.push(released ? routes.visit(id) : routes.homeSet(id))}
              style={styles.item}
            >
              <View style={styles.ring}>
                <Photo photo={photo} side={58} round fit="cover" />
              </View>
              <Text variant="caption" maxFontSizeMultiplier={1.5}>
                {caption}
              </Text>
            </Touchable>
          )
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexGrow: 0, marginHorizontal: -space.edge },
  items: { gap: 6, paddingHorizontal: space.edge, paddingTop: space.xs },
  item: { alignItems: 'center', gap: space.xs, paddingHorizontal: 2 },
  ring: {
    width: 66,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.ornament,
  },
  add: { borderStyle: 'dashed', borderColor: colors.accent },
}));
