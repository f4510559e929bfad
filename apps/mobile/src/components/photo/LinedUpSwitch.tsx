import { i18n } from '@dermomap/core';
import type { ReactNode } from 'react';
import { Button, Inline, Text } from '@/components/ui';
import type { LinedUp } from './useLinedUp';

/** Says whether the photos are lined up, and shows them the other way. With none to line up, it is nothing. */
export function LinedUpSwitch({ linedUp }: { linedUp: LinedUp }): ReactNode {
  const { found, missing, asTaken, setAsTaken } = linedUp;
  if (found === 0) return null;
  const lined =
    missing === 0
      ? i18n.t('Lined up: moved, turned and resized to match.')
      : i18n.t(
          '{missing, plural, one {Lined up, except for # photo.} other {Lined up, except for # photos.}}',
          {
            missing,
          },
        );
  return (
    <Inline gap={0} justify="center" wrap>
      <Text variant="caption" align="center" aria-live="polite">
        {asTaken ? i18n.t('Shown as taken.') : lined}
      </Text>
      <Button
        compact
        variant="quiet"
        label={asTaken ? i18n.t('Show lined up') : i18n.t('Show as taken')}
        onPress={() => setAsTaken(!asTaken)}
      />
    </Inline>
  );
}
