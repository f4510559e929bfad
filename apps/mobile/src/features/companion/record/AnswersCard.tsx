import { everydayAnswer, everydayName, formatDate, i18n, type AnswerHistory } from '@dermomap/core';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Card, Stack, Text, themedStyles, useFontScale } from '@/components/ui';
import { space } from '@/constants';

const TALLEST = 44;
const SHORTEST = 4;

function History({ history: { item, given } }: { history: AnswerHistory }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const minWidth = 66 * useFontScale();
  const name = everydayName(item);
  const heightOf = (value: number): number =>
    SHORTEST +
    ((TALLEST - SHORTEST) * item.options.findIndex((option) => option.value === value)) /
      (item.options.length - 1);
  return (
    <Stack gap="xs">
      <Text variant="strong" level={3}>
        {name}
      </Text>
      <ScrollView
        ref={scroller}
        horizontal
        role="group"
        aria-label={name}
        tabIndex={0}
        contentContainerStyle={styles.columns}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {given.map(({ set_id, date, value }) => (
          <Stack key={set_id} gap={2} align="center" style={{ minWidth }}>
            <View style={styles.track}>
              <View style={[styles.bar, { height: heightOf(value) }]} />
            </View>
            <Text variant="label">{everydayAnswer(item, value)}</Text>
            <Text variant="tag" color="secondary">
              {formatDate(date, date.slice(0, 4) === given.at(-1)?.date.slice(0, 4) ? 'd MMM' : undefined)}
            </Text>
          </Stack>
        ))}
      </ScrollView>
    </Stack>
  );
}

/** The patient's own answers over time, the latest at the right. */
export function AnswersCard({ histories }: { histories: AnswerHistory[] }): ReactElement {
  return (
    <Card testID="answers-over-time">
      <Text variant="heading" level={2}>
        {i18n.t('Your answers')}
      </Text>
      {histories.map((history) => (
        <History key={`${history.code} ${history.item.id}`} history={history} />
      ))}
      <Text variant="caption">{i18n.t('What you reported in your check-ins. These are not scores.')}</Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { gap: space.sm },
  track: {
    width: 28,
    height: TALLEST,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.well,
  },
  bar: { backgroundColor: colors.accent },
}));
