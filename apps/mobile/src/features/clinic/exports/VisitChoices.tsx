import { formatDate, MARK_NAMES, markOf, type Visit } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Button, Icon, Row, RowGroup, Section, ShowMore } from '@/components/ui';

interface VisitChoicesProps {
  /** Latest first, each with what it would add. */
  offered: { visit: Visit; holds: string }[];
  chosen: string[];
  onChange(choices: Record<string, boolean>): void;
}

export function VisitChoices({ offered, chosen, onChange }: VisitChoicesProps): ReactElement {
  const all = chosen.length === offered.length;
  const rowOf = ({ visit, holds }: VisitChoicesProps['offered'][number]): ReactElement => {
    const checked = chosen.includes(visit.id);
    return (
      <Row
        key={visit.id}
        role="checkbox"
        aria-checked={checked}
        title={formatDate(visit.date)}
        subtitle={holds}
        value={MARK_NAMES[markOf(visit)]}
        chevron={false}
        leading={
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            size={24}
            color={checked ? 'accent' : 'outline'}
          />
        }
        onPress={() => onChange({ [visit.id]: !checked })}
      />
    );
  };
  return (
    <Section
      title={`Visits (${chosen.length} of ${offered.length})`}
      aside={
        <Button
          compact
          variant="quiet"
          label={all ? 'Choose none' : 'Choose all'}
          onPress={() => onChange(Object.fromEntries(offered.map(({ visit }) => [visit.id, !all])))}
        />
      }
    >
      <ShowMore items={offered} first={5} step={30}>
        {(shown) => <RowGroup>{shown.map(rowOf)}</RowGroup>}
      </ShowMore>
    </Section>
  );
}
