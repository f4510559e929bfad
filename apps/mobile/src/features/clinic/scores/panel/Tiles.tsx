import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Text, themedStyles, Touchable, useFontScale } from '@/components/ui';
import { radius, shadow, space } from '@/constants';
import type { Assessment } from './assessments';

interface TilesProps {
  assessments: readonly Assessment[];
  /** Whether a blank instrument can be filled in here. */
  mayAdd: boolean;
  onOpen: (code: string) => void;
}

const MAX_GROWTH = 1.5;

/** Each instrument's value or progress, in one row. */
export function Tiles({ assessments, mayAdd, onOpen }: TilesProps): ReactElement {
  const styles = useStyles();
  const minWidth = 80 * Math.min(useFontScale(), MAX_GROWTH);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: MAX_GROWTH };
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tiles}>
      {assessments.map(({ instrument: { code, name }, state, value, detail }) => {
        const adding = state === 'blank' && mayAdd;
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
              color={state === 'unsaved' ? 'waiting' : 'secondary'}
              style={styles.detail}
              {...line}
            >
              {words}
            </Text>
          </Touchable>
        );
      })}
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
