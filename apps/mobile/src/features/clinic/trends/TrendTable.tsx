import {
  changeFromBaseline,
  formatDate,
  formatValue,
  MARK_NAMES,
  markOf,
  progressOf,
  type Trend,
  type TrendView,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text, themedStyles, Touchable, useFontScale } from '@/components/ui';
import { radius, size, space } from '@/constants';

interface TrendTableProps {
  trend: Trend;
  view: TrendView;
  selectedId: string | undefined;
  onSelect: (scoreId: string) => void;
}

interface TableRow {
  scoreId: string | null;
  date: string;
  state: string;
  cells: string[];
}

function rowsOf({ points, baseline }: Trend, view: TrendView): TableRow[] {
  const valuesFor = (scoreId: string | null): string[] =>
    view.series.map(({ values }) => {
      const found = values.find((value) => value.score_id === scoreId);
      return found ? formatValue(view, found.value) : '–';
    });
  const rows = points.map(({ visit, score, definition }): TableRow => {
    const change = changeFromBaseline(definition, score, baseline)?.headline;
    const note =
      score.result === null ? `Incomplete, ${progressOf(definition, score.inputs)}` : (change ?? '–');
    const cells = [...valuesFor(score.id), ...(view.id === 'total' ? [note] : [])];
    return { scoreId: score.id, date: visit.date, state: MARK_NAMES[markOf(visit)], cells };
  });
  if (baseline?.kind === 'outside' && view.id === 'total') {
    rows.push({
      scoreId: null,
      date: baseline.date,
      state: MARK_NAMES.outside,
      cells: [...valuesFor(null), 'Baseline'],
    });
  }
  return rows.reverse().sort((a, b) => b.date.localeCompare(a.date));
}

/** The chart's values, newest first. A date selects its score. */
export function TrendTable({ trend, view, selectedId, onSelect }: TrendTableProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const titles = view.id === 'total' ? ['Total', 'Change'] : view.series.map(({ label }) => label);
  const [dateWidth, cellWidth] = [104 * fontScale, (view.id === 'total' ? 68 : 92) * fontScale];
  return (
    <ScrollView horizontal contentContainerStyle={styles.grow}>
      <View
        role="table"
        aria-label={`${trend.definition.name}: ${view.label}`}
        style={[styles.grow, { width: dateWidth + cellWidth * titles.length }]}
      >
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
        {rowsOf(trend, view).map(({ scoreId, date, state, cells }) => (
          <View key={scoreId} role="row" style={[styles.row, scoreId === selectedId && styles.selected]}>
            <View role="rowheader" style={{ width: dateWidth }}>
              <Touchable disabled={!scoreId} onPress={() => scoreId && onSelect(scoreId)} style={styles.date}>
                <Text variant="label" color={scoreId ? 'accent' : 'text'}>
                  {formatDate(date)}
                </Text>
                <Text variant="caption">{state}</Text>
              </Touchable>
            </View>
            {cells.map((cell, index) => (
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
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  grow: { flexGrow: 1 },
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', borderRadius: radius.field },
  selected: { backgroundColor: colors.well },
  date: { paddingHorizontal: space.sm, paddingVertical: 6, outlineOffset: -2 },
  cell: { flex: 1, paddingRight: space.sm },
}));
