import type { Assessment, Instrument } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Text, themedStyles, Touchable, useFontScale } from '@/components/ui';
import { radius, shadow, space } from '@/constants';

interface TilesProps {
  assessments: readonly Assessment[];
  /** Whether a blank instrument can be filled in here. */
  mayAdd: (instrument: Instrument) => boolean;
  /** In rows, for a column with room. Otherwise in one row that scrolls. */
  wrapped?: boolean;
  onOpen: (code: string) => void;
}

const MAX_GROWTH = 1.5;

/** Each instrument's value or progress. */
export function Tiles({ assessments, mayAdd, wrapped, onOpen }: TilesProps): ReactElement {
  const styles = useStyles();
  const least = 80 * Math.min(useFontScale(), MAX_GROWTH);
  const [room, setRoom] = useState(0);
  // Where there are more than fit, the last in view is cut, which shows that the row scrolls.
  const whole = Math.floor((room - space.edge) / (least + space.sm) - 0.4);
  const fits = assessments.length * (least + space.sm) <= room - 2 * space.edge + space.sm;
  const minWidth = wrapped
    ? '30%'
    : fits || whole < 1
      ? least
      : (room - space.edge) / (whole + 0.4) - space.sm;
  const line = { numberOfLines: 1, maxFontSizeMultiplier: MAX_GROWTH };
  const tiles = assessments.map(({ instrument, state, value, detail }) => {
    const { code, name } = instrument;
    const adding = state === 'blank' && mayAdd(instrument);
    const words = adding ? 'Add' : detail;
    return (
      <Touchable
        key={code}
        aria-label={`${name}: ${[value, words].filter(Boolean).join(', ')}`}
        onPress={() => onOpen(code)}
        style={[styles.tile, { minWidth }]}
      >
        <Text variant="label" color="accent" {...line}>
          {name}
        </Text>
        <View style={styles.value}>
          {value ? (
            <Text variant="heading" struck={state === 'in_error'} {...line}>
              {value}
            </Text>
          ) : (
            <Icon
              name={adding ? 'add' : state === 'unapproved' ? 'lock-closed-outline' : 'remove'}
              color={adding ? 'text' : 'secondary'}
            />
          )}
        </View>
        <Text
          variant="caption"
          color={state === 'unsaved' || state === 'unrated' ? 'waiting' : 'secondary'}
          style={styles.detail}
          {...line}
        >
          {words}
        </Text>
      </Touchable>
    );
  });
  if (wrapped) return <View style={styles.rows}>{tiles}</View>;
  return (
    <ScrollView
      horizontal
      contentContainerStyle={styles.tiles}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      {tiles}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingTop: 3,
    paddingBottom: space.sm,
  },
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  value: { minHeight: 26, justifyContent: 'center' },
  detail: { fontSize: 12 },
}));
