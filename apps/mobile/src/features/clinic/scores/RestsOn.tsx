import {
  breakdownOf,
  EVIDENCE_IN_ERROR,
  evidenceName,
  itemLineOf,
  measuredChange,
  pairedEvidence,
  workingOf,
  hasTracings,
  methodOf,
  tracingsOn,
  type Chart,
  type Counterpart,
  type Evidence,
  type Item,
  type ItemLine,
  type TrendPoint,
} from '@dermomap/core';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  Divider,
  Icon,
  Inline,
  Notice,
  Stack,
  Text,
  themedStyles,
  Touchable,
  useFontScale,
} from '@/components/ui';
import { radius, space } from '@/constants';
import { Photo } from '@/components/photo';
import { Bar } from '@/components/score/Bar';
import { GroupHeading } from '@/components/score/GroupHeading';
import { TracingsSwitch } from '@/components/score/TracingsSwitch';
import { PairDialog, type ShownPair } from './PairDialog';

const SIDE = 76;

interface RestsOnProps {
  chart: Chart;
  point: TrendPoint;
  /** Left out when there is no other score to set beside it. */
  counterpart?: Counterpart;
  struck?: boolean;
}

function Thumbnail({ photo, traced }: { photo: Evidence | undefined; traced: boolean }): ReactElement {
  const styles = useStyles();
  if (photo) return <Photo photo={photo} side={SIDE} tracings={tracingsOn(photo, traced)} />;
  return (
    <View style={styles.missing}>
      <Icon name="image-outline" color="outline" />
    </View>
  );
}

function Answer({ line, point, counterpart, struck }: RestsOnProps & { line: ItemLine }): ReactElement {
  const { item, value, answer, fill } = line;
  const from =
    counterpart &&
    itemLineOf(
      counterpart.definition,
      counterpart.definition.items.find(({ id }) => id === item.id) ?? item,
      counterpart.score.inputs[item.id],
    );
  const methods = [counterpart, point].flatMap((each) => (each && methodOf(each.score, item)) ?? []);
  const measured = measuredChange(item, value, from?.value);
  const words = (from ? `${from.answer} → ${answer}` : answer) + (measured ? ` (${measured})` : '');
  return (
    <Stack gap={6}>
      <View>
        <Text variant="strong">{item.label}</Text>
        <Text variant="caption" tabular struck={struck}>
          {words}
        </Text>
        {methods.length > 0 && <Text variant="caption">{[...new Set(methods)].join(' → ')}</Text>}
      </View>
      {point.definition.has_total && (
        <Bar fill={fill} from={from?.value === undefined ? undefined : from.fill} />
      )}
    </Stack>
  );
}

/** A score's inputs and photos beside the baseline's, item by item. A pair opens with shared zoom. */
export function RestsOn(props: RestsOnProps): ReactElement {
  const { chart, point, counterpart, struck } = props;
  const { definition, score } = point;
  const styles = useStyles();
  const fontScale = useFontScale();
  const [shown, setShown] = useState<number>();
  const [traced, setTraced] = useState(true);
  const tracings = { shown: traced, onChange: setTraced };
  const groups = breakdownOf(definition, score.inputs);
  const working = workingOf(definition, score.inputs);
  const pairs = [...definition.items, undefined].flatMap((item) =>
    pairedEvidence(counterpart?.score, score, item?.id ?? null).flatMap((pair): ShownPair[] => {
      const photo = pair.later ?? pair.earlier;
      return photo ? [{ ...pair, item, name: evidenceName(photo) }] : [];
    }),
  );
  const opened = shown === undefined ? undefined : pairs[shown];
  const pairsFor = (item: Item | undefined): ShownPair[] => pairs.filter((pair) => pair.item === item);

  const row = (key: string, words: ReactNode, shownPairs: ShownPair[]): ReactElement => (
    <Inline key={key} wrap>
      <View style={{ flex: 1, minWidth: 72 * fontScale }}>{words}</View>
      {shownPairs.length > 0 && (
        <Stack gap="sm">
          {shownPairs.map((pair) => (
            <Touchable
              key={(pair.later ?? pair.earlier)?.id}
              aria-label={`${counterpart ? `Compare with ${counterpart.name.toLowerCase()}` : 'Open photo'}: ${pair.name}`}
              onPress={() => setShown(pairs.indexOf(pair))}
              style={styles.pair}
            >
              {counterpart && <Thumbnail photo={pair.earlier} traced={traced} />}
              <Thumbnail photo={pair.later} traced={traced} />
            </Touchable>
          ))}
        </Stack>
      )}
    </Inline>
  );

  return (
    <Card overline="What it rests on" aside={counterpart && `${counterpart.name} · This visit`}>
      {score.evidence_in_error && <Notice tone="waiting" message={EVIDENCE_IN_ERROR} />}
      {score.evidence.length === 0 && <Text variant="caption">No photo supports this score.</Text>}
      {pairsFor(undefined).map((pair, index) =>
        row(
          `${index}`,
          <>
            <Text variant="strong">{pair.name}</Text>
            <Text variant="caption">Supports the whole score</Text>
          </>,
          [pair],
        ),
      )}
      {groups.map((group) => (
        <Fragment key={group.id}>
          {groups.length > 1 && (
            <>
              <Divider />
              <GroupHeading definition={definition} group={group} />
            </>
          )}
          {group.lines.map((line) =>
            row(line.item.id, <Answer {...props} line={line} />, pairsFor(line.item)),
          )}
        </Fragment>
      ))}
      {(hasTracings(score) || hasTracings(counterpart?.score)) && (
        <Inline justify="flex-end">
          <TracingsSwitch {...tracings} />
        </Inline>
      )}
      {working && (
        <>
          <Divider />
          <Text variant="caption" tabular struck={struck}>
            {working}
          </Text>
        </>
      )}
      {opened && (
        <PairDialog {...{ chart, pairs, point, counterpart, tracings }} pair={opened} onShow={setShown} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  pair: { flexDirection: 'row', gap: space.sm, borderRadius: radius.photo },
  missing: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
