import { currentVersions, versionsOf, type Instrument } from '@dermomap/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row, RowGroup, Screen, Section, Text } from '@/components/ui';
import { routes } from '@/constants';
import { ExportButton } from '@/features/clinic/exports/ExportButton';
import { useCan, useUnusedInstruments } from '@/state';
import { InstrumentsGate } from '@/features/clinic/gates/InstrumentsGate';
import { StatusBadges } from './StatusBadges';

function InstrumentList({ instruments }: { instruments: Instrument[] }): ReactElement {
  const mayExport = useCan('export');
  const unused = useUnusedInstruments();
  return (
    <Screen title="Instruments" subtitle="What each score is made of" back={routes.settings()}>
      <RowGroup>
        {currentVersions(instruments).map((instrument) => {
          const { code, name, full_name, version } = instrument;
          const [newest] = versionsOf(instruments, code);
          return (
            <Row
              key={code}
              title={name}
              subtitle={`${full_name} · version ${version}`}
              onPress={() => router.push(routes.instrument(code))}
            >
              <StatusBadges instrument={instrument} />
              {unused.includes(code) && (
                <Text variant="caption">Not in use here. An admin chooses the practice's instruments.</Text>
              )}
              {newest !== instrument && (
                <Text variant="caption" color="waiting">
                  Version {newest?.version} is waiting for approval.
                </Text>
              )}
            </Row>
          );
        })}
      </RowGroup>
      {mayExport && (
        <Section
          title="All patients"
          description="Scores with their items, or densities, for a spreadsheet. Each export is recorded in the audit log."
        >
          <ExportButton
            variant="secondary"
            label="Export the practice's scores as CSV"
            path="/scores.csv"
            fileName="practice-scores.csv"
          />
          <ExportButton
            variant="secondary"
            label="Export the practice's densities as CSV"
            path="/densities.csv"
            fileName="practice-densities.csv"
          />
        </Section>
      )}
    </Screen>
  );
}

export function InstrumentsScreen(): ReactElement {
  return <InstrumentsGate>{(instruments) => <InstrumentList instruments={instruments} />}</InstrumentsGate>;
}
