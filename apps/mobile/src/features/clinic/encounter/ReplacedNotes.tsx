import { isolated, replacedNotesOf, type Encounter, type ReplacedNote } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/ui';

interface ReplacedNotesProps {
  encounter: Encounter;
  actions?: (note: ReplacedNote) => ReactNode;
}

export function ReplacedNotes({ encounter, actions }: ReplacedNotesProps): ReactElement[] {
  return replacedNotesOf(encounter).map((note) => (
    <Notice
      key={note.text}
      tone={encounter.state === 'draft' ? 'waiting' : 'info'}
      icon="document-text-outline"
      title={note.author_name ? `Replaced notes by ${isolated(note.author_name)}` : 'Replaced notes'}
      message={note.text}
    >
      {actions?.(note)}
    </Notice>
  ));
}
