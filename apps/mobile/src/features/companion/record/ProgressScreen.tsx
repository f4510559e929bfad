import {
  answerHistories,
  changeFromBaseline,
  i18n,
  latestPoint,
  patientSummary,
  photoSeriesOf,
  sharedTrends,
  translated,
  type CompanionRecord,
  type Trend,
} from '@dermomap/core';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  Choice,
  DocumentationNote,
  EmptyState,
  Inline,
  Screen,
  SelectField,
  Stack,
  Text,
  useWide,
} from '@/components/ui';
import { space } from '@/constants';
import { TrendChart } from '@/components/chart/TrendChart';
import { AddPhotosButton } from './AddPhotosButton';
import { AnswersCard } from './AnswersCard';
import { Comparison } from './Comparison';
import { RecordGate } from './RecordGate';
import { useWhose } from './useWhose';
import { shortViewName } from '@/components/visit/words';

const SITES = 'sites';

function TrendCard({ trend }: { trend: Trend }): ReactElement {
  const latest = latestPoint(trend);
  const change = latest && changeFromBaseline(latest.definition, latest.score, trend.baseline);
  return (
    <Card>
      <Inline justify="space-between" gap="sm" wrap>
        <Text variant="heading" level={2}>
          {translated(trend.definition.name)}
        </Text>
        {change && <Badge label={change.headline} />}
      </Inline>
      {change && <Text variant="caption">{change.detail}</Text>}
      <TrendChart trend={trend} height={170} />
      <Text variant="caption">{patientSummary(trend.definition)}</Text>
    </Card>
  );
}

function Progress({ record }: { record: CompanionRecord }): ReactElement {
  const whose = useWhose();
  const all = useMemo(() => photoSeriesOf(record), [record]);
  const trends = useMemo(() => sharedTrends(record), [record]);
  const [key, setKey] = useState('vertex');
  const series = all.find((each) => each.key === key) ?? all[0];
  const sites = all.filter((each) => each.kind === 'site');
  const views = all.filter((each) => each.kind === 'view');
  const histories = useMemo(() => answerHistories(record), [record]);
  const columns = useWide() && series !== undefined && trends.length + histories.length > 0;
  return (
    <Screen title={i18n.t('Progress')} subtitle={whose} width={columns ? 'columns' : 'reading'}>
      <View style={columns ? styles.columns : styles.column}>
        <Stack grow={columns}>
          {series ? (
            <>
              <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.views}
                contentContainerStyle={styles.chips}
              >
                <Choice<string>
                  label={i18n.t('View')}
                  variant="chips"
                  hideLabel
                  options={[
                    ...views.map((each) => ({ value: each.key, label: shortViewName(each.view) })),
                    ...(sites.length > 0 ? [{ value: SITES, label: i18n.t('Close-ups') }] : []),
                  ]}
                  value={series.kind === 'site' ? SITES : series.key}
                  onChange={(value) => setKey(value === SITES && sites[0] ? sites[0].key : value)}
                />
              </ScrollView>
              {series.kind === 'site' && (
                <SelectField
                  label={i18n.t('Point on the scalp')}
                  options={sites.map((site) => ({ value: site.key, label: site.label }))}
                  value={series.key}
                  onChange={setKey}
                />
              )}
              <Comparison record={record} frames={series.frames} />
            </>
          ) : (
            <EmptyState
              icon="images-outline"
              title={i18n.t('No photos to compare yet')}
              message={i18n.t('Photos from shared visits and from home line up here in date order.')}
            >
              <AddPhotosButton />
            </EmptyState>
          )}
        </Stack>
        <Stack style={columns && styles.trends}>
          {trends.map((trend) => (
            <TrendCard key={trend.definition.code} trend={trend} />
          ))}
          {histories.length > 0 && <AnswersCard histories={histories} />}
        </Stack>
      </View>
      <DocumentationNote />
    </Screen>
  );
}

export function ProgressScreen(): ReactElement {
  return <RecordGate title={i18n.t('Progress')}>{(record) => <Progress record={record} />}</RecordGate>;
}

const styles = StyleSheet.create({
  column: { gap: space.md },
  columns: { flexDirection: 'row', gap: space.section },
  trends: { width: '40%' },
  // Runs to the screen's edges, where a chip cut short shows that there are more.
  views: { flexGrow: 0, marginHorizontal: -space.edge },
  chips: { paddingHorizontal: space.edge },
});
