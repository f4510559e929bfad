import type { Actor } from '../../accounts/permissions';
import type { Encounter, ReplacedNote } from './schema';

type Notes = Pick<Encounter, 'notes' | 'notes_author_id' | 'notes_author_name' | 'overwritten_notes'>;

const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Whether an edit only added to the text: all its words are still there, in order. */
function onlyAdds(before: string, after: string): boolean {
  const words = wordsOf(before);
  let found = 0;
  for (const word of wordsOf(after)) if (word === words[found]) found += 1;
  return found === words.length;
}

/** Whether the text stands in the notes as lines of its own. "5 mg" is not in "15 mg", nor "allergic" in "not allergic". */
function standsIn(notes: string, text: string): boolean {
  const lines = (some: string): string =>
    `\n${some
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean)
      .join('\n')}\n`;
  return text.trim() === '' || lines(notes).includes(lines(text));
}

/**
 * The last write wins the field. What it replaces is kept, with its author, if the writer had not seen it (`seen` is
 * the text that they started from), or if it takes words out of someone else's.
 */
export function withNotes(held: Notes, notes: string, seen: string | undefined, writer: Actor): Notes {
  const { notes: text, notes_author_id: author_id, notes_author_name: author_name, overwritten_notes } = held;
  if (notes === text)
    return { notes, notes_author_id: author_id, notes_author_name: author_name, overwritten_notes };
  const unseen = seen !== undefined && seen !== text;
  const lost = unseen ? !standsIn(notes, text) : author_id !== writer.user_id && !onlyAdds(text, notes);
  const kept = lost && !overwritten_notes.some((note) => note.text === text);
  return {
    notes,
    notes_author_id: writer.user_id,
    notes_author_name: writer.name,
    overwritten_notes: kept ? [...overwritten_notes, { text, author_id, author_name }] : overwritten_notes,
  };
}

/** The replaced notes to show: those that have not been put back into the notes. */
export function replacedNotesOf({ notes, overwritten_notes }: Notes): ReplacedNote[] {
  return overwritten_notes.filter(({ text }) => !standsIn(notes, text));
}

/** Replaced text is its author's to remove. Where no author is on record, it is a clinician's. */
export function mayDropNote({ author_id }: ReplacedNote, actor: Actor): boolean {
  return author_id === null ? actor.roles.includes('clinician') : author_id === actor.user_id;
}
