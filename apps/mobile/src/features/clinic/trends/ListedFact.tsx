import type { ReactElement, ReactNode } from 'react';
import { Icon, IconButton, Inline, Stack, Text, type IconName } from '@/components/ui';

interface ListedFactProps {
  icon: IconName;
  title: string;
  detail: string;
  onEdit?: () => void;
  /** Before the edit button. */
  children?: ReactNode;
}

/** One condition, treatment or outside score in a card. */
export function ListedFact({ icon, title, detail, onEdit, children }: ListedFactProps): ReactElement {
  return (
    <Inline>
      <Icon name={icon} size={20} color="accent" />
      <Stack gap={0} grow>
        <Text variant="strong" tabular>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Stack>
      {children}
      {onEdit && (
        <IconButton
          variant="plain"
          color="secondary"
          icon="create-outline"
          label={`Edit ${title}`}
          onPress={onEdit}
        />
      )}
    </Inline>
  );
}
