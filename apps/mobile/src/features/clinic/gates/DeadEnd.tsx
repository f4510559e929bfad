import type { ReactElement } from 'react';
import { EmptyState, goBack, Screen, type IconName } from '@/components/ui';

interface DeadEndProps {
  icon?: IconName;
  title: string;
  message: string;
  back: string;
}

/** A whole screen for an address that leads nowhere any more. */
export function DeadEnd({ icon = 'search-outline', back, ...words }: DeadEndProps): ReactElement {
  return (
    <Screen title="Encounter" back={back} centred>
      <EmptyState icon={icon} {...words} action={{ label: 'Go back', onPress: () => goBack(back) }} />
    </Screen>
  );
}
