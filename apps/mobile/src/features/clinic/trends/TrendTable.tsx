import {
  changeFromBaseline,
  formatDate,
  formatValue,
  MARK_NAMES,
  markOf,
  progressOf,
  sortedBy,
  type Trend,
  type TrendView,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text, themedStyles, Touchable, useFontScale } from '@/components/ui';
import { radius, size, space } from '@/constants';

interface TrendTableProps {
  trend: Trend;
  view: TrendView;
  selectedId: string | undefined;
  onSelect: (scoreId: string) => void;
}

interface TableRow {
  id: string;
  date: string;
  state: string;
  outside?: boolean;
  cells: string[];
}

function rowsOf({ points, outside, baseline }: Trend, view: TrendView): TableRow[] {
  const totals = view.id === 'total';
  const valuesFor = (id: string): string[] =>
    view.series.map(({ values }) => {
      const found = values.find((value) => value.id === id);
      return found ? formatValue(view, found.value) : '–';
    });
  const own = points.map(({ visit, score, definition }): TableRow => {
    const change = changeFromBaseline(definition, score, baseline)?.headline;
    const note =
      score.result === null ? `Incomplete, ${progressOf(definition, score.inputs)}` : (change ?? '–');
    return {
      id: score.id,
      date: visit.date,
      state: MARK_NAMES[markOf(visit)],
      cells: [...valuesFor(score.id), ...(totals ? [note] : [])],
    };
  });
  const others = (totals ? outside : []).map(({ id, date }): TableRow => {
    const cells = [...valuesFor(id), id === baseline?.outside_score_id ? 'Baseline' : '–'];
    return { id, date, state: MARK_NAMES.outside, outside: true, cells };
  });
  return sortedBy([...others, ...own], ({ date }) => date).reverse();
}

/** The chart's values, newest first. A date selects its score. Short of room, a row's values stand under each other. */
export function TrendTable({ trend, view, selectedId, onSelect }: TrendTableProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const [room, setRoom] = useState(Infinity);
  const titles =
    view.id === 'total' ? ['Total', 'Change'] : view.series.map(({ label, tag }) => tag ?? label);
  const dateWidth = Math.min(104 * fontScale, room / 2);
  const longestWord = Math.max(6, ...titles.flatMap((title) => title.split(' ').map(({ length }) => length)));
  const stacked = dateWidth + titles.length * (7 * longestWord * fontScale + space.sm) > room;
  return (
    <View
      role="table"
      aria-label={`${trend.definition.name}: ${view.label}`}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      {!stacked && (
        <View role="row" style={styles.row}>
          <Text
            role="columnheader"
            variant="tag"
            color="secondary"
            style={[styles.date, { width: dateWidth }]}
          >
            Date
          </Text>
          {titles.map((title) => (
            <Text
              key={title}
              role="columnheader"
              variant="tag"
              color="secondary"
              align="right"
              style={styles.cell}
            >
              {title}
            </Text>
          ))}
        </View>
      )}
      {rowsOf(trend, view).map(({ id, date, state, outside, cells }) => (
        <View
          key={id}
          role="row"
          style={[styles.row, stacked && styles.tall, id === selectedId && styles.selected]}
        >
          <View role="rowheader" style={{ width: dateWidth }}>
            <Touchable disabled={outside} onPress={() => onSelect(id)} style={styles.date}>
              <Text variant="label" color={outside ? 'text' : 'accent'}>
                {formatDate(date)}
              </Text>
              <Text variant="caption">{state}</Text>
            </Touchable>
          </View>
          {stacked ? (
            <View role="cell" style={styles.cell}>
              {cells.map((cell, index) => (
                <View key={index} style={styles.pair}>
                  <Text variant="caption">{titles[index]}</Text>
                  <Text tabular>{cell}</Text>
                </View>
              ))}
            </View>
          ) : (
            cells.map((cell, index) => (
              <Text
                key={index}
                role="cell"
                variant={index === 0 || view.id !== 'total' ? 'body' : 'caption'}
                align="right"
                tabular
                style={styles.cell}
              >
                {cell}
              </Text>
            ))
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', borderRadius: radius.field },
  tall: { alignItems: 'flex-start', paddingVertical: space.sm },
  selected: { backgroundColor: colors.well },
  date: { paddingHorizontal: space.sm, paddingVertical: 6, outlineOffset: -2 },
  cell: { flex: 1, paddingRight: space.sm },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
