import { takenLine, usualCompany, type CloseUp, type GlobalPhoto } from '@dermomap/core';
import { useState, type ReactNode } from 'react';
import { Photo } from '@/components/photo';
import { Icon, Row, RowGroup, Stack, Text } from '@/components/ui';

interface Company<Shot> {
  /** The photo, and the shots that go with it. */
  going: Shot[];
  /** For the write. Undefined unless the user chose, so that a colleague's unseen retake goes along too. */
  with_ids: string[] | undefined;
  /** A box to tick for each other shot. */
  choices: ReactNode;
}

/** Which other shots of an angle or site move with a photo. */
export function useCompany<Shot extends GlobalPhoto | CloseUp>(
  photo: Shot,
  shots: readonly Shot[],
  destination: string,
): Company<Shot> {
  const [chosen, setChosen] = useState<string[]>();
  const others = shots.filter(({ id }) => id !== photo.id);
  const ids = chosen ?? usualCompany(photo, shots, destination).map(({ id }) => id);
  const company = others.filter(({ id }) => ids.includes(id));
  const choices = others.length > 0 && (
    <Stack gap="sm">
      <Text variant="label">Other shots that move with it</Text>
      <RowGroup>
        {others.map((shot) => {
          const goes = ids.includes(shot.id);
          return (
            <Row
              key={shot.id}
              role="checkbox"
              aria-checked={goes}
              title={shot.superseded ? 'Earlier shot' : 'Current shot'}
              subtitle={takenLine(shot)}
              leading={<Photo photo={shot} side={56} />}
              trailing={
                <Icon
                  name={goes ? 'checkbox' : 'square-outline'}
                  size={24}
                  color={goes ? 'accent' : 'outline'}
                />
              }
              chevron={false}
              onPress={() => setChosen(goes ? ids.filter((id) => id !== shot.id) : [...ids, shot.id])}
            />
          );
        })}
      </RowGroup>
    </Stack>
  );
  return { going: [photo, ...company], with_ids: chosen && company.map(({ id }) => id), choices };
}
