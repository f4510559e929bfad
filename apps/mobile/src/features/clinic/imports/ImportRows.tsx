import { factLine, formatDate, type ImportRow } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Icon, Row, RowGroup, Section, ShowMore, Text } from '@/components/ui';

interface ImportRowsProps {
  title: string;
  description?: string;
  rows: ImportRow[];
  /** The numbers of the rows that the user has unticked. */
  left: ReadonlySet<number>;
  onToggle(row: number): void;
}

export function ImportRows({
  title,
  description,
  rows,
  left,
  onToggle,
}: ImportRowsProps): ReactElement | null {
  if (rows.length === 0) return null;
  const rowOf = ({ row, display_name, birth_date, chart_no, sex, problem }: ImportRow): ReactElement => {
    const words = {
      title: display_name || 'No name',
      subtitle: factLine([
        `Row ${row}`,
        birth_date && formatDate(birth_date),
        chart_no && `#${chart_no}`,
        sex,
      ]),
    };
    if (problem) {
      return (
        <Row key={row} {...words}>
          <Text variant="caption" color="waiting">
            {problem}
          </Text>
        </Row>
      );
    }
    const checked = !left.has(row);
    return (
      <Row
        key={row}
        {...words}
        role="checkbox"
        aria-checked={checked}
        chevron={false}
        leading={
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            size={24}
            color={checked ? 'accent' : 'outline'}
          />
        }
        onPress={() => onToggle(row)}
      />
    );
  };
  return (
    <Section title={`${title} (${rows.length.toLocaleString('en')})`} description={description}>
      <ShowMore items={rows} first={10} step={100}>
        {(shown) => <RowGroup>{shown.map(rowOf)}</RowGroup>}
      </ShowMore>
    </Section>
  );
}
