import type { Strikable } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Photo } from '@/components/photo';
import { Icon, Row, RowGroup, Section, Stack } from '@/components/ui';

interface StrikeChoicesProps {
  options: readonly Strikable[];
  value: string;
  onChange: (id: string) => void;
}

/** Each photo shows itself, since two shots of one angle have the same name. */
export function StrikeChoices({ options, value, onChange }: StrikeChoicesProps): ReactElement {
  return (
    <Section
      title="Entered in error"
      description="Choose what this addendum strikes from the record, if anything."
    >
      <Stack role="radiogroup" aria-label="Entered in error">
        <RowGroup>
          {options.map(({ id, title, detail, photo }) => (
            <Row
              key={id}
              role="radio"
              aria-checked={id === value}
              title={title}
              subtitle={detail}
              leading={photo && <Photo photo={photo} side={56} />}
              trailing={
                <Icon
                  name={id === value ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={id === value ? 'accent' : 'outline'}
                />
              }
              chevron={false}
              onPress={() => onChange(id)}
            />
          ))}
        </RowGroup>
      </Stack>
    </Section>
  );
}
