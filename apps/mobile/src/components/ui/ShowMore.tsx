import { i18n } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';

export interface ShowMoreProps<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  /** How many each press adds. As many as at first by default. */
  step?: number;
  children: (shown: Item[]) => ReactNode;
}

/** The start of a long list, then a button that shows more of it. */
export function ShowMore<Item>({ items, first, step = first, children }: ShowMoreProps<Item>): ReactElement {
  const [count, setCount] = useState(first);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button
          variant="secondary"
          label={i18n.t('Show more ({count})', { count: items.length - count })}
          onPress={() => setCount(count + step)}
        />
      )}
    </>
  );
}
