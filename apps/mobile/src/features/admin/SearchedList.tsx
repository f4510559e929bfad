import { LIMITS } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Button,
  EmptyState,
  ErrorState,
  Field,
  messageOf,
  Notice,
  RowGroup,
  Skeleton,
  type EmptyStateProps,
} from '@/components/ui';
import { useAfterPause } from '@/components/patient/useAfterPause';
import { useServerSearch } from '@/state';

interface SearchedListProps<Item> {
  /** A route that takes `q` and `cursor`. */
  path: string;
  /** What else to send it. */
  filter: object;
  label: string;
  placeholder: string;
  empty: EmptyStateProps;
  /** Said when a search finds nothing. */
  unmatched: string;
  renderRow: (item: Item) => ReactElement;
  /** Shown between the field and the results while something is typed. */
  renderSuggestions?: (q: string) => ReactNode;
}

/** A search field over a list that the server searches and pages. */
export function SearchedList<Item>({
  path,
  filter,
  label,
  placeholder,
  empty,
  unmatched,
  renderRow,
  renderSuggestions,
}: SearchedListProps<Item>): ReactElement {
  const [typed, setTyped] = useState('');
  const q = useAfterPause(typed.trim());
  const pages = useServerSearch<Item>(path, { ...filter, q });
  const items = pages.data;

  function results(): ReactElement {
    if (!items)
      return pages.error ? <ErrorState error={pages.error} onRetry={pages.refetch} /> : <Skeleton rows={6} />;
    if (items.length > 0) return <RowGroup>{items.map(renderRow)}</RowGroup>;
    if (!q) return <EmptyState {...empty} />;
    return (
      <EmptyState
        icon="search-outline"
        title={unmatched}
        action={{ label: 'Clear the search', onPress: () => setTyped('') }}
      />
    );
  }

  return (
    <>
      <Field
        hideLabel
        label={label}
        placeholder={placeholder}
        icon="search-outline"
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.shortText}
        value={typed}
        onChangeText={setTyped}
      />
      {q !== '' && renderSuggestions?.(q)}
      {results()}
      {items && pages.error && <Notice tone="error" message={messageOf(pages.error)} />}
      {pages.hasNextPage && (
        <Button
          variant="secondary"
          label="Show more"
          busy={pages.isFetchingNextPage}
          onPress={() => void pages.fetchNextPage()}
        />
      )}
    </>
  );
}
